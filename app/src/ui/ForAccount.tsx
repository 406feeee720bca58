import type { Account } from '@butcher/core/contract/sign-in';
import { Activity, Suspense, use, useLayoutEffect, useState, type ReactNode } from 'react';
import { useAccount, useHasLostSession } from '../api/session';
import { useAskForFormsSetAside } from './navigation-habits';
import { SetAside } from './set-aside';
import { Loading } from './states';

const NEVER = new Promise<never>(() => undefined);

/** Suspends its children for as long as asked: drawn again without its data, a screen would drop its form. */
const Frozen = ({ when, children }: { when: boolean; children: ReactNode }): ReactNode =>
  when ? use(NEVER) : children;

function Kept({ isAside, children }: { isAside: boolean; children: ReactNode }): ReactNode {
  const [wasAside, setWasAside] = useState(false);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- It is hidden one render late, so that its sheets can leave first.
  useLayoutEffect(() => setWasAside(isAside), [isAside]);
  useAskForFormsSetAside(isAside);
  const isHidden = isAside && wasAside;
  return (
    <Activity mode={isHidden ? 'hidden' : 'visible'}>
      <Frozen when={isHidden}>
        <SetAside value={isAside}>{children}</SetAside>
      </Frozen>
    </Activity>
  );
}

interface ForAccountProps {
  children: (account: Account) => ReactNode;
  /** For a visitor. It is told whether it stands in front of something that was begun. */
  otherwise: (isInterrupting: boolean) => ReactNode;
}

/** When a session ends by itself, its screen waits out of sight, with all that was typed, for that account alone. */
export function ForAccount({ children, otherwise }: ForAccountProps): ReactNode {
  const account = useAccount();
  const hasLostSession = useHasLostSession();
  const [owner, setOwner] = useState(account);
  if (owner !== account && !hasLostSession) setOwner(account);
  return (
    <>
      {!account && <Suspense fallback={<Loading />}>{otherwise(owner !== null)}</Suspense>}
      {owner && (
        <Kept key={owner.id} isAside={!account}>
          {children(owner)}
        </Kept>
      )}
    </>
  );
}
