import { shopHomeText } from '@butcher/core/locales/butcher/shop-home';
import type { Translated } from '@butcher/core/locales/text';
import Lock from 'lucide-react-native/icons/lock';
import type { ComponentType, ReactNode } from 'react';
import { useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Screen } from '../../ui/Screen';
import { Empty } from '../../ui/states';

/** Staff who follow a link to this screen are told whose it is, rather than shown the server's refusal. */
export function forOwner<Props extends object>(
  text: Translated<{ title: string }>,
  Content: ComponentType<Props>,
): ComponentType<Props> {
  return function OwnerOnly(props: Props): ReactNode {
    const { title } = useText(text);
    const { ownerOnly } = useText(shopHomeText);
    if (useWorkplace().role === 'owner') return <Content {...props} />;
    return (
      <Screen title={title}>
        <Empty glyph={Lock} title={ownerOnly} />
      </Screen>
    );
  };
}
