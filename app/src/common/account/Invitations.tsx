import type { Invitation } from '@butcher/core/contract/staff';
import { invitationText } from '@butcher/core/locales/common/invitations';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '../../api/hooks';
import { rememberAccount } from '../../api/session';
import { useText } from '../../device/language';
import { goHome } from '../../navigation/navigator';
import { chooseWorkplace } from '../../navigation/workplace';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/layout';
import { Failure } from '../../ui/states';
import { Text } from '../../ui/Text';

function InvitationCard({ shopId, shopName, ownerName }: Invitation): ReactNode {
  const say = useText(invitationText);
  const answer = useWrite('answer_invitation', {
    onSuccess(account, { accepts }) {
      if (!accepts) return;
      rememberAccount(account);
      chooseWorkplace(shopId);
      goHome('Counter');
    },
  });
  return (
    <Card>
      <Text variant="strong">{say.invites(ownerName, shopName)}</Text>
      <Text variant="detail">{say.role}</Text>
      <Failure error={answer.error} />
      {[true, false].map((accepts) => (
        <Button
          key={String(accepts)}
          label={accepts ? say.accept : say.decline}
          look={accepts ? 'main' : 'quiet'}
          writes
          busy={answer.isPending && answer.variables.accepts === accepts}
          disabled={answer.isPending}
          onPress={() => answer.mutate({ shopId, accepts })}
        />
      ))}
    </Card>
  );
}

/** The caller's pending invitations. Nothing if there are none. */
export function Invitations(): ReactNode {
  const { data } = useRead('list_invitations', {});
  return data?.invitations.map((invitation) => <InvitationCard key={invitation.shopId} {...invitation} />);
}
