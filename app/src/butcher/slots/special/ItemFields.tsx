import { specialDaysText } from '@butcher/core/locales/butcher/special-days';
import { basicText } from '@butcher/core/locales/common/basics';
import type { Item } from '@butcher/core/rules/items';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { ItemSearch } from '../../../common/catalog/ItemSearch';
import { useText } from '../../../device/language';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/layout';
import { Sheet } from '../../../ui/Sheet';
import { Heading, Text } from '../../../ui/Text';
import { Toggle } from '../../../ui/Toggle';
import type { Draft } from './draft';

type Lists = Pick<Draft, 'onlyItemIds' | 'leftOutItemIds'>;

interface ItemFieldsProps {
  list: keyof Lists;
  lists: Lists;
  items: readonly Item[];
  onChange: (lists: Lists) => void;
}

/** One of the two lists of products. Putting a product in it takes it out of the other. */
export function ItemFields({ list, lists, items, onChange }: ItemFieldsProps): ReactNode {
  const say = useText(specialDaysText).items;
  const { done } = useText(basicText);
  const [isChoosing, setChoosing] = useState(false);
  const { title, lead } = say[list];
  const labels = items.filter(({ id }) => lists[list].includes(id)).map(({ label }) => label);

  function choose({ id }: Item, isChosen: boolean): void {
    const without = (ids: string[]): string[] => ids.filter((each) => each !== id);
    const rest = { onlyItemIds: without(lists.onlyItemIds), leftOutItemIds: without(lists.leftOutItemIds) };
    onChange(isChosen ? { ...rest, [list]: [...rest[list], id] } : rest);
  }

  const close = (): void => setChoosing(false);
  return (
    <Card gap="xs" role="group" aria-label={title}>
      <Heading>{title}</Heading>
      <Text variant="detail">{lead}</Text>
      {labels.length > 0 && <Text variant="strong">{labels.join(', ')}</Text>}
      <Button label={say.choose} look="link" glyph={Pencil} onPress={() => setChoosing(true)} />
      {isChoosing && (
        <Sheet title={title} scrolls={false} onClose={close} footer={<Button label={done} onPress={close} />}>
          <ItemSearch
            items={items}
            rowOf={(item) => (
              <Toggle
                label={item.label}
                detail={item.family ?? undefined}
                value={lists[list].includes(item.id)}
                onChange={(isChosen) => choose(item, isChosen)}
              />
            )}
          />
        </Sheet>
      )}
    </Card>
  );
}
