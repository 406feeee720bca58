import { typedInteger, typedKilograms } from '@butcher/core/contract/fields';
import { QuantityLimit } from '@butcher/core/contract/occasions';
import { specialDaysText } from '@butcher/core/locales/butcher/special-days';
import { basicText } from '@butcher/core/locales/common/basics';
import type { Item } from '@butcher/core/rules/items';
import { measureOf } from '@butcher/core/rules/offers';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { ItemSearch } from '../../../common/catalog/ItemSearch';
import { useLanguage, useFormats, useText } from '../../../device/language';
import { Button, IconButton } from '../../../ui/Button';
import { FormField, useSchemaForm } from '../../../ui/form';
import { Card, Row, Stack } from '../../../ui/layout';
import { Sheet } from '../../../ui/Sheet';
import { Failure } from '../../../ui/states';
import { Tappable } from '../../../ui/Tappable';
import { Heading, Text } from '../../../ui/Text';
import type { Saving } from '../DaySheet';

interface Setting {
  kind: 'special' | 'daily';
  /** Left out where the limit only goes into a draft. */
  saving?: Saving;
  onSet: (limit: QuantityLimit, onDone: () => void) => void;
}

function QuantityForm({
  kind,
  item,
  limits,
  saving,
  onSet,
  onDone,
}: Setting & { item: Item; limits: QuantityLimit[]; onDone: () => void }): ReactNode {
  const say = useText(specialDaysText).limits;
  const { save, done } = useText(basicText);
  const measure = measureOf(item);
  const typed = measure === 'grams' ? typedKilograms : typedInteger;
  const language = useLanguage();
  const current = limits.find((limit) => limit.itemId === item.id && limit.measure === measure);
  const units = current && current.quantity / (measure === 'grams' ? 1000 : 1);
  const { control, submit } = useSchemaForm(v.object({ quantity: typed(QuantityLimit.entries.quantity) }), {
    quantity: units?.toLocaleString(language, { useGrouping: false }) ?? '',
  });
  const set = submit(({ quantity }) => onSet({ itemId: item.id, measure, quantity }, onDone));
  return (
    <>
      <FormField
        control={control}
        name="quantity"
        label={say[kind].quantity}
        unit={say.units[measure]}
        inputMode={measure === 'grams' ? 'decimal' : 'numeric'}
        autoFocus
        onSubmitEditing={set}
      />
      <Failure error={saving?.error} />
      <Button
        label={saving ? save : done}
        writes={saving !== undefined}
        busy={saving?.isPending}
        onPress={set}
      />
    </>
  );
}

interface LimitFieldsProps extends Setting {
  limits: QuantityLimit[];
  items: readonly Item[];
  /** How much of an item is ordered so far, in words. Empty while none is. */
  ordered: (itemId: string) => string[];
  readOnly?: boolean;
  onLift: (limit: QuantityLimit) => void;
}

export function LimitFields({
  kind,
  limits,
  items,
  ordered,
  readOnly = false,
  onLift,
  ...setting
}: LimitFieldsProps): ReactNode {
  const say = useText(specialDaysText).limits;
  const format = useFormats();
  const [sheet, setSheet] = useState<{ item?: Item } | null>(null);
  const close = (): void => setSheet(null);
  const rows = items.flatMap((item) =>
    limits.filter(({ itemId }) => itemId === item.id).map((limit) => ({ item, limit })),
  );
  const orderedOf = ({ id }: Item): ReactNode => {
    const soFar = ordered(id);
    return soFar.length > 0 && <Text variant="detail">{say.ordered(soFar.join(', '))}</Text>;
  };
  const named = (item: Item, detail: string | null): ReactNode => (
    <Stack gap="none">
      <Text variant="strong">{item.label}</Text>
      {detail !== null && <Text variant="detail">{detail}</Text>}
      {orderedOf(item)}
    </Stack>
  );
  return (
    <Card gap="s">
      <Heading>{say[kind].title}</Heading>
      <Text variant="detail">{say[kind].lead}</Text>
      {rows.map(({ item, limit }) => {
        const words = named(item, format.quantity(limit.measure, limit.quantity));
        if (readOnly) return <Row key={item.id}>{words}</Row>;
        return (
          <Row key={item.id}>
            <Tappable style={{ flex: 1 }} onPress={() => setSheet({ item })}>
              {words}
            </Tappable>
            <IconButton label={say.lift(item.label)} glyph={Trash} onPress={() => onLift(limit)} />
          </Row>
        );
      })}
      {!sheet && <Failure error={setting.saving?.error} />}
      {!readOnly && <Button label={say.add} look="link" glyph={Plus} onPress={() => setSheet({})} />}
      {sheet && (
        <Sheet title={sheet.item?.label ?? say.add} scrolls={sheet.item !== undefined} onClose={close}>
          {sheet.item && orderedOf(sheet.item)}
          {sheet.item ? (
            <QuantityForm {...setting} kind={kind} item={sheet.item} limits={limits} onDone={close} />
          ) : (
            <ItemSearch
              items={items}
              rowOf={(item) => (
                <Tappable onPress={() => setSheet({ item })}>{named(item, item.family)}</Tappable>
              )}
            />
          )}
        </Sheet>
      )}
    </Card>
  );
}
