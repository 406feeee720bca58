import type { Account } from '@butcher/core/contract/sign-in';
import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootParams } from './routes';

/** Navigates from outside a screen. Inside one, `useNavigation` does. */
export const navigator = createNavigationContainerRef<RootParams>();

export const homeOf = (account: Account | null): 'Customer' | 'Counter' =>
  account?.memberships.length ? 'Counter' : 'Customer';

/** Starts afresh on the first tab of the customer's side or of the shop's. */
export const goHome = (name: 'Customer' | 'Counter'): void => navigator.resetRoot({ routes: [{ name }] });
