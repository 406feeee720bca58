import { signInText } from '@butcher/core/locales/common/sign-in';
import type { Drawing } from '@butcher/core/look/drawings';
import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useText } from '../../device/language';
import { audienceOf, type ScreenName } from '../../navigation/routes';
import { Welcome } from '../../ui/Welcome';

const DRAWINGS = {
  checkout: 'basket',
  request: 'cooking-pot',
  orders: 'roast-chicken',
  counter: 'meat-cleaver',
  account: 'steak',
} satisfies Record<string, Drawing>;

type Purpose = keyof typeof DRAWINGS;

const PURPOSES: Partial<Record<ScreenName, Purpose>> = {
  Checkout: 'checkout',
  Request: 'request',
  Orders: 'orders',
  Order: 'orders',
  EditOrder: 'orders',
  Chat: 'orders',
  Receipt: 'orders',
  Invitation: 'counter',
};

/** What the person was on their way to, told by the screen that sign-in stands in for. */
export function usePurpose(): Purpose {
  const name = useRoute().name as ScreenName;
  return PURPOSES[name] ?? (audienceOf(name) === 'staff' ? 'counter' : 'account');
}

export function Reason(): ReactNode {
  const purpose = usePurpose();
  return <Welcome drawing={DRAWINGS[purpose]} {...useText(signInText).reasons[purpose]} />;
}
