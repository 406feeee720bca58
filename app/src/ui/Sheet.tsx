import { basicText } from '@butcher/core/locales/common/basics';
import X from 'lucide-react-native/icons/x';
import { use, useReducer, useState, type ReactNode } from 'react';
import { StyleSheet, Modal, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '../device/language';
import { AboveKeyboard } from './AboveKeyboard';
import { Button, IconButton } from './Button';
import { Footer } from './Footer';
import { Row, Stack } from './layout';
import { useAskBeforeReload, useBackToClose } from './navigation-habits';
import { SHEET_SCROLLING } from './scroll-views';
import { Scroller } from './Scroller';
import { SetAside } from './set-aside';
import { MovingView, useSheetMotion } from './sheet-motion';
import { Text, Heading } from './Text';
import { space, themedStyles, width } from './theme';
import { UnsavedFields } from './unsaved-fields';

const useStyles = themedStyles(({ colors }) => ({
  window: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  scrim: { backgroundColor: colors.scrim },
  centered: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    overflow: 'hidden',
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.card,
  },
  floating: { marginBottom: space.xl, borderRadius: 20 },
  tall: { height: 640 },
  header: { padding: space.s, paddingLeft: 20 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.s,
    marginBottom: -space.s,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  content: { flexShrink: 1 },
  filling: { flex: 1 },
  hidden: { display: 'none' },
  footer: { paddingHorizontal: 20 },
}));

/** Spread on a list that does a sheet's scrolling itself. */
export const SHEET_LIST = {
  ...SHEET_SCROLLING,
  contentContainerStyle: { gap: space.l, padding: 20, paddingTop: space.xs },
  keyboardShouldPersistTaps: 'handled',
} as const;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Something in it would be lost, so it asks before it is dismissed. A `FormField` says so by itself. */
  unsaved?: boolean;
  /** False for a child that fills the sheet and scrolls by itself. */
  scrolls?: boolean;
  /** Stays in sight under a long content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Takes the content's place, since iOS cannot close two stacked sheets at once. */
function LeaveQuestion({ onLeave, onStay }: Record<'onLeave' | 'onStay', () => void>): ReactNode {
  const { leaveUnsaved, goBack } = useText(basicText);
  return (
    <Scroller {...SHEET_LIST}>
      <Text>{leaveUnsaved.text}</Text>
      <Stack gap="s">
        <Button label={leaveUnsaved.confirm} onPress={onLeave} />
        <Button label={goBack} look="quiet" onPress={onStay} />
      </Stack>
    </Scroller>
  );
}

/** Shown for as long as it is rendered: from the bottom on a phone, in the middle of anything wider. */
export function Sheet({
  title,
  onClose,
  unsaved = false,
  scrolls = true,
  footer,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const say = useText(basicText);
  const insets = useSafeAreaInsets();
  const floats = useWindowDimensions().width > width.column;
  const motion = useSheetMotion(onClose);
  const [unsavedFields, countUnsaved] = useReducer((count: number, change: number) => count + change, 0);
  const [isAsking, setAsking] = useState(false);
  const isUnsaved = unsaved || unsavedFields > 0;
  const heading = isAsking ? say.leaveUnsaved.title : title;

  function dismiss(): void {
    if (isAsking || isUnsaved) setAsking(!isAsking);
    else motion.leave();
  }
  useBackToClose(onClose, dismiss);
  useAskBeforeReload(isUnsaved);

  if (use(SetAside)) return null;
  return (
    <Modal
      visible={motion.isShown}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={heading}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={dismiss}
    >
      <AboveKeyboard
        keyboardVerticalOffset={floats ? 0 : -insets.bottom}
        style={[styles.window, floats && styles.centered, { paddingTop: insets.top + space.xl }]}
      >
        <MovingView
          // What fills a sheet, such as the card page, holds too much to lose to a stray tap.
          {...(scrolls && motion.outside(dismiss))}
          style={[StyleSheet.absoluteFill, styles.scrim, motion.scrimStyle]}
        />
        <MovingView
          style={[
            styles.sheet,
            floats ? styles.floating : { paddingBottom: insets.bottom },
            !scrolls && styles.tall,
            motion.panelStyle,
          ]}
        >
          <View {...motion.grip?.(dismiss)}>
            {motion.grip && <View style={styles.handle} />}
            <Row style={styles.header}>
              <Stack fill>
                <Heading>{heading}</Heading>
              </Stack>
              <IconButton label={say.close} glyph={X} color="ink" onPress={dismiss} />
            </Row>
          </View>
          {isAsking && <LeaveQuestion onLeave={motion.leave} onStay={dismiss} />}
          <View style={[scrolls ? styles.content : styles.filling, isAsking && styles.hidden]}>
            <UnsavedFields value={countUnsaved}>
              {scrolls ? <Scroller {...SHEET_LIST}>{children}</Scroller> : children}
              <Footer style={styles.footer}>{footer}</Footer>
            </UnsavedFields>
          </View>
        </MovingView>
      </AboveKeyboard>
    </Modal>
  );
}
