import type { Account } from '@butcher/core/contract/sign-in';
import { Activity, Suspense, use, useLayoutEffect, useState, type ReactNode } from 'react';
import { useAccount, useHasLostSession } from '../api/session';
import { SetAside } from './set-aside';
import { Loading } from './states';

const NEVER = new Promise<never>(() => undefined);

/** Drawn again without its data, a screen would put a spinner in the place of its form. */
const Still = ({ when, children }: { when: boolean; children: ReactNode }): ReactNode =>
  when ? use(NEVER) : children;

function Kept({ isAside, children }: { isAside: boolean; children: ReactNode }): ReactNode {
  // One render behind, in which the sheets leave.
  const [wasAside, setWasAside] = useState(false);
  useLayoutEffect(() => setWasAside(isAside), [isAside]);
  const isHidden = isAside && wasAside;
  return (
    <Activity mode={isHidden ? 'hidden' : 'visible'}>
      <Still when={isHidden}>
        <SetAside value={isAside}>{children}</SetAside>
      </Still>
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
