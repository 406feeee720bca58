import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { SERVER_URL } from '../device/server-url';
import { COUNTER_TAB_PATHS, CUSTOMER_TAB_PATHS, STACK_PATHS, type RootParams } from '../navigation/routes';

/** `home` is where the bare address leads this person. */
export const linkingFor = (home: 'Customer' | 'Counter'): LinkingOptions<RootParams> => ({
  prefixes: [SERVER_URL, 'monboucher://'],
  config: {
    screens: {
      Customer: { screens: CUSTOMER_TAB_PATHS },
      Counter: { screens: COUNTER_TAB_PATHS },
      ...STACK_PATHS,
    },
  },
  getStateFromPath(path, config) {
    const target = getStateFromPath(path, config)?.routes[0];
    if (!target) return { routes: [{ name: home }] };
    // A screen opened by its address gets its tabs behind it, so that Back always leads somewhere.
    const tabs = { name: /^\/?counter/.test(path) ? 'Counter' : 'Customer' };
    return { routes: target.name in STACK_PATHS ? [tabs, target] : [target] };
  },
});
