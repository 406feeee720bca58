import type { Passkey } from '@butcher/core/contract/account';
import { accountText } from '@butcher/core/locales/common/account';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { call } from '../../api/call';
import { useRead, useWrite } from '../../api/hooks';
import { refresh } from '../../api/refresh';
import { useFormats, useText } from '../../device/language';
import { createPasskey, hasPasskeys, type PasskeyObstacle } from '../../device/passkeys';
import { Button } from '../../ui/Button';
import { ConfirmButton } from '../../ui/confirm';
import { Card, Row, Rule, Stack } from '../../ui/layout';
import { Failure, Loaded } from '../../ui/states';
import { Heading, Text } from '../../ui/Text';
import { showToast } from '../../ui/toasts';
import { PasskeyNotice } from '../sign-in/PasskeyNotice';

async function addPasskey(): Promise<PasskeyObstacle | null> {
  const { challengeId, options } = await call('start_passkey_registration', {});
  const credential = await createPasskey(options);
  if (typeof credential === 'string') return credential;
  await call('finish_passkey_registration', { challengeId, credential });
  return null;
}

function PasskeyRow({ passkey: { id, createdAt, lastUsedAt } }: { passkey: Passkey }): ReactNode {
  const say = useText(accountText);
  const format = useFormats();
  const removal = useWrite('remove_passkey');
  const made = say.passkeyMade(format.date(createdAt.date), format.time(createdAt.time));
  return (
    <>
      <Rule />
      <Row wrap gap="s">
        <Stack gap="none" basis={180}>
          <Text variant="strong">{made}</Text>
          <Text variant="detail">
            {lastUsedAt ? say.passkeyUsed(format.date(lastUsedAt.date)) : say.passkeyUnused}
          </Text>
        </Stack>
        <ConfirmButton
          label={say.remove}
          aria-label={`${say.remove} (${made})`}
          look="danger"
          question={say.removePasskey}
          busy={removal.isPending}
          onPress={() => removal.mutate({ passkeyId: id })}
        />
      </Row>
      <Failure error={removal.error} />
    </>
  );
}

export function Passkeys(): ReactNode {
  const say = useText(accountText);
  const reading = useRead('list_passkeys', {}, { kept: true });
  const addition = useMutation({
    mutationFn: addPasskey,
    onSuccess: (obstacle) => obstacle ?? showToast(say.passkeyAdded),
    onSettled: () => refresh(),
  });
  return (
    <Card>
      <Stack gap="xs">
        <Heading>{say.passkeys}</Heading>
        <Text variant="detail">{say.passkeysLead}</Text>
      </Stack>
      <Loaded reading={reading}>
        {({ passkeys }) => passkeys.map((passkey) => <PasskeyRow key={passkey.id} passkey={passkey} />)}
      </Loaded>
      <Failure error={addition.error} />
      <PasskeyNotice obstacle={addition.data} />
      {hasPasskeys() ? (
        <Button
          label={say.addPasskey}
          look="outline"
          writes
          busy={addition.isPending}
          onPress={addition.mutate}
        />
      ) : (
        <Text variant="detail">{say.noPasskeysHere}</Text>
      )}
    </Card>
  );
}
