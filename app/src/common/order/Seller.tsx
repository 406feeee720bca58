import type { Seller } from '@butcher/core/contract/shops';
import { storefrontText } from '@butcher/core/locales/customer/storefront';
import { identityOf } from '@butcher/core/rules/seller';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';

/** Keeps a phone number on one line. */
const withWholeNumbers = (text: string): string => text.replace(/(\d) (?=\d)/g, '$1\u00a0');

export function SoldBy({ seller }: { seller: Seller }): ReactNode {
  return (
    <Text variant="detail">
      {useText(storefrontText).soldBy(identityOf(seller).map(withWholeNumbers).join(' · '))}
    </Text>
  );
}

export function CallButton({ phone }: { phone: string | null }): ReactNode {
  const say = useText(storefrontText);
  if (!phone) return null;
  // A tablet cannot call, and then the number on the button is all that it has to offer.
  const dial = (): void =>
    void Linking.openURL(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`).catch(() => undefined);
  return <Button label={say.call(phone)} look="link" glyph={Phone} onPress={dial} />;
}
