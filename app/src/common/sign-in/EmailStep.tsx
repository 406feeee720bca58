import { Email } from '@butcher/core/contract/fields';
import type { SignedIn } from '@butcher/core/contract/sign-in';
import { signInText } from '@butcher/core/locales/common/sign-in';
import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { call } from '../../api/call';
import { useWrite } from '../../api/hooks';
import { useLanguage, useText } from '../../device/language';
import { hasPasskeys, signWithPasskey, type PasskeyObstacle } from '../../device/passkeys';
import { KEEP_SESSION_IN } from '../../device/session-token';
import { Button } from '../../ui/Button';
import { FormField, useSchemaForm } from '../../ui/form';
import { Failure } from '../../ui/states';
import { PasskeyNotice } from './PasskeyNotice';
import { signInErrorOf } from './sign-in-error';

const EmailForm = v.object({ email: Email });

async function signInWithPasskey(onSignedIn: EmailStepProps['onSignedIn']): Promise<PasskeyObstacle | null> {
  const { challengeId, options } = await call('start_passkey_sign_in', {});
  const credential = await signWithPasskey(options);
  if (typeof credential === 'string') return credential;
  await onSignedIn(
    await call('finish_passkey_sign_in', { challengeId, credential, keepIn: KEEP_SESSION_IN }),
  );
  return null;
}

interface EmailStepProps {
  typedBefore: string;
  onSent: (email: string) => void;
  onSignedIn: (session: SignedIn) => Promise<void>;
}

export function EmailStep({ typedBefore, onSent, onSignedIn }: EmailStepProps): ReactNode {
  const say = useText(signInText);
  const language = useLanguage();
  const form = useSchemaForm(EmailForm, { email: typedBefore });
  const request = useWrite('request_code', {
    onSuccess: (_, { email }) => onSent(email),
    onError: form.showRefusal,
  });
  const passkey = useMutation({ mutationFn: () => signInWithPasskey(onSignedIn) });
  const submit = form.submit(({ email }) => request.mutate({ email, language }));

  return (
    <>
      <FormField
        control={form.control}
        name="email"
        label={say.email}
        hint={say.lead}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <Failure error={signInErrorOf(request.error ?? passkey.error)} />
      <PasskeyNotice obstacle={passkey.data} />
      <Button label={say.sendCode} busy={request.isPending} onPress={submit} />
      {hasPasskeys() && (
        <Button
          label={say.usePasskey}
          look="quiet"
          glyph={KeyRound}
          busy={passkey.isPending}
          onPress={passkey.mutate}
        />
      )}
    </>
  );
}
