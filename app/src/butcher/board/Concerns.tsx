import type { Board } from '@butcher/core/contract/board';
import type { OrderSummary } from '@butcher/core/contract/orders';
import { boardText } from '@butcher/core/locales/butcher/board';
import { ordersOfConcern, type Concern } from '@butcher/core/rules/board';
import { LIMITS } from '@butcher/core/rules/limits';
import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWrite } from '../../api/hooks';
import { useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Button } from '../../ui/Button';
import { useIsTablet, Row, Stack } from '../../ui/layout';
import { Failure } from '../../ui/states';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { radius, space, TONES, useTheme } from '../../ui/theme';

const styles = StyleSheet.create({
  bar: { paddingBottom: space.xs },
  part: { flexGrow: 1, flexShrink: 1, alignItems: 'stretch' },
  flag: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: space.s,
    borderWidth: 2,
    borderRadius: radius.control,
  },
  seeNew: { flexGrow: 1, flexShrink: 1 },
});

const FLAGS = [
  ['late', 'bad'],
  ['uncollected', 'warn'],
  ['unread', 'warn'],
  ['card', 'bad'],
] as const;

function Unseen({ orders, onShow }: { orders: OrderSummary[]; onShow: () => void }): ReactNode {
  const say = useText(boardText);
  const navigation = useNavigation();
  const { shopId } = useWorkplace();
  const isTablet = useIsTablet();
  const markSeen = useWrite('mark_all_seen');
  const only = orders.length === 1 ? orders[0] : undefined;
  const seen = orders.slice(0, LIMITS.ordersSeenAtOnce).map(({ id, version }) => ({ orderId: id, version }));
  return (
    <Stack gap="xs" style={styles.part}>
      <Failure error={markSeen.error} />
      <Row gap="xs" style={styles.part}>
        <Button
          label={say.seeNew(orders.length)}
          glyph={isTablet ? BellRing : undefined}
          style={styles.seeNew}
          onPress={only ? () => navigation.navigate('CounterOrder', { orderId: only.id }) : onShow}
        />
        <Button
          label={say.allSeen}
          look="outline"
          writes
          busy={markSeen.isPending}
          onPress={() => markSeen.mutate({ shopId, orders: seen })}
        />
      </Row>
    </Stack>
  );
}

interface ConcernsProps {
  board: Board;
  shown: Concern | undefined;
  onShow: (concern: Concern | undefined) => void;
}

/** Counts what needs somebody, on any day. It stays under the orders, so that none moves when it appears. */
export function Concerns({ board, shown, onShow }: ConcernsProps): ReactNode {
  const say = useText(boardText);
  const { colors } = useTheme();
  const unseen = ordersOfConcern('unseen', board);
  const flags = FLAGS.map(([concern, tone]) => ({
    concern,
    count: ordersOfConcern(concern, board).length,
    ...TONES[tone],
  })).filter(({ count }) => count > 0);
  if (flags.length === 0 && unseen.length === 0) return null;
  return (
    <Row wrap gap="xs" style={styles.bar}>
      {flags.length > 0 && (
        <Row gap="xs" style={styles.part}>
          {flags.map(({ concern, count, ink, ground }) => (
            <Tappable
              key={concern}
              aria-expanded={concern === shown}
              style={[
                styles.flag,
                { backgroundColor: colors[ground], borderColor: colors[concern === shown ? ink : ground] },
              ]}
              onPress={() => onShow(concern === shown ? undefined : concern)}
            >
              <Text variant="label" color={ink} centered>
                {say.flags[concern](count)}
              </Text>
            </Tappable>
          ))}
        </Row>
      )}
      {unseen.length > 0 && <Unseen orders={unseen} onShow={() => onShow('unseen')} />}
    </Row>
  );
}
