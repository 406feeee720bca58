import { chatText } from '@butcher/core/locales/common/chat';
import { orderText } from '@butcher/core/locales/common/order';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useMemo, useRef, type ReactNode } from 'react';
import { useReadPages } from '../../api/hooks';
import { useOrder } from '../../api/orders';
import { useText } from '../../device/language';
import type { ScreenProps } from '../../navigation/routes';
import { PendingScreen, Screen } from '../../ui/Screen';
import { isPassing, Empty, shownData } from '../../ui/states';
import type { ThreadHandle } from '../../ui/ThreadList';
import { Composer } from './Composer';
import type { Conversation } from './conversation';
import { MessageList } from './MessageList';
import { ReportButton } from './ReportButton';
import { useBubbles } from './use-bubbles';
import { useReadMarks } from './use-read-marks';

function ChatScreen(conversation: Conversation): ReactNode {
  const { orderId, side } = conversation;
  const say = useText(chatText);
  const sayOfOrder = useText(orderText);
  const list = useRef<ThreadHandle>(null);

  const order = shownData(useOrder(orderId, side));
  const name = order && (side === 'customer' ? order.shop.name : (order.customerName ?? say.deletedCustomer));
  const reading = useReadPages('list_messages', { orderId, side }, { live: true, kept: true });
  const pages = shownData(reading)?.pages;
  // Until the server says otherwise it is open, so that a message can be queued offline.
  const { today, isOpen = true } = pages?.[0] ?? {};
  const messages = useMemo(() => pages?.flatMap((page) => page.messages) ?? [], [pages]);
  const bubbles = useBubbles({ ...conversation, messages, today, correspondent: name ?? '' });
  useReadMarks(conversation, messages);

  if (reading.error && !isPassing(reading.error))
    return <PendingScreen title={say.title} reading={reading} />;
  const isEmpty = pages !== undefined && bubbles.length === 0;
  return (
    <Screen
      title={order && name ? `${sayOfOrder.number(order.number)} · ${name}` : say.title}
      actions={messages.length > 0 && <ReportButton {...conversation} />}
      scrolls={isEmpty}
      footer={<Composer {...conversation} isOpen={isOpen} onQueued={() => list.current?.showNewest()} />}
    >
      {isEmpty ? (
        <Empty glyph={MessageCircle} title={say.empty} text={isOpen ? say.invitation[side] : undefined} />
      ) : (
        <MessageList ref={list} reading={reading} bubbles={bubbles} />
      )}
    </Screen>
  );
}

export const CustomerChatScreen = ({ orderId }: ScreenProps<'Chat'>): ReactNode => (
  <ChatScreen orderId={orderId} side="customer" />
);

export const CounterChatScreen = ({ orderId }: ScreenProps<'CounterChat'>): ReactNode => (
  <ChatScreen orderId={orderId} side="shop" />
);
