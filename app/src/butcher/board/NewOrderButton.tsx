import { boardText } from '@butcher/core/locales/butcher/board';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useText } from '../../device/language';
import { Button, IconButton } from '../../ui/Button';

export function NewOrderButton({ look }: { look: 'main' | 'quiet' | 'icon' }): ReactNode {
  const navigation = useNavigation();
  const props = {
    label: useText(boardText).newOrder,
    glyph: Plus,
    onPress: (): void => navigation.navigate('TakeOrder'),
  };
  return look === 'icon' ? <IconButton {...props} /> : <Button {...props} look={look} />;
}
