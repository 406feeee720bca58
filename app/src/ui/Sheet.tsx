import { basicText } from '@butcher/core/locales/common/basics';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '../device/language';
import { IconButton } from './Button';
import { Footer } from './Footer';
import { Row, Stack } from './layout';
import { useBackToClose } from './navigation-habits';
import { Scroller } from './Scroller';
import { Heading } from './Text';
import { space, themedStyles, width } from './theme';

const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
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
  footer: { paddingHorizontal: 20 },
}));

/** Spread on a list that does a sheet's scrolling itself. */
export const SHEET_LIST = {
  contentContainerStyle: { gap: space.l, padding: 20, paddingTop: space.xs },
  keyboardShouldPersistTaps: 'handled',
} as const;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** False for a child that fills the sheet and scrolls by itself. */
  scrolls?: boolean;
  /** Stays in sight under a long content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Shown for as long as it is rendered: from the bottom on a phone, in the middle of anything wider. */
export function Sheet({ title, onClose, scrolls = true, footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const floats = useWindowDimensions().width > width.column;
  useBackToClose(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={floats ? 0 : -insets.bottom}
        style={[styles.scrim, floats && styles.centered, { paddingTop: insets.top + space.xl }]}
      >
        <View
          style={[
            styles.sheet,
            floats ? styles.floating : { paddingBottom: insets.bottom },
            !scrolls && styles.tall,
          ]}
        >
          <Row style={styles.header}>
            <Stack fill>
              <Heading>{title}</Heading>
            </Stack>
            <IconButton label={useText(basicText).close} glyph={X} color="ink" onPress={onClose} />
          </Row>
          {scrolls ? <Scroller {...SHEET_LIST}>{children}</Scroller> : children}
          <Footer style={styles.footer}>{footer}</Footer>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
