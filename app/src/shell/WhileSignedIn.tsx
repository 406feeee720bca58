import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { operationQuery } from '../api/hooks';
import { rememberAccount } from '../api/session';
import { followChanges } from '../api/socket';
import { AccountUpkeep } from '../common/account/AccountUpkeep';
import { OutboxSender } from '../common/chat/OutboxSender';
import { NotificationListener } from '../common/notifications/NotificationListener';

/** What runs behind every screen for as long as somebody is signed in. */
export function WhileSignedIn(): ReactNode {
  const { data: account } = useQuery(operationQuery('get_account', {}));
  useEffect(() => account && rememberAccount(account), [account]);
  useEffect(() => followChanges(), []);
  return (
    <>
      <AccountUpkeep />
      <OutboxSender />
      <NotificationListener />
    </>
  );
}
