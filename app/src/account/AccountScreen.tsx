import { ApiError } from '@butcher/core/contract/errors';
import { accountText } from '@butcher/core/locales/account';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { call } from '../api/call';
import { useWrite } from '../api/hooks';
import { forgetSession, useAccount } from '../api/session';
import { useText } from '../device/language';
import { createPasskey, hasPasskeys } from '../device/passkeys';
import { goHome } from '../navigation/navigator';
import { SignIn } from '../sign-in/SignIn';
import { Button } from '../ui/Button';
import { Card } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { Failure } from '../ui/states';
import { Heading, Text } from '../ui/Text';
import { showToast } from '../ui/toasts';

async function addPasskey(): Promise<void> {
  const { challengeId, options } = await call('start_passkey_registration', {});
  const credential = await createPasskey(options);
  if (!credential) throw new ApiError('passkey_refused');
  await call('finish_passkey_registration', { challengeId, credential });
}

export function AccountScreen(): ReactNode {
  const say = useText(accountText);
  const account = useAccount();
  const passkey = useMutation({ mutationFn: addPasskey, onSuccess: () => showToast(say.passkeyAdded) });
  const signOut = useWrite('sign_out', { onSuccess: () => forgetSession().then(() => goHome('Customer')) });
  if (!account) return <SignIn leadsHome />;

  return (
    <Screen title={say.title}>
      <Card gap="xs">
        <Heading>{account.displayName}</Heading>
        <Text variant="detail">{account.email}</Text>
      </Card>
      {hasPasskeys() && (
        <Button
          label={say.addPasskey}
          look="outline"
          writes
          busy={passkey.isPending}
          onPress={passkey.mutate}
        />
      )}
      <Failure error={passkey.error ?? signOut.error} />
      <Button
        label={say.signOut}
        look="quiet"
        writes
        busy={signOut.isPending}
        onPress={() => signOut.mutate({})}
      />
    </Screen>
  );
}
