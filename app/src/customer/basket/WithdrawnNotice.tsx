import { storefrontText } from '@butcher/core/locales/customer/storefront';
import type { ReactNode } from 'react';
import { useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useBasket } from './basket';

export function WithdrawnNotice(): ReactNode {
  const say = useText(storefrontText);
  const withdrawn = useBasket((basket) => basket.withdrawn);
  return (
    withdrawn.length > 0 && (
      <Notice tone="warn" text={say.withdrawn(withdrawn.join(', '))}>
        <Button label={say.understood} look="quiet" onPress={() => useBasket.setState({ withdrawn: [] })} />
      </Notice>
    )
  );
}
