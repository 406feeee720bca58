import {
  CommonActions,
  StackActions,
  type LinkingOptions,
  type NavigationAction,
} from '@react-navigation/native';
import { Linking } from 'react-native';
import { navigator } from '../navigation/navigator';
import { STACK_PATHS, type RootParams } from '../navigation/routes';

type Options = Pick<LinkingOptions<RootParams>, 'getInitialURL' | 'getActionFromState'>;
type ActionFromState = NonNullable<Options['getActionFromState']>;

/** Given no action at all, React Navigation would start the stack afresh. */
const stay = (): NavigationAction => CommonActions.reset(navigator.getRootState());

/** A screen opens on top of what is there, which may be a counter that rings or a payment under way. */
function actionFor({ routes }: Parameters<ActionFromState>[0]): NavigationAction {
  const target = routes.at(-1);
  if (!target) return stay();
  if (target.name in STACK_PATHS) {
    const { name, params = {} } = navigator.getCurrentRoute() ?? {};
    const isShown = name === target.name && JSON.stringify(params) === JSON.stringify(target.params ?? {});
    return isShown ? stay() : StackActions.push(target.name, target.params);
  }
  const screen = target.state?.routes[0]?.name;
  // An address that names no tab only brings the app to the front, as a bank's app does.
  return screen ? CommonActions.navigate(target.name, { screen }, { pop: true }) : stay();
}

export const incomingLinks: Options = {
  // The default gives up after 150 ms, and a cold start can take longer.
  getInitialURL: () => Linking.getInitialURL(),
  getActionFromState: actionFor as ActionFromState,
};
