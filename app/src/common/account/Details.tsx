import { ContactDetails } from '@butcher/core/contract/account';
import type { Account } from '@butcher/core/contract/sign-in';
import { accountText } from '@butcher/core/locales/common/account';
import { basicText } from '@butcher/core/locales/common/basics';
import { signInText } from '@butcher/core/locales/common/sign-in';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../api/hooks';
import { isOnlyReplyLost } from '../../api/lost-reply';
import { rememberAccount } from '../../api/session';
import { useText } from '../../device/language';
import { Button } from '../../ui/Button';
import {
  ChangedElsewhere,
  isAsSent,
  seenBefore,
  useFollowedForm,
  useLostReply,
} from '../../ui/followed-form';
import { FormField, useSchemaForm } from '../../ui/form';
import { Card } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Failure } from '../../ui/states';
import { Heading, Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { showToast } from '../../ui/toasts';

const asTyped = ({ displayName, phone }: Account): { displayName: string; phone: string } => ({
  displayName,
  phone: phone ?? '',
});

/** The form outlives its sheet, so closing that by mistake loses nothing. */
export function Details({ account }: { account: Account }): ReactNode {
  const { displayName, email, phone } = account;
  const say = useText(accountText);
  const common = useText(basicText);
  const { name, nameHint } = useText(signInText);
  const [isEditing, setEditing] = useState(false);
  const saved = asTyped(account);
  const form = useSchemaForm(ContactDetails, saved);
  const { control, submit, reset, showRefusal } = form;
  const { started, clashes } = useFollowedForm(form, saved);
  function finish(updated: Account): void {
    setEditing(false);
    reset(asTyped(updated));
    showToast(common.saved);
  }
  const update = useWrite('update_account', {
    onError: showRefusal,
    onSuccess(updated) {
      rememberAccount(updated);
      finish(updated);
    },
  });
  const wentThrough = isOnlyReplyLost(update, (sent) => isAsSent(saved, sent));
  useLostReply(form, wentThrough, () => {
    update.reset();
    finish(account);
  });
  const save = submit((details) =>
    update.mutate({ ...details, seen: seenBefore(update.error, started, saved) }),
  );
  const labels = { displayName: name, phone: say.phone };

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
          <ChangedElsewhere lines={clashes.map((field) => `${labels[field]} · ${saved[field] || '—'}`)} />
          <Failure error={update.error} />
          <Button label={common.save} writes busy={update.isPending} onPress={save} />
        </Sheet>
      )}
    </Card>
  );
}
