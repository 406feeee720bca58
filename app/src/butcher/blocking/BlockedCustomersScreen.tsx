import type { Block } from '@butcher/core/contract/blocking';
import { blockingText } from '@butcher/core/locales/butcher/blocking';
import { counterText } from '@butcher/core/locales/butcher/counter';
import { orderText } from '@butcher/core/locales/common/order';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useRead } from '../../api/hooks';
import { useFormats, useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Card, Row, Ruled, Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Empty, Loaded } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useTextWidth } from '../../ui/text-width';
import { UnblockButton } from './UnblockButton';

function BlockedCustomer({ id, customerName, orderNumber, since }: Block): ReactNode {
  const say = useText(blockingText);
  const { deletedCustomer } = useText(counterText);
  const { title } = useText(orderText);
  const { shopId } = useWorkplace();
  const format = useFormats();
  const textWidth = useTextWidth();
  const name = customerName ?? deletedCustomer;
  return (
    <Row wrap gap="s">
      <Stack gap="none" basis={textWidth(170)}>
        <Text variant="strong">{name}</Text>
        <Text variant="detail">{title(orderNumber)}</Text>
        <Text variant="detail">{say.since(format.date(since))}</Text>
      </Stack>
      <UnblockButton shopId={shopId} blockId={id} name={name} />
    </Row>
  );
}

export function BlockedCustomersScreen(): ReactNode {
  const say = useText(blockingText);
  const { shopId } = useWorkplace();
  return (
    <Screen title={say.title}>
      <Loaded reading={useRead('list_blocked_customers', { shopId }, { live: true })}>
        {({ blocks }) =>
          blocks.length === 0 ? (
            <Empty glyph={Ban} title={say.nobody} text={say.how} />
          ) : (
            <>
              <Text color="muted">{say.lead}</Text>
              <Card>
                <Ruled>
                  {blocks.map((block) => (
                    <BlockedCustomer key={block.id} {...block} />
                  ))}
                </Ruled>
              </Card>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
