import { blockingText } from '@butcher/core/locales/butcher/blocking';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useRead } from '../../api/hooks';
import { useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Card } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';

/** A shop that has blocked nobody is not shown it. */
export function BlockedCustomersLink(): ReactNode {
  const { title } = useText(blockingText);
  const navigation = useNavigation();
  const { shopId } = useWorkplace();
  const { data } = useRead('list_blocked_customers', { shopId }, { live: true });
  if (!data?.blocks.length) return null;
  return (
    <Card gap="xs">
      <LinkRow glyph={Ban} label={title} onPress={() => navigation.navigate('BlockedCustomers')} />
    </Card>
  );
}
