import type { OrderWithProduct } from '@butcher/core/contract/board';
import { boardText } from '@butcher/core/locales/butcher/board';
import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useLanguage, useFormats, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Card, Stack } from '../../ui/layout';
import { Badge } from '../../ui/Notice';
import { dial } from '../../ui/other-apps';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { CardTitle } from './CardTitle';

/** Somebody who ordered a product, and the way to reach them. */
export function BuyerCard({ order }: { order: OrderWithProduct }): ReactNode {
  const say = useText(boardText).byProduct;
  const language = useLanguage();
  const format = useFormats();
  const navigation = useNavigation();
  const phone = order.customerPhone;
  return (
    <Card gap="xs" style={{ flexGrow: 1, padding: space.m }}>
      <Tappable onPress={() => navigation.navigate('CounterOrder', { orderId: order.id })}>
        <Stack gap="xs">
          <CardTitle order={order} />
          <Text variant="label">{format.date(order.date)}</Text>
          {order.lines.map((line, index) => (
            <Text key={index} variant="detail">
              {line.label}, {format.ordered(line)}
            </Text>
          ))}
          <Badge
            tone={order.handedOver ? 'warn' : 'neutral'}
            text={order.handedOver ? say.handedOver : say.notHandedOver}
          />
        </Stack>
      </Tappable>
      {phone === null ? (
        <Text variant="detail">{say.noPhone}</Text>
      ) : (
        <Button label={phone} look="link" glyph={Phone} onPress={() => dial(phone, language)} />
      )}
    </Card>
  );
}
