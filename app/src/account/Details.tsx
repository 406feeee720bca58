import { ContactDetails } from '@butcher/core/contract/account';
import type { Account } from '@butcher/core/contract/sign-in';
import { accountText } from '@butcher/core/locales/account';
import { commonText } from '@butcher/core/locales/common';
import { signInText } from '@butcher/core/locales/sign-in';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../api/hooks';
import { rememberAccount } from '../api/session';
import { useText } from '../device/language';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/confirm';
import { FormField, useSchemaForm } from '../ui/form';
import { Card } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { Failure } from '../ui/states';
import { Heading, Text } from '../ui/Text';
import { space } from '../ui/theme';
import { showToast } from '../ui/toasts';

function DetailsSheet({ account, onClose }: { account: Account; onClose: () => void }): ReactNode {
  const say = useText(accountText);
  const common = useText(commonText);
  const { name, nameHint } = useText(signInText);
  const [isLeaving, setLeaving] = useState(false);
  const form = useSchemaForm(ContactDetails, {
    displayName: account.displayName,
    phone: account.phone ?? '',
  });
  const update = useWrite('update_account', {
    onError: form.showRefusal,
    onSuccess(updated) {
      rememberAccount(updated);
      onClose();
      showToast(common.saved);
    },
  });
  const save = form.submit(update.mutate);

  return (
    <Sheet title={say.details} onClose={form.formState.isDirty ? () => setLeaving(true) : onClose}>
      <FormField
        control={form.control}
        name="displayName"
        label={name}
        hint={nameHint}
        autoComplete="name"
        onSubmitEditing={save}
      />
      <FormField
        control={form.control}
        name="phone"
        label={say.phone}
        hint={say.phoneHint}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={save}
      />
      <Failure error={update.error} />
      <Button label={common.save} writes busy={update.isPending} onPress={save} />
      {isLeaving && (
        <ConfirmSheet question={common.leaveUnsaved} onConfirm={onClose} onClose={() => setLeaving(false)} />
      )}
    </Sheet>
  );
}

export function Details({ account }: { account: Account }): ReactNode {
  const say = useText(accountText);
  const [isEditing, setEditing] = useState(false);
  return (
    <Card gap="xs" style={{ paddingBottom: space.xs }}>
      <Heading>{account.displayName}</Heading>
      <Text variant="detail">{account.email}</Text>
      {account.phone !== null && <Text variant="detail">{account.phone}</Text>}
      <Button label={say.editDetails} look="link" onPress={() => setEditing(true)} />
      {isEditing && <DetailsSheet account={account} onClose={() => setEditing(false)} />}
    </Card>
  );
}
