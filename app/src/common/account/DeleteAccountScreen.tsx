import { ApiError } from '@butcher/core/contract/errors';
import type { OutputOf } from '@butcher/core/contract/operations';
import { deletionText } from '@butcher/core/locales/common/account-deletion';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { call } from '../../api/call';
import { useWrite } from '../../api/hooks';
import { useOwnOrders } from '../../api/own-orders';
import { forgetSession, useAccount } from '../../api/session';
import { useFormats, useText } from '../../device/language';
import { goHome } from '../../navigation/navigator';
import { ConfirmButton } from '../../ui/confirm';
import { Card } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Fact } from '../../ui/rows';
import { Screen } from '../../ui/Screen';
import { Failure } from '../../ui/states';
import { Heading, Text } from '../../ui/Text';
import { showToast } from '../../ui/toasts';
import { DeletionRefusal } from './DeletionRefusal';

async function deleteAccount(): Promise<OutputOf<'delete_account'>> {
  try {
    return await call('delete_account', {});
  } catch (error) {
    if (!(error as ApiError).temporary) throw error;
    // If only the answer was lost, the session has gone with the account.
    const answer = await call('get_account', {}).catch((refusal: unknown) => refusal);
    if (answer instanceof ApiError && answer.code === 'signed_out') return {};
    throw error;
  }
}

/** Its button comes after the consequences and not in the footer, so that they are read first. */
export function DeleteAccountScreen(): ReactNode {
  const say = useText(deletionText);
  const format = useFormats();
  const account = useAccount();
  const losses = useOwnOrders()
    .filter(({ state, payment }) => state === 'uncollected' && payment.paidCents > 0)
    .map(({ shop, payment }) => say.uncollected(shop.name, format.euros(payment.paidCents)));
  const { mutate, reset, error, isPending } = useWrite('delete_account', {
    mutationFn: deleteAccount,
    async onSuccess() {
      await forgetSession();
      goHome('Customer');
      showToast(say.deleted);
    },
  });
  if (!account) return null;
  const ownedShopId = account.memberships.find(({ role }) => role === 'owner')?.shopId;

  return (
    <Screen title={say.title}>
      <Text>{say.lead(account.email)}</Text>
      {losses.length > 0 && <Notice tone="warn" text={losses.join('\n')} />}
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
      {error?.temporary === false ? (
        <DeletionRefusal refusal={error} ownedShopId={ownedShopId} onClose={reset} />
      ) : (
        <Failure error={error} />
      )}
      <ConfirmButton
        label={say.title}
        question={{ ...say.question, text: [...losses, say.question.text].join('\n') }}
        busy={isPending}
        onPress={() => mutate({})}
      />
    </Screen>
  );
}
