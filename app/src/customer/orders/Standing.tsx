import type { Order } from '@butcher/core/contract/orders';
import { describeLineChange, lineChangeText } from '@butcher/core/locales/common/line-changes';
import { orderText } from '@butcher/core/locales/common/order';
import { myOrdersText } from '@butcher/core/locales/customer/my-orders';
import {
  describeDueAtTill,
  describeAmountDue,
  describeDeadline,
  describeStage,
} from '@butcher/core/locales/customer/standing';
import { shopChangesOf } from '@butcher/core/rules/line-changes';
import { isOpen } from '@butcher/core/rules/order-states';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useLanguage, useText } from '../../device/language';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Heading, Text } from '../../ui/Text';
import { Progress } from './Progress';

/** What the shop changed without the customer's own tap. */
function ShopChanges({ order }: { order: Order }): ReactNode {
  const language = useLanguage();
  const changes = shopChangesOf(order)
    .filter(({ consent }) => consent !== 'app')
    .flatMap(({ lineChanges = [] }) => lineChanges.map((change) => describeLineChange(change, language)));
  if (changes.length === 0 || !isOpen(order.state) || order.proposedChange) return null;
  return <Notice text={[lineChangeText[language].made, ...changes].join('\n')} />;
}

/** Where the order stands, and why. */
export function Standing({ order }: { order: Order }): ReactNode {
  const say = useText(myOrdersText);
  const { quoted, causes } = useText(orderText);
  const language = useLanguage();
  const awaitsBank =
    order.pendingAmendment && (order.actions.includes('pay_order') || order.actions.includes('renew_hold'));
  const { name, help } = awaitsBank ? say.awaitingBank : describeStage(order, language);
  const { note, cause } = order.events.find(({ type }) => type === 'cancelled' || type === 'declined') ?? {};
  const deadline = awaitsBank ? undefined : describeDeadline(order, language);
  const amountDue = awaitsBank ? undefined : describeAmountDue(order, language);
  const dueAtTill = describeDueAtTill(order, language);
  const isWeighedAgain =
    order.stage === 'weighing' && order.events.some(({ type }) => type === 'supplement_withdrawn');
  return (
    <Stack aria-live="polite">
      <Stack gap="xs">
        <Heading variant="title" color="accent" centered>
          {name}
        </Heading>
        <Text centered>{help}</Text>
      </Stack>
      <Progress state={order.state} />
      {cause && <Notice text={causes[cause]} />}
      {typeof note === 'string' && <Notice text={quoted(note)} />}
      {order.pendingAmendment && !awaitsBank && <Notice tone="warn" text={say.editAwaitsBank} />}
      {deadline !== undefined && <Notice glyph={Clock} text={deadline} />}
      {amountDue === undefined ? (
        isWeighedAgain && <Notice text={say.supplementWithdrawn} />
      ) : (
        <Notice tone="warn" text={amountDue} />
      )}
      {dueAtTill !== undefined && <Notice tone="warn" text={dueAtTill} />}
      <ShopChanges order={order} />
    </Stack>
  );
}
