import type { ApiError } from '@butcher/core/contract/errors';
import { deletionText } from '@butcher/core/locales/account-deletion';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useWrite } from '../api/hooks';
import { forgetSession, useAccount } from '../api/session';
import { useText } from '../device/language';
import { goHome } from '../navigation/navigator';
import { chooseWorkplace } from '../navigation/workplace';
import { Button } from '../ui/Button';
import { ConfirmButton } from '../ui/confirm';
import { Card } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Fact } from '../ui/rows';
import { Screen } from '../ui/Screen';
import { Failure } from '../ui/states';
import { Heading, Text } from '../ui/Text';
import { showToast } from '../ui/toasts';

/** Leads to the order that stands in the way: the person's own, or else one at their shop. */
function WayToOpenOrder({ refusal, ownedShopId }: { refusal: ApiError; ownedShopId?: string }): ReactNode {
  const say = useText(deletionText);
  const navigation = useNavigation();
  const { orderId } = refusal.details;
  if (orderId) {
    return (
      <Button label={say.seeOrder} look="outline" onPress={() => navigation.navigate('Order', { orderId })} />
    );
  }
  if (!ownedShopId) return null;
  return (
    <Button
      label={say.seeShopOrders}
      look="outline"
      onPress={() => {
        chooseWorkplace(ownedShopId);
        goHome('Counter');
      }}
    />
  );
}

export function DeleteAccountScreen(): ReactNode {
  const say = useText(deletionText);
  const account = useAccount();
  const deletion = useWrite('delete_account', {
    async onSuccess() {
      await forgetSession();
      goHome('Customer');
      showToast(say.deleted);
    },
  });
  if (!account) return null;
  const ownedShopId = account.memberships.find(({ role }) => role === 'owner')?.shopId;

  return (
    <Screen
      title={say.title}
      footer={
        <>
          <Failure error={deletion.error} />
          {deletion.error?.code === 'account_has_open_orders' && (
            <WayToOpenOrder refusal={deletion.error} ownedShopId={ownedShopId} />
          )}
          <ConfirmButton
            label={say.title}
            question={say.question}
            busy={deletion.isPending}
            onPress={() => deletion.mutate({})}
          />
        </>
      }
    >
      <Text>{say.lead(account.email)}</Text>
      {ownedShopId !== undefined && <Notice tone="warn" text={say.shopSuspended} />}
      <Card gap="s">
        <Heading>{say.goesTitle}</Heading>
        {say.goes.map((text) => (
          <Fact key={text} glyph={X} text={text} />
        ))}
      </Card>
      <Card gap="s">
        <Heading>{say.staysTitle}</Heading>
        <Text variant="detail">{say.stays}</Text>
      </Card>
    </Screen>
  );
}
