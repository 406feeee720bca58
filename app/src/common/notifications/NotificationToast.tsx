import type { Notification } from '@butcher/core/contract/notifications';
import { describeNotification } from '@butcher/core/locales/common/notifications';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../device/announce';
import { useLanguage } from '../../device/language';
import { STACK_PATHS } from '../../navigation/routes';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { openTopic, type Place } from './topics';

const SHOWN_MS = 8000;
const BUTTON_ROOM = 64;

const useStyles = themedStyles(({ colors }) => ({
  strip: { position: 'absolute', pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: 420,
    paddingVertical: 6,
    paddingLeft: space.m,
    paddingRight: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.ink,
  },
}));

interface NotificationToastProps {
  notification: Notification;
  place: Place;
  onDone: () => void;
}

/** Unlike the app's other toasts it comes unasked, so it lies over the screen's title and spares the buttons. */
export function NotificationToast({ notification, place, onDone }: NotificationToastProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { title, body } = describeNotification(notification, useLanguage());
  const edges = {
    top: insets.top + space.xs,
    left: insets.left + (place.name && place.name in STACK_PATHS ? BUTTON_ROOM : space.s),
    right: insets.right + BUTTON_ROOM * (place.name === 'Board' ? 2 : 1),
  };

  useAnnouncement(`${title}, ${body}`);
  // It stays for the focus, or a pointer that comes to it. One that was resting there wants what is underneath.
  const [isHeld, setHeld] = useState(false);
  useEffect(() => {
    if (isHeld) return;
    const timer = setTimeout(onDone, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [isHeld, onDone]);

  return (
    <View role="alert" style={[styles.strip, edges]}>
      <Tappable
        role="link"
        style={styles.toast}
        onPress={() => openTopic(notification)}
        onPointerMove={() => setHeld(true)}
        onHoverOut={() => setHeld(false)}
        onFocus={() => setHeld(true)}
        onBlur={() => setHeld(false)}
      >
        <Row gap="none">
          <Stack gap="none" fill>
            <Text variant="label" color="paper" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="detail" color="paper" numberOfLines={1}>
              {body}
            </Text>
          </Stack>
          <Icon glyph={ChevronRight} color="paper" />
        </Row>
      </Tappable>
    </View>
  );
}
