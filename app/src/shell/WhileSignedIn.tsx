import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { operationQuery } from '../api/hooks';
import { useOwnOrdersKept } from '../api/own-orders';
import { rememberAccount } from '../api/session';
import { followChanges } from '../api/socket';
import { OutboxSender } from '../common/chat/OutboxSender';
import { NotificationListener } from '../common/notifications/NotificationListener';
import { SentBasketWatcher } from '../customer/checkout/sent-basket';
import { onDemand } from '../navigation/screens';
import { useChosenMembership } from '../navigation/workplace';
import { KeptRunning } from './KeptRunning';

const WeightSender = onDemand(async () => (await import('../butcher/on-demand')).WeightSender);
const TickSender = onDemand(async () => (await import('../butcher/on-demand')).TickSender);
const TakenOrderSender = onDemand(async () => (await import('../butcher/on-demand')).TakenOrderSender);

/** What runs behind every screen for as long as somebody is signed in. */
export function WhileSignedIn(): ReactNode {
  const { data: account, dataUpdatedAt } = useQuery(operationQuery('get_account', {}));
  const membership = useChosenMembership();
  useEffect(() => account && rememberAccount(account), [account, dataUpdatedAt]);
  useEffect(() => followChanges(), []);
  useOwnOrdersKept();
  return (
    <>
      <OutboxSender />
      <KeptRunning name="WeightSender">{membership && <WeightSender />}</KeptRunning>
      <KeptRunning name="TickSender">{membership && <TickSender />}</KeptRunning>
      <KeptRunning name="TakenOrderSender">
        {membership && <TakenOrderSender shopId={membership.shopId} />}
      </KeptRunning>
      <SentBasketWatcher />
      <NotificationListener />
    </>
  );
}
