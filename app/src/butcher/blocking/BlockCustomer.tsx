import type { Order } from '@butcher/core/contract/orders';
import { blockingText } from '@butcher/core/locales/butcher/blocking';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '../../api/hooks';
import { useText } from '../../device/language';
import { ConfirmButton } from '../../ui/confirm';
import { Notice } from '../../ui/Notice';
import { Failure } from '../../ui/states';
import { UnblockButton } from './UnblockButton';

/** Blocks an order's customer, or says that they are blocked. Somebody without an account cannot be. */
export function BlockCustomer({ order }: { order: Order }): ReactNode {
  const say = useText(blockingText);
  const about = { orderId: order.id };
  const { data } = useRead('get_customer_block', about, { live: true });
  const block = useWrite('block_customer');
  const name = order.customerName;
  if (!data?.hasAccount || !name) return null;

  if (data.blockId) {
    return (
      <Notice tone="warn" glyph={Ban} text={say.isBlocked}>
        <UnblockButton shopId={order.shop.id} blockId={data.blockId} name={name} />
      </Notice>
    );
  }
  const question = say.question(name);
  return (
    <>
      <Failure error={block.error} />
      <ConfirmButton
        label={question.confirm}
        look="danger"
        glyph={Ban}
        question={question}
        busy={block.isPending}
        onPress={() => block.mutate(about)}
      />
    </>
  );
}
