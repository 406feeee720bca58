import type { Offer } from '@butcher/core/contract/order-lines';
import { catalogText, describeAllergens, describeConditions } from '@butcher/core/locales/common/catalog';
import type { Item } from '@butcher/core/rules/items';
import type { ReactNode } from 'react';
import { useFormats, useLanguage } from '../../device/language';
import { Row } from '../../ui/layout';
import { Badge } from '../../ui/Notice';
import { Text } from '../../ui/Text';

export function AllergenLine({ allergens }: Pick<Offer, 'allergens'>): ReactNode {
  return <Text variant="detail">{describeAllergens(allergens, useLanguage())}</Text>;
}

/** What may stand in the way of having an item. */
export function ItemMarks({ item, today }: { item: Item; today: string }): ReactNode {
  const language = useLanguage();
  return (
    <>
      {item.soldOutOn === today && <Badge tone="warn" text={catalogText[language].soldOut} />}
      {describeConditions(item, language).map((condition) => (
        <Text key={condition} variant="label" color="warn">
          {condition}
        </Text>
      ))}
    </>
  );
}

export function BoxContents({ contents, guests }: Pick<Offer, 'contents'> & { guests: number }): ReactNode {
  const format = useFormats();
  return contents?.map(({ label, measure, perGuest }, index) => (
    <Row key={index} spread top>
      <Text variant="detail">{label}</Text>
      <Text variant="detail" style={{ flexShrink: 0 }}>
        {format.quantity(measure, perGuest * guests)}
      </Text>
    </Row>
  ));
}
