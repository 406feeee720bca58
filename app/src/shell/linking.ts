import { withoutPunctuation } from '@butcher/core/rules/scanned-link';
import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { SERVER_URL } from '../device/server-url';
import {
  COUNTER_TAB_PATHS,
  CUSTOMER_TAB_PATHS,
  STACK_PATHS,
  type RootParams,
  type ScreenName,
} from '../navigation/routes';
import { incomingLinks } from './incoming-links';

interface Place {
  name: string;
  params?: object;
}

/** The screen that each is opened from, which has the same parameters. */
const OPENERS: Partial<Record<string, keyof typeof STACK_PATHS>> = {
  Request: 'Shop',
  Slot: 'Basket',
  Checkout: 'Slot',
  EditOrder: 'Order',
  Chat: 'Order',
  Proposal: 'CounterOrder',
  ChangeTakenOrder: 'CounterOrder',
  CounterChat: 'CounterOrder',
};

function withOpeners(place: Place): Place[] {
  const name = OPENERS[place.name];
  return name ? [...withOpeners({ name, params: place.params }), place] : [place];
}

const FOR_BOTH_SIDES: readonly string[] = ['Notifications', 'Receipt'] satisfies ScreenName[];

/** A phone runs the app once, so its counter must be there to ring. A browser keeps the counter in another tab. */
const opensOverCounter = ({ name }: Place): boolean => Platform.OS !== 'web' || FOR_BOTH_SIDES.includes(name);

function tabsBehind(path: string, isOverCounter: boolean): Place & { state?: { routes: Place[] } } {
  const address = path.replace(/^\//, '');
  const isCounter = address.startsWith('counter');
  if (isOverCounter && !isCounter) return { name: 'Counter' };
  const tabs = Object.entries(isCounter ? COUNTER_TAB_PATHS : CUSTOMER_TAB_PATHS);
  const [name = 'Shops'] = tabs.reverse().find(([, tabPath]) => address.startsWith(tabPath)) ?? [];
  return { name: isCounter ? 'Counter' : 'Customer', state: { routes: [{ name }] } };
}

/** `home` is where the bare address leads this person. */
export const linkingFor = (home: 'Customer' | 'Counter'): LinkingOptions<RootParams> => ({
  ...incomingLinks,
  prefixes: [SERVER_URL, 'monboucher://'],
  config: {
    screens: {
      Customer: { screens: CUSTOMER_TAB_PATHS },
      Counter: { screens: COUNTER_TAB_PATHS },
      ...STACK_PATHS,
    },
  },
  getStateFromPath(link, config) {
    // The server would know an id in capitals, but its events would never match it.
    const path = withoutPunctuation(link).toLowerCase();
    const target = getStateFromPath(path, config)?.routes[0];
    if (!target) return { routes: [{ name: home }] };
    if (!(target.name in STACK_PATHS)) return { routes: [target] };
    // After a reload or a pasted link, Back leads where it would have led.
    const tabs = tabsBehind(path, home === 'Counter' && opensOverCounter(target));
    return { routes: [tabs, ...withOpeners(target)] };
  },
});
