import {
  CommonActions,
  StackActions,
  type LinkingOptions,
  type NavigationAction,
} from '@react-navigation/native';
import { Linking } from 'react-native';
import { askToInterrupt } from '../navigation/interruptions';
import { navigator } from '../navigation/navigator';
import { STACK_PATHS, type RootParams } from '../navigation/routes';

type Options = Pick<LinkingOptions<RootParams>, 'getInitialURL' | 'getActionFromState'>;
type ActionFromState = NonNullable<Options['getActionFromState']>;
type LinkedState = Parameters<ActionFromState>[0];

/** A screen opens on top of what is there, which may be a counter that rings. */
function moveTo({ routes }: LinkedState): NavigationAction | null {
  const target = routes.at(-1);
  if (!target) return null;
  if (target.name in STACK_PATHS) {
    const { name, params = {} } = navigator.getCurrentRoute() ?? {};
    const isShown = name === target.name && JSON.stringify(params) === JSON.stringify(target.params ?? {});
    return isShown ? null : StackActions.push(target.name, target.params);
  }
  const screen = target.state?.routes[0]?.name;
  // An address that names no tab only brings the app to the front, as a bank's app does.
  return screen ? CommonActions.navigate(target.name, { screen }, { pop: true }) : null;
}

function actionFor(state: LinkedState): NavigationAction {
  const move = moveTo(state);
  // Given no action at all, React Navigation would start the stack afresh.
  return move && askToInterrupt() ? move : CommonActions.reset(navigator.getRootState());
}

export const incomingLinks: Options = {
  // The default gives up after 150 ms, and a cold start can take longer.
  getInitialURL: () => Linking.getInitialURL(),
  getActionFromState: actionFor as ActionFromState,
};
