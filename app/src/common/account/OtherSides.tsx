import type { Membership } from '@butcher/core/contract/sign-in';
import { accountText } from '@butcher/core/locales/common/account';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import { use, type ReactNode } from 'react';
import { useText } from '../../device/language';
import { goHome } from '../../navigation/navigator';
import { chooseWorkplace, Workplace } from '../../navigation/workplace';
import { Card, Ruled } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { space } from '../../ui/theme';

/** For somebody who works at a shop: the ways to the customer's side and to each counter but this one. */
export function OtherSides({ memberships }: { memberships: Membership[] }): ReactNode {
  const say = useText(accountText);
  const workplace = use(Workplace);
  if (memberships.length === 0) return null;
  return (
    <Card gap="s" style={{ paddingVertical: space.s }}>
      <Ruled>
        {workplace && (
          <LinkRow
            glyph={UserRound}
            label={say.toCustomerSide}
            detail={say.counterFallsSilent}
            onPress={() => goHome('Customer')}
          />
        )}
        {memberships
          .filter(({ shopId }) => shopId !== workplace?.shopId)
          .map(({ shopId, name }) => (
            <LinkRow
              key={shopId}
              glyph={Store}
              label={say.toCounter}
              detail={name || undefined}
              onPress={() => {
                chooseWorkplace(shopId);
                goHome('Counter');
              }}
            />
          ))}
      </Ruled>
    </Card>
  );
}
