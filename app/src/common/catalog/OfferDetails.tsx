import type { Offer } from '@butcher/core/contract/order-lines';
import { describeAllergens } from '@butcher/core/locales/common/catalog';
import type { ReactNode } from 'react';
import { useFormats, useLanguage } from '../../device/language';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

export function AllergenLine({ allergens }: Pick<Offer, 'allergens'>): ReactNode {
  return <Text variant="detail">{describeAllergens(allergens, useLanguage())}</Text>;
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
