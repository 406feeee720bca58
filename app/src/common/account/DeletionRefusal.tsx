import type { ApiError } from '@butcher/core/contract/errors';
import { deletionText } from '@butcher/core/locales/common/account-deletion';
import { basicText } from '@butcher/core/locales/common/basics';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useText } from '../../device/language';
import { goHome } from '../../navigation/navigator';
import { chooseWorkplace } from '../../navigation/workplace';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Failure } from '../../ui/states';

interface DeletionRefusalProps {
  refusal: ApiError;
  ownedShopId: string | undefined;
  onClose: () => void;
}

/** Gives the reason, and leads to any order in the way: the person's own, or else those of their shop. */
export function DeletionRefusal({ refusal, ownedShopId, onClose }: DeletionRefusalProps): ReactNode {
  const say = useText(deletionText);
  const basics = useText(basicText);
  const navigation = useNavigation();
  const { orderId } = refusal.details;

  function showOpenOrders(): void {
    onClose();
    if (orderId) return navigation.navigate('Order', { orderId });
    if (ownedShopId) chooseWorkplace(ownedShopId);
    goHome('Counter');
  }

  return (
    <Sheet title={say.refused} onClose={onClose}>
      <Failure error={refusal} />
      {refusal.code === 'account_has_open_orders' && (
        <Button label={orderId ? basics.seeOrder : say.seeShopOrders} onPress={showOpenOrders} />
      )}
    </Sheet>
  );
}
