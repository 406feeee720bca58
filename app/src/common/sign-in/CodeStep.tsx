import { SixDigits } from '@butcher/core/contract/fields';
import { NewProfile, type SignedIn } from '@butcher/core/contract/sign-in';
import { signInText } from '@butcher/core/locales/common/sign-in';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import * as v from 'valibot';
import { useWrite } from '../../api/hooks';
import { useIsLanguageChosen, useLanguage, useText } from '../../device/language';
import { KEEP_SESSION_IN } from '../../device/session-token';
import { Button } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { FormField, useSchemaForm } from '../../ui/form';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Failure } from '../../ui/states';
import { Welcome } from '../../ui/Welcome';
import { usePurpose } from './Reason';
import { signInErrorOf } from './sign-in-error';
import { Terms } from './Terms';

const CodeForm = v.object({ code: SixDigits });
const ProfileForm = v.omit(NewProfile, ['language', 'languageChosen']);

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onSignedIn: (session: SignedIn) => Promise<void>;
}

/** Takes the mailed code and then, from somebody new, a name. */
export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps): ReactNode {
  const say = useText(signInText);
  const language = useLanguage();
  const languageChosen = useIsLanguageChosen();
  const isOrdering = ['checkout', 'request'].includes(usePurpose());
  const [provenCode, setProvenCode] = useState<string | null>(null);
  const codeForm = useSchemaForm(CodeForm, { code: '' });
  const profileForm = useSchemaForm(ProfileForm, { displayName: '', role: 'customer' });
  const verify = useWrite('verify_code', {
    onSuccess: (outcome, { code }) =>
      outcome.status === 'signed_in' ? onSignedIn(outcome) : setProvenCode(code),
    onError: ({ temporary }) => temporary || setProvenCode(null),
  });
  const resend = useWrite('request_code', { onMutate: verify.reset });
  const failure = <Failure error={signInErrorOf(verify.error ?? resend.error)} />;

  if (provenCode) {
    const roles = NewProfile.entries.role.options.map((role) => ({ value: role, label: say.roles[role] }));
    const create = profileForm.submit((profile) =>
      verify.mutate({
        email,
        code: provenCode,
        profile: { ...profile, language, languageChosen },
        keepIn: KEEP_SESSION_IN,
      }),
    );
    return (
      <>
        <Welcome {...say.welcome} />
        <FormField
          key="name"
          control={profileForm.control}
          name="displayName"
          label={say.name}
          hint={say.nameHint}
          autoComplete="name"
          autoCapitalize="words"
          autoFocus
          onSubmitEditing={isOrdering ? create : undefined}
        />
        {!isOrdering && (
          <Controller
            control={profileForm.control}
            name="role"
            render={({ field }) => (
              <Choices label={say.role} options={roles} value={field.value} onChange={field.onChange} />
            )}
          />
        )}
        {failure}
        <Button label={say.createAccount} busy={verify.isPending} onPress={create} />
        <Terms />
      </>
    );
  }

  const send = (code: string): void => verify.mutate({ email, code, keepIn: KEEP_SESSION_IN });
  const lastSent = verify.variables?.code;

  /** A code goes by itself at its sixth digit. */
  function onTyped(typed: string): void {
    const { success, output: code } = v.safeParse(SixDigits, typed);
    if (success && code !== lastSent) send(code);
  }

  const submit = codeForm.submit(({ code }) => {
    if (code !== lastSent || verify.isError) send(code);
  });
  return (
    <>
      <Welcome title={say.checkMail} text={say.codeSent(email)} />
      <FormField
        key="code"
        control={codeForm.control}
        name="code"
        label={say.code}
        large
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={onTyped}
        onSubmitEditing={submit}
      />
      {failure}
      {resend.isSuccess && verify.isIdle && <Notice tone="good" text={say.resent} />}
      <Button label={say.signIn} busy={verify.isPending} onPress={submit} />
      <Stack gap="none">
        <Button
          label={say.resend}
          look="quiet"
          busy={resend.isPending}
          onPress={() => resend.mutate({ email, language })}
        />
        <Button label={say.changeEmail} look="quiet" onPress={onChangeEmail} />
      </Stack>
    </>
  );
}
