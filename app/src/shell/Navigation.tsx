import { APP_NAME } from '@butcher/core/locales/text';
import { DefaultTheme, NavigationContainer, type NavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, type ReactNode } from 'react';
import { reloadIfReplaced } from '../api/release';
import { useAccount } from '../api/session';
import { useLanguage } from '../device/language';
import { declareLanguage } from '../device/page-language';
import { homeOf, navigator } from '../navigation/navigator';
import { STACK_PATHS } from '../navigation/routes';
import { onDemand } from '../navigation/screens';
import { useTheme } from '../ui/theme';
import { GuardedScreen } from './GuardedScreen';
import { KeptRunning } from './KeptRunning';
import { linkingFor } from './linking';
import { hideSplash } from './splash';
import { CounterTabs, CustomerTabs } from './Tabs';

const { Navigator, Screen } = createNativeStackNavigator();
const WhileSignedIn = onDemand(async () => (await import('./WhileSignedIn')).WhileSignedIn);

const documentTitle = {
  formatter: (options?: { title?: string }): string =>
    options?.title ? `${options.title} · ${APP_NAME}` : APP_NAME,
};

let shownKey: string | undefined;

/** On coming to a tab, nothing is half typed. The browser's address follows a moment later. */
function reloadBetweenScreens(state: NavigationState | undefined): void {
  const { key } = navigator.getCurrentRoute() ?? {};
  if (state?.routes.length === 1 && !state.history && key !== shownKey) setTimeout(reloadIfReplaced, 200);
  shownKey = key;
}

export function Navigation(): ReactNode {
  const account = useAccount();
  const language = useLanguage();
  const { colors } = useTheme();
  const home = homeOf(account);
  const linking = useMemo(() => linkingFor(home), [home]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.paper } }),
    [colors],
  );
  useEffect(() => declareLanguage(language), [language]);

  return (
    <NavigationContainer
      ref={navigator}
      linking={linking}
      theme={theme}
      documentTitle={documentTitle}
      onReady={hideSplash}
      onStateChange={reloadBetweenScreens}
    >
      <Navigator initialRouteName={home} screenOptions={{ headerShown: false }}>
        <Screen name="Customer" component={CustomerTabs} />
        <Screen name="Counter" component={CounterTabs} />
        {Object.keys(STACK_PATHS).map((name) => (
          <Screen key={name} name={name} component={GuardedScreen} />
        ))}
      </Navigator>
      <KeptRunning name="WhileSignedIn">{account && <WhileSignedIn key={account.id} />}</KeptRunning>
    </NavigationContainer>
  );
}
