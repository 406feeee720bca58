import type { Shop } from '@butcher/core/contract/shops';
import { storefrontText } from '@butcher/core/locales/customer/storefront';
import type { Item } from '@butcher/core/rules/items';
import { LIMITS } from '@butcher/core/rules/limits';
import { useCallback, useState, type ReactNode } from 'react';
import { useText } from '../../device/language';
import { ConfirmSheet } from '../../ui/confirm';
import { showToast } from '../../ui/toasts';
import { setLine, useBasket } from '../basket/basket';
import { findLine, type Wish } from '../basket/selection';

export interface Addition extends Partial<Wish> {
  item: Item;
  quantity: number;
}

/** Adds to the basket. `question` is the sheet that asks first, when the basket is another shop's. */
export function useAdding(shop: Shop): { add: (...additions: Addition[]) => void; question: ReactNode } {
  const say = useText(storefrontText);
  const [clash, setClash] = useState<{ otherShop: string; proceed: () => void } | null>(null);

  const add = useCallback(
    (...additions: Addition[]) => {
      const { shop: basketShop, lines } = useBasket.getState();
      const proceed = (): void => additions.forEach(({ item, ...wish }) => setLine(shop, item, wish));
      const newLines = additions.filter(({ item, choices }) => !findLine(lines, item.id, choices));
      if (basketShop && basketShop.id !== shop.id && lines.length > 0)
        setClash({ otherShop: basketShop.name, proceed });
      else if (lines.length + newLines.length > LIMITS.basketLines)
        showToast(say.basketFull(LIMITS.basketLines));
      else proceed();
    },
    [shop, say],
  );

  const question = clash && (
    <ConfirmSheet
      question={say.otherShop(clash.otherShop)}
      onConfirm={clash.proceed}
      onClose={() => setClash(null)}
    />
  );
  return { add, question };
}
