import type { ShopStanding } from '@butcher/core/contract/shop-settings';
import { shopStatusText } from '@butcher/core/locales/butcher/shop-status';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWrite } from '../../api/hooks';
import { useServiceInfo } from '../../api/service-info';
import { useLanguage, useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Button, type ButtonProps } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { openLink } from '../../ui/other-apps';
import { Failure } from '../../ui/states';
import { useStanding } from './use-standing';

type Reason = keyof typeof shopStatusText.fr.reasons;

function reasonForNoOrders(standing: ShopStanding): Reason | null {
  const { status, paused, awaitsPaymentAccount, hasFreeSlot, stepsLeft } = standing;
  if (status === 'pending' && stepsLeft.length > 0) return 'unfinished';
  if (status !== 'approved') return status;
  if (awaitsPaymentAccount) return 'paymentAccount';
  if (paused) return 'paused';
  if (hasFreeSlot) return null;
  return stepsLeft.includes('slots') ? 'noSlots' : 'noFreeSlot';
}

export function ContactOperator({ look = 'link' }: Pick<ButtonProps, 'look'>): ReactNode {
  const say = useText(shopStatusText);
  const language = useLanguage();
  const email = useServiceInfo().data?.operator?.contactEmail;
  return (
    email && <Button label={say.contact} look={look} onPress={() => openLink(`mailto:${email}`, language)} />
  );
}

function Resume(): ReactNode {
  const { shopId } = useWorkplace();
  const pause = useWrite('pause_shop');
  return (
    <>
      <Failure error={pause.error} />
      <Button
        label={useText(shopStatusText).resume}
        look="link"
        writes
        busy={pause.isPending}
        onPress={() => pause.mutate({ shopId, paused: false })}
      />
    </>
  );
}

interface ShopStatusNoticeProps {
  /** The set-up list or the pause switch is just below, so no link leads to them. */
  besideRemedies?: boolean;
}

/** Why no new order can come, with the way on. Nothing while orders can. */
export function ShopStatusNotice({ besideRemedies }: ShopStatusNoticeProps): ReactNode {
  const say = useText(shopStatusText);
  const navigation = useNavigation();
  const { role } = useWorkplace();
  const { data: standing } = useStanding();
  const reason = standing && reasonForNoOrders(standing);
  // The switch says so itself, and would be pushed from under the finger.
  if (!reason || (reason === 'paused' && besideRemedies)) return null;

  const canSetUp = role === 'owner' && reason !== 'suspended' && standing.stepsLeft.length > 0;
  function wayOn(): ReactNode {
    if (reason === 'paused') return <Resume />;
    // A full shop's board needs the room.
    if (reason === 'noFreeSlot') return null;
    if (reason === 'noSlots') {
      const showSlots = (): void => navigation.navigate('Counter', { screen: 'Slots' });
      return role === 'owner' && <Button label={say.seeSlots} look="link" onPress={showSlots} />;
    }
    if (!canSetUp) return <ContactOperator />;
    const showShopTab = (): void => navigation.navigate('Counter', { screen: 'ShopHome' });
    return !besideRemedies && <Button label={say.setUp} look="link" onPress={showShopTab} />;
  }
  return (
    <Notice tone={reason === 'suspended' ? 'bad' : 'warn'} text={say.reasons[reason]}>
      {wayOn()}
    </Notice>
  );
}
