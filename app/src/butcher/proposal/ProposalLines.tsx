import { proposalText } from '@butcher/core/locales/butcher/proposal';
import { orderText } from '@butcher/core/locales/common/order';
import type { EnteredLine } from '@butcher/core/rules/entered-lines';
import { itemIdOf } from '@butcher/core/rules/offers';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useRead } from '../../api/hooks';
import { CatalogSheet } from '../../common/catalog/CatalogSheet';
import { ChoiceChips } from '../../common/catalog/ChoiceChips';
import { EditableLine } from '../../common/catalog/EditableLine';
import { useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Card, Ruled } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { FreeLine } from './FreeLine';
import { FreeLineSheet } from './FreeLineSheet';
import { newLine } from './proposed-lines';

interface ProposalLinesProps {
  qrSlug: string;
  lines: EnteredLine[];
  onChange: (line: EnteredLine) => void;
}

export function ProposalLines({ qrSlug, lines, onChange }: ProposalLinesProps): ReactNode {
  const say = useText(proposalText);
  const { quoted } = useText(orderText);
  const products = useRead('get_shop', { qrSlug }).data?.products;
  const [isPicking, setPicking] = useState(false);
  const [writing, setWriting] = useState<{ line?: EnteredLine } | null>(null);
  const lineOf = (itemId: string): EnteredLine | undefined =>
    lines.find(({ offer }) => itemIdOf(offer) === itemId);
  return (
    <Card>
      <Ruled>
        {lines.length === 0 && <Text color="muted">{say.empty}</Text>}
        {lines.map((line) => {
          if (!itemIdOf(line.offer))
            return (
              <FreeLine
                key={line.id}
                offer={line.offer}
                onEdit={() => setWriting({ line })}
                onRemove={() => onChange({ ...line, quantity: 0 })}
              />
            );
          const offered = products?.find(({ id }) => id === line.offer.productId)?.choices ?? [];
          const options = offered.flatMap((group) => group.options);
          return (
            <EditableLine
              key={line.id}
              {...line}
              choices={line.choices.filter((choice) => !options.includes(choice))}
              onChange={(quantity) => onChange({ ...line, quantity })}
            >
              <ChoiceChips
                choices={offered}
                value={line.choices}
                onChange={(choices) => onChange({ ...line, choices })}
              />
              {line.note !== null && <Text>{quoted(line.note)}</Text>}
            </EditableLine>
          );
        })}
      </Ruled>
      <Button label={say.fromCatalog} look="outline" glyph={Plus} onPress={() => setPicking(true)} />
      <Button label={say.freeLine} look="outline" glyph={Plus} onPress={() => setWriting({})} />
      {isPicking && (
        <CatalogSheet
          title={say.fromCatalog}
          qrSlug={qrSlug}
          quantityOf={(item) => lineOf(item.id)?.quantity ?? 0}
          onChange={(item, quantity) => onChange({ ...(lineOf(item.id) ?? newLine(item)), quantity })}
          onClose={() => setPicking(false)}
        />
      )}
      {writing && (
        <FreeLineSheet
          offer={writing.line?.offer}
          needsPrice
          words={{
            title: writing.line ? say.editLine : say.freeLine,
            label: say.label,
            price: say.price,
            done: writing.line ? say.saveLine : say.addLine,
          }}
          onDone={(offer) => onChange({ ...(writing.line ?? newLine(offer)), offer })}
          onClose={() => setWriting(null)}
        />
      )}
    </Card>
  );
}
