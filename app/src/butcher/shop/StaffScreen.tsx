import { Email } from '@butcher/core/contract/fields';
import type { Team } from '@butcher/core/contract/staff';
import { staffText } from '@butcher/core/locales/butcher/staff';
import { SHOP_LIMITS } from '@butcher/core/rules/shop-limits';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useRead, useWrite } from '../../api/hooks';
import { useAccount } from '../../api/session';
import { useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Button } from '../../ui/Button';
import { ConfirmButton, type Question } from '../../ui/confirm';
import { FormField, useSchemaForm } from '../../ui/form';
import { Card, Row, Ruled, Stack } from '../../ui/layout';
import { Badge, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Failure, Loaded } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useTextWidth } from '../../ui/text-width';
import { showToast } from '../../ui/toasts';
import { forOwner } from './for-owner';

const InvitationForm = v.object({ email: Email });

function Invite(): ReactNode {
  const say = useText(staffText);
  const { shopId } = useWorkplace();
  const { control, submit, reset, setError, showRefusal } = useSchemaForm(InvitationForm, { email: '' });
  const invite = useWrite('invite_staff', {
    onSuccess({ mailed }) {
      if (!mailed) return;
      reset();
      showToast(say.mailed);
    },
    onError(error) {
      if (error.details.fields?.email?.rule === 'duplicate')
        setError('email', { message: say.alreadyMember });
      else showRefusal(error);
    },
  });
  const send = submit(({ email }) => invite.mutate({ shopId, email }));
  return (
    <Stack>
      <FormField
        control={control}
        name="email"
        label={say.email}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={send}
      />
      {invite.data?.mailed === false && <Notice tone="warn" text={say.notMailed} />}
      {!invite.error?.details.fields && <Failure error={invite.error} />}
      <Button label={say.invite} writes busy={invite.isPending} onPress={send} />
    </Stack>
  );
}

interface PersonProps {
  name: string;
  detail: string;
  email: string;
  /** Null for the owner, who cannot be removed. */
  question: Question | null;
}

function Person({ name, detail, email, question }: PersonProps): ReactNode {
  const say = useText(staffText);
  const { shopId } = useWorkplace();
  const textWidth = useTextWidth();
  const remove = useWrite('remove_staff');
  return (
    <>
      <Row wrap gap="s">
        <Stack gap="none" basis={textWidth(190)}>
          <Text variant="strong">{name}</Text>
          <Text variant="detail">{detail}</Text>
        </Stack>
        {question ? (
          <ConfirmButton
            label={say.remove}
            aria-label={`${say.remove} ${name}`}
            look="danger"
            question={question}
            busy={remove.isPending}
            onPress={() => remove.mutate({ shopId, email })}
          />
        ) : (
          <Badge text={say.you} />
        )}
      </Row>
      <Failure error={remove.error} />
    </>
  );
}

function Staff({ members, invitedEmails }: Team): ReactNode {
  const say = useText(staffText);
  const account = useAccount();
  const isFull = members.length + invitedEmails.length >= SHOP_LIMITS.teamSize;
  return (
    <>
      <Text color="muted">{say.lead}</Text>
      {isFull ? <Notice text={say.full(SHOP_LIMITS.teamSize)} /> : <Invite />}
      <Card>
        <Ruled>
          {members.map(({ profileId, displayName, email }) => (
            <Person
              key={email}
              name={displayName}
              detail={email}
              email={email}
              question={profileId === account?.id ? null : say.removeQuestion(displayName)}
            />
          ))}
          {invitedEmails.map((email) => (
            <Person
              key={email}
              name={email}
              detail={say.invited}
              email={email}
              question={say.withdrawQuestion(email)}
            />
          ))}
        </Ruled>
      </Card>
    </>
  );
}

function ShopTeam(): ReactNode {
  const { shopId } = useWorkplace();
  return (
    <Screen title={useText(staffText).title}>
      <Loaded reading={useRead('get_team', { shopId })}>{(team) => <Staff {...team} />}</Loaded>
    </Screen>
  );
}

export const StaffScreen = forOwner(staffText, ShopTeam);
