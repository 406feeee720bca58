import { bellText } from '@butcher/core/locales/common/bell';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRead } from '../../api/hooks';
import { useText } from '../../device/language';
import { IconButton } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { radius, themedStyles } from '../../ui/theme';

const useStyles = themedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 22,
    paddingHorizontal: 5,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));

export function NotificationsButton(): ReactNode {
  const styles = useStyles();
  const label = useText(bellText);
  const navigation = useNavigation();
  const unread = useRead('list_unread_notifications', {}, { live: true }).data?.notifications.length ?? 0;
  return (
    <View>
      <IconButton label={label(unread)} glyph={Bell} onPress={() => navigation.navigate('Notifications')} />
      {unread > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="label" color="onAccent" centered fixedSize>
            {unread > 99 ? '99+' : unread}
          </Text>
        </View>
      )}
    </View>
  );
}
