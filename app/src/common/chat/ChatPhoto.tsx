import { basicText } from '@butcher/core/locales/common/basics';
import { chatText } from '@butcher/core/locales/common/chat';
import { Image } from 'expo-image';
import ImageGlyph from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../../api/connection';
import { useAccount } from '../../api/session';
import { useText } from '../../device/language';
import { SERVER_URL } from '../../device/server-url';
import { getToken } from '../../device/session-token';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Stack } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { radius, space, themedStyles } from '../../ui/theme';

const useStyles = themedStyles(({ colors }) => ({
  tile: { maxWidth: '100%', overflow: 'hidden', borderRadius: radius.control, backgroundColor: colors.line },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  viewer: { backgroundColor: colors.paper },
  close: { alignSelf: 'center', minWidth: 200, marginBottom: space.m },
}));

/** A browser sends its cookie by itself. A phone sends its token, and keeps the photo off its disk. */
function PrivateImage({ path, fit }: { path: string; fit: 'cover' | 'contain' }): ReactNode {
  const say = useText(chatText);
  const accountId = useAccount()?.id ?? '';
  const token = getToken();
  // Nothing is cached, so it waits for the connection. Once drawn, it stays.
  const isOnline = useIsOnline();
  const [wasOnline, setWasOnline] = useState(isOnline);
  if (isOnline && !wasOnline) setWasOnline(true);
  return (
    <View style={useStyles().frame}>
      <Icon glyph={ImageGlyph} color="muted" size={32} />
      {wasOnline && (
        <Image
          source={{
            uri: SERVER_URL + path,
            cacheKey: accountId + path,
            headers: token ? { authorization: `Bearer ${token}` } : undefined,
          }}
          cachePolicy="memory"
          contentFit={fit}
          accessibilityLabel={say.photo}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

function FullSize({ imageUrl, onClose }: { imageUrl: string; onClose: () => void }): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={useText(chatText).photo}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Stack fill style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <PrivateImage path={imageUrl} fit="contain" />
        <Button label={useText(basicText).close} glyph={X} style={styles.close} onPress={onClose} />
      </Stack>
    </Modal>
  );
}

/** A square thumbnail, which opens the whole photo. */
export function ChatPhoto({ imageUrl, size }: { imageUrl: string; size: number }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Tappable
        aria-label={useText(chatText).enlarge}
        style={[useStyles().tile, { width: size, height: size }]}
        onPress={() => setOpen(true)}
      >
        <PrivateImage path={`${imageUrl}/thumbnail`} fit="cover" />
      </Tappable>
      {isOpen && <FullSize imageUrl={imageUrl} onClose={() => setOpen(false)} />}
    </>
  );
}
