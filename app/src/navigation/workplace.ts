import type { Account, Membership } from '@butcher/core/contract/sign-in';
import { createContext, use } from 'react';
import * as v from 'valibot';
import { useAccount } from '../api/session';
import { createStoredState, personalKey } from '../device/stored-state';

const useChoice = createStoredState(
  personalKey('workplace'),
  v.object({ shopId: v.nullable(v.string()) }),
  { shopId: null },
  // Each tab may stand at its own shop's counter.
  { followsOtherTabs: false },
);

export const chooseWorkplace = (shopId: string): void => useChoice.setState({ shopId });

export function useMembershipOf(account: Account | null): Membership | undefined {
  const { shopId } = useChoice();
  const memberships = account?.memberships;
  return memberships?.find((membership) => membership.shopId === shopId) ?? memberships?.[0];
}

export const useChosenMembership = (): Membership | undefined => useMembershipOf(useAccount());

export const Workplace = createContext<Membership | null>(null);

/** The shop whose counter this screen belongs to. */
export function useWorkplace(): Membership {
  const membership = use(Workplace);
  if (!membership) throw new Error('Only screens under "counter" have a workplace');
  return membership;
}
