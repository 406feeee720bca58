import type { ProposalLine } from '@butcher/core/contract/counter';
import { Note, orBlank } from '@butcher/core/contract/fields';
import type { Offer } from '@butcher/core/contract/order-lines';
import type { Order } from '@butcher/core/contract/orders';
import { proposalText } from '@butcher/core/locales/butcher/proposal';
import { itemIdOf, measureOf, quantityOf } from '@butcher/core/rules/offers';
import { estimateOf, priceLine } from '@butcher/core/rules/pricing';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { useOrder, useOrderWrite } from '../../api/orders';
import { CatalogSheet } from '../../common/catalog/CatalogSheet';
import { EditableLine } from '../../common/catalog/EditableLine';
import { RequestCard } from '../../common/order/RequestCard';
import { useFormats, useText } from '../../device/language';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { UnsavedGuard } from '../../ui/confirm';
import { FormField, useSchemaForm } from '../../ui/form';
import { Card, Ruled, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { AmountRow } from '../../ui/rows';
import { PendingScreen, Screen } from '../../ui/Screen';
import { Failure, shownData } from '../../ui/states';
import { Text } from '../../ui/Text';
import { FreeLineSheet } from './FreeLineSheet';

const NoteForm = v.object({ note: orBlank(Note) });

interface Chosen {
  offer: Offer;
  quantity: number;
}

/** Keyed by product or box, and a free line by an id of its own. */
const chosenIn = ({ lines }: Order): Record<string, Chosen> =>
  Object.fromEntries(
    lines.map((line) => [itemIdOf(line) ?? line.id, { offer: line, quantity: quantityOf(line) }]),
  );

function proposalLineOf({ offer, quantity }: Chosen): ProposalLine {
  const itemId = itemIdOf(offer);
  return itemId
    ? { source: 'catalog', itemId, measure: measureOf(offer), quantity, note: null }
    : { source: 'free', ...offer };
}

function Total({ cents, budgetCents }: { cents: number; budgetCents: number | null }): ReactNode {
  const say = useText(proposalText);
  const { euros } = useFormats();
  return (
    <Stack gap="none">
      <AmountRow label={say.total} cents={cents} isTotal />
      {budgetCents !== null && (
        <Text variant="label" color={cents > budgetCents ? 'bad' : 'good'}>
          {cents > budgetCents
            ? say.overBudget(euros(budgetCents), euros(cents - budgetCents))
            : say.withinBudget(euros(budgetCents))}
        </Text>
      )}
    </Stack>
  );
}

function Composer({ order }: { order: Order }): ReactNode {
  const say = useText(proposalText);
  const navigation = useNavigation();
  const [opened] = useState({ version: order.version, chosen: chosenIn(order) });
  const [chosen, setChosen] = useState(opened.chosen);
  const [sheet, setSheet] = useState<'catalog' | 'free' | null>(null);
  const {
    control,
    submit,
    formState: { isDirty },
  } = useSchemaForm(NoteForm, { note: order.proposalNote ?? '' });
  const proposal = useOrderWrite('send_proposal', 'shop');
  const orderId = order.id;
  useEffect(() => {
    if (proposal.isSuccess) navigation.dispatch(StackActions.popTo('CounterOrder', { orderId }));
  }, [proposal.isSuccess, navigation, orderId]);

  const choose = (key: string, offer: Offer, quantity: number): void =>
    setChosen({ ...chosen, [key]: { offer, quantity } });
  const lines = Object.entries(chosen).filter(([, { quantity }]) => quantity > 0);
  const send = submit(({ note }) =>
    proposal.mutate({
      orderId,
      version: opened.version,
      note,
      lines: lines.map(([, line]) => proposalLineOf(line)),
    }),
  );
  const isOutdated = order.version !== opened.version || !order.actions.includes('send_proposal');

  const footer =
    isOutdated && !proposal.isPending && !proposal.isSuccess ? (
      <Notice tone="bad" text={say.changedMeanwhile}>
        <Button
          label={say.startOver}
          onPress={() => navigation.dispatch(StackActions.popTo('CounterOrder', { orderId }))}
        />
      </Notice>
    ) : (
      <>
        <Total
          cents={estimateOf(lines.map(([, { offer, quantity }]) => priceLine(offer, quantity)))}
          budgetCents={order.budgetCents}
        />
        <Failure error={proposal.error} />
        <Button
          label={say.send}
          writes
          disabled={lines.length === 0}
          busy={proposal.isPending}
          onPress={send}
        />
      </>
    );

  return (
    <Screen title={say.title} footer={footer}>
      <RequestCard order={order} />
      <Card>
        <Ruled>
          {lines.length === 0 && <Text color="muted">{say.empty}</Text>}
          {lines.map(([key, line]) => (
            <EditableLine key={key} {...line} onChange={(quantity) => choose(key, line.offer, quantity)} />
          ))}
        </Ruled>
        <Button label={say.fromCatalog} look="outline" glyph={Plus} onPress={() => setSheet('catalog')} />
        <Button label={say.freeLine} look="outline" glyph={Plus} onPress={() => setSheet('free')} />
      </Card>
      <FormField control={control} name="note" label={say.note} placeholder={say.noteExample} multiline />
      {sheet === 'catalog' && (
        <CatalogSheet
          title={say.fromCatalog}
          qrSlug={order.shop.qrSlug}
          quantityOf={(item) => chosen[item.id]?.quantity ?? 0}
          onChange={(item, quantity) => choose(item.id, item, quantity)}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'free' && (
        <FreeLineSheet onAdd={(offer) => choose(randomUUID(), offer, 1)} onClose={() => setSheet(null)} />
      )}
      <UnsavedGuard when={(isDirty || chosen !== opened.chosen) && !proposal.isSuccess} />
    </Screen>
  );
}

export function ProposalScreen({ orderId }: ScreenProps<'Proposal'>): ReactNode {
  const say = useText(proposalText);
  const reading = useOrder(orderId, 'shop');
  const order = shownData(reading);
  return order ? <Composer order={order} /> : <PendingScreen title={say.title} reading={reading} />;
}
