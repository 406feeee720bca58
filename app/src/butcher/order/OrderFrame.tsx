import type { Order } from '@butcher/core/contract/orders';
import { changingLinesText } from '@butcher/core/locales/butcher/changing-lines';
import { headlineOf, counterText } from '@butcher/core/locales/butcher/counter';
import { cuttingText } from '@butcher/core/locales/butcher/cutting';
import { describePickup } from '@butcher/core/locales/common/pickup-time';
import { capitalize } from '@butcher/core/locales/formats';
import { isToWeigh } from '@butcher/core/rules/cutting';
import { latestAnswerOf } from '@butcher/core/rules/line-changes';
import { isOpen, isUnpaid, UNPAID_STATES } from '@butcher/core/rules/order-states';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactNode } from 'react';
import { useOrderWrite } from '../../api/orders';
import { OrderLinks } from '../../common/order/OrderLinks';
import { RequestCard } from '../../common/order/RequestCard';
import { CallButton } from '../../common/order/Seller';
import { Timeline } from '../../common/order/Timeline';
import { useFormats, useLanguage, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Row, Stack, TwoPanes, useIsTablet } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Fact } from '../../ui/rows';
import { Screen } from '../../ui/Screen';
import { Failure } from '../../ui/states';
import { showToast } from '../../ui/toasts';
import { BlockCustomer } from '../blocking/BlockCustomer';
import { printTickets } from '../cutting/tickets';
import { UnsentOrders } from '../taking/UnsentOrders';
import { ActionButton } from './ActionButton';
import { BagPlace } from './BagPlace';
import { GivingBack } from './GivingBack';
import { LateHold } from './LateHold';
import { OrderScanner, type OrderScannerProps } from './OrderScanner';
import { UnusedEntries } from './OvertakenEntries';
import { PaymentStamp } from './PaymentStamp';
import { ProviderNotice } from './ProviderNotice';
import { StatusBadges } from './StatusBadges';

function News({ order }: { order: Order }): ReactNode {
  const say = useText(counterText);
  const seeing = useOrderWrite('mark_seen', 'shop');
  return (
    <Notice tone="bad" glyph={Bell} text={latestAnswerOf(order) ? say.hasAnswered : say.hasNews}>
      <Failure error={seeing.error} />
      <Button
        label={say.seen}
        look="outline"
        writes
        busy={seeing.isPending}
        onPress={() => seeing.mutate({ orderId: order.id })}
      />
    </Notice>
  );
}

/** What time will do to the order if nobody acts. */
function Deadline({ order }: { order: Order }): ReactNode {
  const say = useText(counterText);
  const format = useFormats();
  const { state, answerBy, payment, today } = order;
  const waitingIn = UNPAID_STATES.find((unpaid) => unpaid === state);
  if (answerBy && waitingIn) {
    const text = say.deadlines[waitingIn](format.moment(answerBy, today));
    return <Notice tone={state === 'requested' ? 'warn' : 'neutral'} text={text} />;
  }
  if (payment.weighBy)
    return <Notice tone="warn" text={say.holdEnds(format.moment(payment.weighBy, today))} />;
  return (
    payment.status === 'hold_lapsed' && isToWeigh(order) && <Notice tone="warn" text={say.cardAwaited} />
  );
}

interface OrderFrameProps extends OrderScannerProps {
  order: Order;
  footer: ReactNode;
  children: ReactNode;
}

/** What the order screen shows at every step. Its children are the step's own work. */
export function OrderFrame({ order, footer, onPickupCode, children }: OrderFrameProps): ReactNode {
  const say = useText(counterText);
  const language = useLanguage();
  const answer = latestAnswerOf(order);
  // On a phone, a message that waits would be found under the lines, once they are cut.
  const [cameUnread] = useState(order.unreadMessages > 0);
  const hasLinksFirst = !useIsTablet() && cameUnread;
  const links = <OrderLinks order={order} side="shop" />;
  const aside = (
    <>
      {!hasLinksFirst && links}
      <Stack gap="none">
        {!isUnpaid(order.state) && isOpen(order.state) && (
          <Button
            label={cuttingText[language].printTicket}
            look="quiet"
            glyph={Tags}
            onPress={() => void printTickets([order], language)}
          />
        )}
        <Row style={{ justifyContent: 'center' }}>
          <CallButton phone={order.customerPhone} />
        </Row>
        <ActionButton
          order={order}
          action="notify"
          look="quiet"
          glyph={Bell}
          label={say.remind}
          onDone={() => showToast(say.reminded)}
        />
        <ActionButton
          order={order}
          action="mark_uncollected"
          look="quiet"
          label={say.uncollected.confirm}
          question={
            order.payment.method === 'till'
              ? { ...say.uncollected, text: say.uncollectedAtTill }
              : say.uncollected
          }
        />
        <GivingBack order={order} />
      </Stack>
      <Timeline order={order} side="shop" />
      {order.customerKind === 'account' && <BlockCustomer order={order} />}
    </>
  );
  return (
    <Screen
      title={headlineOf(order, language)}
      wide
      footer={footer}
      // The first weight begins the weighing, and must not scroll its own field away.
      scrollsToTopOn={`${order.actions.includes('finalize_order') ? 'weighing' : order.stage} ${order.version}`}
    >
      <TwoPanes aside={aside}>
        <OrderScanner onPickupCode={onPickupCode} />
        {!order.seen && <News order={order} />}
        <UnsentOrders orderId={order.id} />
        <Row wrap spread gap="s">
          <Stack style={{ maxWidth: '100%' }}>
            <Fact glyph={Clock} strong text={capitalize(describePickup(order, language, order.today))} />
          </Stack>
          <StatusBadges order={order} />
        </Row>
        {order.lines.length > 0 && !isUnpaid(order.state) && (
          <Row wrap spread gap="s">
            <Stack style={{ maxWidth: '100%' }}>
              <PaymentStamp order={order} />
            </Stack>
            <BagPlace order={order} />
          </Row>
        )}
        {hasLinksFirst && links}
        {order.teamNote !== null && <Notice glyph={StickyNote} text={order.teamNote} />}
        {answer && (
          <Notice
            tone={answer === 'accepted' ? 'good' : 'warn'}
            text={changingLinesText[language].answers[answer]}
          />
        )}
        <UnusedEntries order={order} />
        <Deadline order={order} />
        <ProviderNotice order={order} />
        <LateHold order={order} />
        <RequestCard order={order} />
        {children}
      </TwoPanes>
    </Screen>
  );
}
