import type { Shop } from '@butcher/core/contract/shops';
import { storefrontText } from '@butcher/core/locales/customer/storefront';
import { capitalize, MONDAY_FIRST } from '@butcher/core/locales/formats';
import type { ReactNode } from 'react';
import { CallButton, SoldBy } from '../../common/order/Seller';
import { useFormats, useText } from '../../device/language';
import { Row, Stack } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

export function AboutShop({ shop, onClose }: { shop: Shop; onClose: () => void }): ReactNode {
  const say = useText(storefrontText);
  const format = useFormats();
  return (
    <Sheet title={say.about} onClose={onClose}>
      <Text variant="strong">{shop.name}</Text>
      <Stack gap="s">
        {MONDAY_FIRST.map((weekday) => (
          <Row key={weekday} gap="xs" spread wrap>
            <Text variant="label">{capitalize(format.weekday(weekday))}</Text>
            <Text variant="detail">
              {format.hours(shop.hours.filter((period) => period.weekday === weekday))}
            </Text>
          </Row>
        ))}
      </Stack>
      <CallButton phone={shop.phone} />
      <SoldBy seller={shop} />
    </Sheet>
  );
}
