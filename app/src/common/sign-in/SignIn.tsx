import type { SignedIn } from '@butcher/core/contract/sign-in';
import { signInText } from '@butcher/core/locales/common/sign-in';
import { useState, type ReactNode } from 'react';
import { beginSession, useHasLostSession } from '../../api/session';
import { useText } from '../../device/language';
import { personalKey } from '../../device/stored-state';
import { goHome, homeOf } from '../../navigation/navigator';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { awaitCode, stopAwaitingCode, useAwaitedCode } from './awaited-code';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { Reason, usePurpose } from './Reason';

interface SignInProps {
  /** Opened by itself, and not in the place of a screen that needs an account. */
  leadsHome?: boolean;
  children?: ReactNode;
}

export function SignIn({ leadsHome = false, children }: SignInProps): ReactNode {
  const say = useText(signInText);
  const hasLostSession = useHasLostSession();
  const { email, sentAt } = useAwaitedCode();
  const isAtCheckout = usePurpose() === 'checkout';
  const [typedBefore, setTypedBefore] = useState('');

  async function onSignedIn(session: SignedIn): Promise<void> {
    // A basket belongs to whoever brings it to the checkout, even after somebody else's session.
    await beginSession(session, isAtCheckout ? personalKey('basket') : undefined);
    stopAwaitingCode();
    if (leadsHome) goHome(homeOf(session.account));
  }

  function changeEmail(): void {
    setTypedBefore(email);
    stopAwaitingCode();
  }

  return (
    <Screen title={say.title}>
      {sentAt !== null ? (
        <CodeStep email={email} onChangeEmail={changeEmail} onSignedIn={onSignedIn} />
      ) : (
        <>
          {hasLostSession && <Notice text={say.sessionEnded} />}
          <Reason />
          <EmailStep typedBefore={typedBefore} onSent={awaitCode} onSignedIn={onSignedIn} />
          {children}
        </>
      )}
    </Screen>
  );
}

export const SignInScreen = (): ReactNode => <SignIn leadsHome />;
