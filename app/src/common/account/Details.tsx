import { ContactDetails } from '@butcher/core/contract/account';
import type { Account } from '@butcher/core/contract/sign-in';
import { accountText } from '@butcher/core/locales/common/account';
import { basicText } from '@butcher/core/locales/common/basics';
import { signInText } from '@butcher/core/locales/common/sign-in';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../api/hooks';
import { rememberAccount } from '../../api/session';
import { useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { FormField, useSchemaForm } from '../../ui/form';
import { Card } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Failure } from '../../ui/states';
import { Heading, Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { showToast } from '../../ui/toasts';

/** The form outlives its sheet, so closing that by mistake loses nothing. */
function DetailsCard({ account: { displayName, email, phone } }: { account: Account }): ReactNode {
  const say = useText(accountText);
  const common = useText(basicText);
  const { name, nameHint } = useText(signInText);
  const [isEditing, setEditing] = useState(false);
  const { control, submit, showRefusal } = useSchemaForm(ContactDetails, { displayName, phone: phone ?? '' });
  const update = useWrite('update_account', {
    onError: showRefusal,
    onSuccess(account) {
      setEditing(false);
      rememberAccount(account);
      showToast(common.saved);
    },
  });
  const save = submit(update.mutate);

  return (
    <Card gap="xs" style={{ paddingBottom: space.xs }}>
      <Heading>{displayName}</Heading>
      <Text variant="detail">{email}</Text>
      {phone !== null && <Text variant="detail">{phone}</Text>}
      <Button label={say.editDetails} look="link" onPress={() => setEditing(true)} />
      {isEditing && (
        <Sheet title={say.details} onClose={() => setEditing(false)}>
          <FormField
            control={control}
            name="displayName"
            label={name}
            hint={nameHint}
            autoComplete="name"
            onSubmitEditing={save}
          />
          <FormField
            control={control}
            name="phone"
            label={say.phone}
            hint={say.phoneHint}
            inputMode="tel"
            autoComplete="tel"
            onSubmitEditing={save}
          />
          <Failure error={update.error} />
          <Button label={common.save} writes busy={update.isPending} onPress={save} />
        </Sheet>
      )}
    </Card>
  );
}

/** Starts afresh whenever the saved details change, here or on another device. */
export function Details({ account }: { account: Account }): ReactNode {
  return <DetailsCard key={[account.displayName, account.phone].join()} account={account} />;
}
