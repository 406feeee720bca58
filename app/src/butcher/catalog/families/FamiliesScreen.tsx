import type { InputOf } from '@butcher/core/contract/operations';
import { familyText } from '@butcher/core/locales/butcher/catalog-families';
import { moveBefore } from '@butcher/core/rules/families';
import { useMutationState } from '@tanstack/react-query';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '../../../api/connection';
import { useWrite } from '../../../api/hooks';
import { useText } from '../../../device/language';
import { useWorkplace } from '../../../navigation/workplace';
import { IconButton } from '../../../ui/Button';
import { Card, Row, Ruled, Stack } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import { Empty, Loaded } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { useTextWidth } from '../../../ui/text-width';
import { showToast } from '../../../ui/toasts';
import { amendCatalog, type Catalog } from '../entries';
import { useCatalog } from '../use-catalog';
import { RenameSheet } from './RenameSheet';

type Move = InputOf<'move_family'>;

const after = (order: string[], { family, before }: Move): string[] => moveBefore(order, family, before);

/** Each tap shows at once and is sent in its turn, so that a family can be walked up the list without a wait. */
function useFamilyOrder(stored: string[]): {
  order: string[];
  move: (family: string, before?: string) => void;
} {
  const say = useText(familyText);
  const { shopId } = useWorkplace();
  const mutationKey = ['move_family', shopId];
  const moving = useWrite('move_family', {
    mutationKey,
    scope: { id: 'move_family' },
    onSuccess: (_, move) => amendCatalog(shopId, ({ families }) => ({ families: after(families, move) })),
    onError: (_, { family }) => showToast(say.checkPlace(family)),
  });
  const underWay = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as Move,
  });
  return {
    order: underWay.reduce(after, stored),
    move: (family, before) => moving.mutate({ shopId, family, before: before ?? null }),
  };
}

function FamilyList({ families, products }: Catalog): ReactNode {
  const say = useText(familyText);
  const isOnline = useIsOnline();
  const textWidth = useTextWidth();
  const { order, move } = useFamilyOrder(families);
  const [renamed, setRenamed] = useState<string>();
  // A colleague has renamed it, or this device has and its reply was lost.
  if (renamed !== undefined && !order.includes(renamed)) setRenamed(undefined);
  return (
    <>
      <Text variant="detail">{say.explanation}</Text>
      <Card gap="xs">
        <Ruled>
          {order.map((family, index) => (
            <Row key={family} role="group" aria-label={family} wrap gap="none">
              <Stack gap="none" basis={textWidth(120)}>
                <Text variant="strong">{family}</Text>
                <Text variant="detail">
                  {say.products(products.filter((each) => each.family === family).length)}
                </Text>
              </Stack>
              <Row gap="none">
                <IconButton
                  label={say.renameNamed(family)}
                  glyph={Pencil}
                  color="muted"
                  onPress={() => setRenamed(family)}
                />
                <IconButton
                  label={say.moveUp(family)}
                  glyph={ArrowUp}
                  repeats
                  disabled={!isOnline || index === 0}
                  onPress={() => move(family, order[index - 1])}
                />
                <IconButton
                  label={say.moveDown(family)}
                  glyph={ArrowDown}
                  repeats
                  disabled={!isOnline || index === order.length - 1}
                  onPress={() => move(family, order[index + 2])}
                />
              </Row>
            </Row>
          ))}
        </Ruled>
      </Card>
      {renamed !== undefined && (
        <RenameSheet
          family={renamed}
          others={order.filter((each) => each !== renamed)}
          onClose={() => setRenamed(undefined)}
        />
      )}
    </>
  );
}

export function FamiliesScreen(): ReactNode {
  const say = useText(familyText);
  const reading = useCatalog(useWorkplace().shopId);
  return (
    <Screen title={say.title}>
      <Loaded reading={reading}>
        {(catalog) =>
          catalog.families.length > 0 ? (
            <FamilyList {...catalog} />
          ) : (
            <Empty glyph={ListOrdered} {...say.empty} />
          )
        }
      </Loaded>
    </Screen>
  );
}
