import { basicText } from '@butcher/core/locales/common/basics';
import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Beef from 'lucide-react-native/icons/beef';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useText } from '../device/language';
import { COUNTER_TAB_PATHS, CUSTOMER_TAB_PATHS } from '../navigation/routes';
import { onDemand } from '../navigation/screens';
import { useChosenMembership } from '../navigation/workplace';
import { Icon, type Glyph } from '../ui/Icon';
import { useIsNarrow } from '../ui/layout';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { radius, space, themedStyles, width } from '../ui/theme';
import { GuardedScreen } from './GuardedScreen';
import { KeptRunning } from './KeptRunning';

type TabName = keyof typeof CUSTOMER_TAB_PATHS | keyof typeof COUNTER_TAB_PATHS;

const GLYPHS: Record<TabName, Glyph> = {
  Shops: Store,
  Orders: ClipboardList,
  Account: UserRound,
  Board: ClipboardList,
  Catalog: Beef,
  Slots: CalendarClock,
  ShopHome: Store,
};

const useStyles = themedStyles(({ colors }) => ({
  bar: { alignItems: 'center', borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: width.column },
  tab: { flexGrow: 1, alignItems: 'center', paddingVertical: 6 },
  pill: { paddingHorizontal: 18, paddingVertical: space.xs, borderRadius: radius.round },
  current: { backgroundColor: colors.tint },
  crowdedLabel: { fontSize: 14 },
}));

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { tabs } = useText(basicText);
  const isCrowded = useIsNarrow() && state.routes.length > 3;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const isCurrent = index === state.index;
          const color = isCurrent ? 'accent' : 'muted';
          return (
            <Tappable
              key={key}
              role="tab"
              aria-selected={isCurrent}
              style={styles.tab}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
                navigation.navigate(name);
              }}
            >
              <View style={[styles.pill, isCurrent && styles.current]}>
                <Icon glyph={GLYPHS[name as TabName]} color={color} size={24} />
              </View>
              <Text
                variant={isCurrent ? 'label' : 'detail'}
                color={color}
                fixedSize
                style={isCrowded && styles.crowdedLabel}
              >
                {tabs[name as TabName]}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const { Navigator, Screen } = createBottomTabNavigator();

const Ringer = onDemand(async () => (await import('../butcher/board/Ringer')).Ringer);

function Tabs({ paths }: { paths: object }): ReactNode {
  return (
    <Navigator
      // A browser's Back retraces each step. Android's goes to the first tab, and then leaves.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {Object.keys(paths).map((name) => (
        <Screen key={name} name={name} component={GuardedScreen} />
      ))}
    </Navigator>
  );
}

export const CustomerTabs = (): ReactNode => <Tabs paths={CUSTOMER_TAB_PATHS} />;

export function CounterTabs(): ReactNode {
  const membership = useChosenMembership();
  return (
    <>
      <Tabs paths={COUNTER_TAB_PATHS} />
      <KeptRunning name="Ringer">
        {membership && <Ringer key={membership.shopId} shopId={membership.shopId} />}
      </KeptRunning>
    </>
  );
}
