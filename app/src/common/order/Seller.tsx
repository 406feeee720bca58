import type { Seller } from '@butcher/core/contract/shops';
import { storefrontText } from '@butcher/core/locales/customer/storefront';
import { identityOf } from '@butcher/core/rules/seller';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useLanguage, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { dial } from '../../ui/hand-over';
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
  const language = useLanguage();
  if (!phone) return null;
  return <Button label={say.call(phone)} look="link" glyph={Phone} onPress={() => dial(phone, language)} />;
}
