import type { Seller } from '@butcher/core/contract/shops';
import { storefrontText } from '@butcher/core/locales/customer/storefront';
import { identityOf } from '@butcher/core/rules/seller';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useLanguage, useText } from '../../device/language';
import { Button, type ButtonProps } from '../../ui/Button';
import { dial } from '../../ui/other-apps';
import { Text } from '../../ui/Text';

export function SoldBy({ seller }: { seller: Seller }): ReactNode {
  return <Text variant="detail">{useText(storefrontText).soldBy(identityOf(seller).join('\n'))}</Text>;
}

export function CallButton({
  phone,
  look = 'link',
}: { phone: string | null } & Pick<ButtonProps, 'look'>): ReactNode {
  const say = useText(storefrontText);
  const language = useLanguage();
  if (!phone) return null;
  return <Button label={say.call(phone)} look={look} glyph={Phone} onPress={() => dial(phone, language)} />;
}
