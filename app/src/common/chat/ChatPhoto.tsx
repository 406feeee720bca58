import { basicText } from '@butcher/core/locales/common/basics';
import { chatText } from '@butcher/core/locales/common/chat';
import { Image } from 'expo-image';
import ImageGlyph from 'lucide-react-native/icons/image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { use, useState, type ReactNode } from 'react';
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
import { useBackToClose } from '../../ui/navigation-habits';
import { SetAside } from '../../ui/set-aside';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { Zoomable } from '../../ui/Zoomable';

const useStyles = themedStyles(({ colors }) => ({
  tile: { maxWidth: '100%', overflow: 'hidden', borderRadius: radius.control, backgroundColor: colors.line },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  viewer: { backgroundColor: colors.paper },
  close: { alignSelf: 'center', minWidth: 200, marginBottom: space.m },
}));

function NotLoaded({ isSmall, onRetry }: { isSmall?: boolean; onRetry: () => void }): ReactNode {
  const { reloadPhoto } = useText(chatText);
  return (
    <Tappable aria-label={reloadPhoto} style={useStyles().frame} onPress={onRetry}>
      <Icon glyph={RotateCw} size={32} />
      {!isSmall && (
        <Text variant="label" color="accent" centered>
          {reloadPhoto}
        </Text>
      )}
    </Tappable>
  );
}

interface PrivateImageProps {
  path: string;
  fit: 'cover' | 'contain';
  onError: () => void;
}

/** A browser sends its cookie by itself. A phone sends its token, and keeps the photo off its disk. */
function PrivateImage({ path, fit, onError }: PrivateImageProps): ReactNode {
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
          onError={onError}
        />
      )}
    </View>
  );
}

function FullSize({ imageUrl, onClose }: { imageUrl: string; onClose: () => void }): ReactNode {
  const styles = useStyles();
  const { photo } = useText(chatText);
  const { close } = useText(basicText);
  const { top, bottom } = useSafeAreaInsets();
  const [hasFailed, setFailed] = useState(false);
  useBackToClose(onClose);
  if (use(SetAside)) return null;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={photo}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Stack fill style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        {hasFailed ? (
          <NotLoaded onRetry={() => setFailed(false)} />
        ) : (
          <Zoomable>
            <PrivateImage path={imageUrl} fit="contain" onError={() => setFailed(true)} />
          </Zoomable>
        )}
        <Button label={close} glyph={X} style={styles.close} onPress={onClose} />
      </Stack>
    </Modal>
  );
}

/** A square thumbnail, which opens the whole photo. */
export function ChatPhoto({ imageUrl, size }: { imageUrl: string; size: number }): ReactNode {
  const say = useText(chatText);
  const [isOpen, setOpen] = useState(false);
  const [hasFailed, setFailed] = useState(false);
  const tile = [useStyles().tile, { width: size, height: size }];
  return (
    <>
      {hasFailed ? (
        <View style={tile}>
          <NotLoaded isSmall={size < 120} onRetry={() => setFailed(false)} />
        </View>
      ) : (
        <Tappable aria-label={say.enlarge} style={tile} onPress={() => setOpen(true)}>
          <PrivateImage path={`${imageUrl}/thumbnail`} fit="cover" onError={() => setFailed(true)} />
        </Tappable>
      )}
      {isOpen && <FullSize imageUrl={imageUrl} onClose={() => setOpen(false)} />}
    </>
  );
}
