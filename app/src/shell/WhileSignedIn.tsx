import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { operationQuery } from '../api/hooks';
import { useOwnOrdersKept } from '../api/own-orders';
import { rememberAccount } from '../api/session';
import { followChanges } from '../api/socket';
import { OutboxSender } from '../common/chat/OutboxSender';
import { NotificationListener } from '../common/notifications/NotificationListener';
import { SentBasketWatcher } from '../customer/checkout/sent-basket';

/** What runs behind every screen for as long as somebody is signed in. */
export function WhileSignedIn(): ReactNode {
  const { data: account, dataUpdatedAt } = useQuery(operationQuery('get_account', {}));
  useEffect(() => account && rememberAccount(account), [account, dataUpdatedAt]);
  useEffect(() => followChanges(), []);
  useOwnOrdersKept();
  return (
    <>
      <OutboxSender />
      <SentBasketWatcher />
      <NotificationListener />
    </>
  );
}
