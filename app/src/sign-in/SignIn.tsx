import type { SignedIn } from '@butcher/core/contract/sign-in';
import { signInText } from '@butcher/core/locales/sign-in';
import { useState, type ReactNode } from 'react';
import { beginSession } from '../api/session';
import { useText } from '../device/language';
import { goHome, homeOf } from '../navigation/navigator';
import { Screen } from '../ui/Screen';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

interface SignInProps {
  /** Opened by itself, and not in the place of a screen that needs an account. */
  leadsHome?: boolean;
  children?: ReactNode;
}

export function SignIn({ leadsHome = false, children }: SignInProps): ReactNode {
  const [email, setEmail] = useState('');
  const [isSent, setSent] = useState(false);

  async function onSignedIn(session: SignedIn): Promise<void> {
    await beginSession(session);
    if (leadsHome) goHome(homeOf(session.account));
  }

  function onSent(address: string): void {
    setEmail(address);
    setSent(true);
  }

  return (
    <Screen title={useText(signInText).title}>
      {isSent ? (
        <CodeStep email={email} onChangeEmail={() => setSent(false)} onSignedIn={onSignedIn} />
      ) : (
        <>
          <EmailStep typedBefore={email} onSent={onSent} onSignedIn={onSignedIn} />
          {children}
        </>
      )}
    </Screen>
  );
}

export const SignInScreen = (): ReactNode => <SignIn leadsHome />;
