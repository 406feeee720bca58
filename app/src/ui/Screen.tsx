import { basicText } from '@butcher/core/locales/common/basics';
import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Download from 'lucide-react-native/icons/download';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { use, useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../api/connection';
import { useMustUpdate } from '../api/release';
import { useText } from '../device/language';
import { AboveKeyboard } from './AboveKeyboard';
import { IconButton } from './Button';
import { Footer } from './Footer';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { useArrivalFocus } from './navigation-habits';
import { SCREEN_SCROLLING } from './scroll-views';
import { Scroller } from './Scroller';
import { Pending, type Reading } from './states';
import { ScreenTitle, Text } from './Text';
import { space, themedStyles, width } from './theme';

const frame = StyleSheet.create({
  column: { width: '100%', maxWidth: width.column, alignSelf: 'center' },
  wide: { maxWidth: width.wide },
  padded: { flexGrow: 1, padding: space.l, paddingTop: space.s },
});

/** Spread on a list that does a screen's scrolling itself, inside `<Screen scrolls={false}>`. */
export const SCREEN_LIST = {
  ...SCREEN_SCROLLING,
  contentContainerStyle: [frame.column, frame.padded],
  keyboardShouldPersistTaps: 'handled',
} as const;

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.paper },
  header: { minHeight: 64, paddingVertical: space.xs, paddingLeft: space.l, paddingRight: space.s },
  back: { marginLeft: -space.m },
  banner: { justifyContent: 'center', padding: space.s, backgroundColor: colors.ink },
  footer: { backgroundColor: colors.card },
  footerContent: { paddingHorizontal: space.l },
}));

function ConnectionBanner(): ReactNode {
  const styles = useStyles();
  const say = useText(basicText);
  const mustUpdate = useMustUpdate();
  if (useIsOnline() && !mustUpdate) return null;
  return (
    <Row role="status" gap="s" style={styles.banner}>
      <Icon glyph={mustUpdate ? Download : WifiOff} color="paper" size={20} />
      <Text variant="label" color="paper">
        {mustUpdate ? say.mustUpdate : say.offline}
      </Text>
    </Row>
  );
}

interface ScreenProps {
  title: string;
  /** Buttons beside the title. */
  actions?: ReactNode;
  /** Dresses the row that holds the title. */
  sign?: (header: ReactNode) => ReactNode;
  /** Stays within thumb reach and above the keyboard: the main action. */
  footer?: ReactNode;
  /** False when the children scroll by themselves. */
  scrolls?: boolean;
  /** What the top of the screen tells, such as an order's stage. A change of it is brought into view. */
  scrollsToTopOn?: string | number | boolean | null;
  /** Uses a tablet's whole width. */
  wide?: boolean;
  children: ReactNode;
}

/** The frame of every screen: title, way back, offline banner, safe areas, keyboard and scrolling. */
export function Screen({
  title,
  actions,
  sign,
  footer,
  scrolls = true,
  scrollsToTopOn,
  wide,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const say = useText(basicText);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = use(TabBarLayoutContext) !== undefined;
  const column = [frame.column, wide && frame.wide];
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  const titleBox = useRef<ComponentRef<typeof View>>(null);
  useArrivalFocus(titleBox);

  const header = (
    <Row gap="xs" style={[column, styles.header]}>
      {!isTab && (
        <IconButton
          label={say.back}
          glyph={ArrowLeft}
          style={styles.back}
          onPress={() => navigation.goBack()}
        />
      )}
      <Stack ref={titleBox} fill>
        <ScreenTitle variant={isTab ? 'tabTitle' : 'barTitle'} numberOfLines={sign ? 3 : 2}>
          {title}
        </ScreenTitle>
      </Stack>
      {actions}
    </Row>
  );

  return (
    <AboveKeyboard
      role="main"
      // The keyboard covers the home bar, whose inset would otherwise count twice.
      keyboardVerticalOffset={isTab ? 0 : -insets.bottom}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <ConnectionBanner />
      {sign ? sign(header) : header}
      {scrolls ? (
        <Scroller
          isScreen
          toTopOn={scrollsToTopOn}
          contentContainerStyle={[column, frame.padded, { gap: space.l }]}
        >
          {children}
        </Scroller>
      ) : (
        <Stack fill gap="none" style={wide && column}>
          {children}
        </Stack>
      )}
      <View style={[Boolean(footer) && styles.footer, { paddingBottom: isTab ? 0 : insets.bottom }]}>
        <Footer style={[frame.column, styles.footerContent]}>{footer}</Footer>
      </View>
    </AboveKeyboard>
  );
}

/** A screen whose data is not there. */
export function PendingScreen({ title, reading }: { title: string; reading: Reading<unknown> }): ReactNode {
  return (
    <Screen title={title}>
      <Pending reading={reading} />
    </Screen>
  );
}
