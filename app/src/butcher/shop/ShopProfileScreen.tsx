import { ProfileFields, type ShopProfile } from '@butcher/core/contract/shop-profile';
import { Position } from '@butcher/core/contract/shops';
import { shopProfileText } from '@butcher/core/locales/butcher/shop-profile';
import { basicText } from '@butcher/core/locales/common/basics';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import * as v from 'valibot';
import { useRead, useWrite } from '../../api/hooks';
import { isOnlyReplyLost } from '../../api/lost-reply';
import { PhotoField } from '../../common/photos/PhotoField';
import { useText } from '../../device/language';
import { useLeaveWhen } from '../../navigation/use-leave-when';
import { useWorkplace } from '../../navigation/workplace';
import { Button } from '../../ui/Button';
import { UnsavedGuard } from '../../ui/confirm';
import {
  ChangedElsewhere,
  isAsSent,
  seenBefore,
  useFollowedForm,
  useLostReply,
} from '../../ui/followed-form';
import { FormField, useSchemaForm } from '../../ui/form';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { PendingScreen, Screen } from '../../ui/Screen';
import { Failure, shownData } from '../../ui/states';
import { Heading, Text } from '../../ui/Text';
import { showToast } from '../../ui/toasts';
import { forOwner } from './for-owner';
import { PinField } from './PinField';

const TypedProfile = v.object({
  ...ProfileFields.entries,
  pin: v.pipe(v.nullable(Position), ProfileFields.entries.pin),
});

function ProfileForm({ profile }: { profile: ShopProfile }): ReactNode {
  const say = useText(shopProfileText);
  const common = useText(basicText);
  const navigation = useNavigation();
  const { shopId } = useWorkplace();
  const saved = {
    ...profile,
    phone: profile.phone ?? '',
    email: profile.email ?? '',
    legalName: profile.legalName ?? '',
    registrationNumber: profile.registrationNumber ?? '',
  };
  const form = useSchemaForm(TypedProfile, saved);
  const { control, submit, formState, showRefusal } = form;
  const { started, clashes } = useFollowedForm(form, saved);
  const [isSaved, setSaved] = useState(false);
  function finish(): void {
    setSaved(true);
    showToast(common.saved);
  }
  const save = useWrite('save_shop_profile', { onSuccess: finish, onError: showRefusal });
  const hasLanded = isAsSent(saved, save.variables);
  useLostReply(
    form,
    isOnlyReplyLost(save, () => hasLanded),
    finish,
  );
  useLeaveWhen(isSaved, () => navigation.goBack());
  const hasProblems = Object.keys(formState.errors).length > 0;

  function describeSaved(field: keyof typeof saved): string {
    if (field === 'photoUrl') return say.photo;
    if (field === 'pin') return say.pin;
    return `${say[field === 'addressText' ? 'address' : field]} · ${saved[field] || '—'}`;
  }

  return (
    <Screen
      title={say.title}
      footer={
        <>
          {!hasLanded && <ChangedElsewhere lines={clashes.map(describeSaved)} />}
          {hasProblems ? <Notice tone="bad" text={say.checkFields} /> : <Failure error={save.error} />}
          <Button
            label={common.save}
            writes
            busy={save.isPending}
            onPress={submit((fields) =>
              save.mutate({ ...fields, shopId, seen: seenBefore(save.error, started, saved) }),
            )}
          />
        </>
      }
    >
      <FormField control={control} name="name" label={say.name} autoCapitalize="words" />
      <Controller
        control={control}
        name="photoUrl"
        render={({ field: { value = null, onChange } }) => (
          <PhotoField
            label={say.photo}
            shopId={shopId}
            drawing="meat-cleaver"
            value={value}
            onChange={onChange}
          />
        )}
      />
      <FormField
        control={control}
        name="addressText"
        label={say.address}
        hint={say.addressHint}
        autoComplete="street-address"
      />
      <Controller
        control={control}
        name="pin"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <PinField
            value={value}
            onChange={onChange}
            error={error && (value ? error.message : say.pinMissing)}
          />
        )}
      />
      <Stack gap="xs">
        <Heading>{say.legal}</Heading>
        <Text variant="detail">{say.legalHint}</Text>
      </Stack>
      <FormField control={control} name="phone" label={say.phone} inputMode="tel" />
      <FormField
        control={control}
        name="email"
        label={say.email}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField control={control} name="legalName" label={say.legalName} />
      <FormField
        control={control}
        name="registrationNumber"
        label={say.registrationNumber}
        inputMode="numeric"
      />
      <UnsavedGuard when={formState.isDirty && !isSaved} />
    </Screen>
  );
}

function CurrentProfile(): ReactNode {
  const say = useText(shopProfileText);
  const { shopId } = useWorkplace();
  const reading = useRead('get_shop_profile', { shopId });
  const profile = shownData(reading);
  return profile ? <ProfileForm profile={profile} /> : <PendingScreen title={say.title} reading={reading} />;
}

export const ShopProfileScreen = forOwner(shopProfileText, CurrentProfile);
