import type { PaymentAccount } from '@butcher/core/contract/payments';
import { paymentsText } from '@butcher/core/locales/butcher/payments';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '../../api/hooks';
import { refresh } from '../../api/refresh';
import { useLanguage, useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/layout';
import { openLink } from '../../ui/other-apps';
import { Fact } from '../../ui/rows';
import { Screen } from '../../ui/Screen';
import { Empty, Failure, Loaded, shownData } from '../../ui/states';
import { Heading } from '../../ui/Text';
import { showToast } from '../../ui/toasts';
import { forOwner } from '../shop/for-owner';
import { ContactOperator } from '../shop/ShopStatusNotice';
import { COMES_FROM, openOnboarding } from './onboarding';

const needsOwner = ({ status, missing }: PaymentAccount): boolean =>
  status === 'none' || status === 'incomplete' || (status === 'active' && missing.length > 0);

function OnboardingButton({ isFirst }: { isFirst: boolean }): ReactNode {
  const say = useText(paymentsText);
  const { shopId } = useWorkplace();
  const link = useWrite('set_up_payments', {
    onSuccess: ({ url }) =>
      void openOnboarding(url).then(
        () => refresh(),
        () => showToast(say.notOpened),
      ),
  });
  return (
    <>
      <Failure error={link.error} />
      <Button
        label={isFirst ? say.begin : say.resume}
        writes
        busy={link.isPending}
        onPress={() => link.mutate({ shopId, from: COMES_FROM })}
      />
    </>
  );
}

function Standing({ account, children }: { account: PaymentAccount; children: ReactNode }): ReactNode {
  const say = useText(paymentsText);
  const language = useLanguage();
  const { status, missing, dashboardUrl } = account;
  return (
    <Empty glyph={status === 'active' ? CircleCheck : Landmark} {...say.statuses[status]}>
      {needsOwner(account) && missing.length > 0 && (
        <Card gap="s">
          <Heading>{say.missingTitle}</Heading>
          {missing.map((each) => (
            <Fact key={each} glyph={CircleDashed} text={say.missing[each]} strong />
          ))}
        </Card>
      )}
      {children}
      {status === 'closed' && <ContactOperator look="main" />}
      {status === 'active' && dashboardUrl !== null && (
        <Button label={say.dashboard} look="outline" onPress={() => openLink(dashboardUrl, language)} />
      )}
    </Empty>
  );
}

function ShopPayments(): ReactNode {
  const say = useText(paymentsText);
  const reading = useRead('get_payment_account', { shopId: useWorkplace().shopId });
  const account = shownData(reading);
  return (
    <Screen
      title={say.title}
      footer={account && needsOwner(account) && <OnboardingButton isFirst={account.status === 'none'} />}
    >
      <Loaded reading={reading}>
        {(shown) => (
          <Standing account={shown}>
            {shown.status === 'in_review' && (
              <Button
                label={say.checkAgain}
                look="outline"
                busy={reading.isFetching}
                onPress={() => void reading.refetch()}
              />
            )}
          </Standing>
        )}
      </Loaded>
    </Screen>
  );
}

export const PaymentsScreen = forOwner(paymentsText, ShopPayments);

/** Where the provider leaves somebody who came from the installed app, in a browser that has no session. */
export function PaymentsDoneScreen(): ReactNode {
  const say = useText(paymentsText);
  return (
    <Screen title={say.title}>
      <Empty glyph={Landmark} {...say.done} />
    </Screen>
  );
}
