import type { Order } from '@butcher/core/contract/orders';
import { myOrdersText } from '@butcher/core/locales/customer/my-orders';
import Check from 'lucide-react-native/icons/check';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Scale from 'lucide-react-native/icons/scale';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useText } from '../../device/language';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';

const GLYPHS = {
  request: Check,
  proposal: ChefHat,
  payment: CreditCard,
  order: Check,
  preparation: Scale,
  pickup: ShoppingBag,
};

type Step = keyof typeof GLYPHS;

const UNTIL_PAID: Step[] = ['request', 'proposal', 'payment'];
const ONCE_PAID: Step[] = ['order', 'preparation', 'pickup'];

/** How many steps are done, and whether the next has begun. An order that went no further has none. */
const PROGRESS: Partial<Record<Order['state'], { steps: Step[]; done: number; hasBegun?: true }>> = {
  requested: { steps: UNTIL_PAID, done: 1 },
  proposed: { steps: UNTIL_PAID, done: 1, hasBegun: true },
  awaiting_payment: { steps: UNTIL_PAID, done: 2, hasBegun: true },
  booked: { steps: ONCE_PAID, done: 1 },
  paid: { steps: ONCE_PAID, done: 1 },
  preparing: { steps: ONCE_PAID, done: 1, hasBegun: true },
  ready: { steps: ONCE_PAID, done: 2, hasBegun: true },
  collected: { steps: ONCE_PAID, done: 3 },
};

const useStyles = themedStyles(({ colors }) => ({
  steps: { marginHorizontal: -space.s },
  thread: { flex: 1, height: 3, backgroundColor: colors.line },
  loose: { opacity: 0 },
  bead: { padding: 7, borderRadius: radius.round, borderWidth: 2, borderColor: colors.line },
  begun: { borderColor: colors.accent, backgroundColor: colors.tint },
  done: { backgroundColor: colors.accent },
}));

export function Progress({ state }: Pick<Order, 'state'>): ReactNode {
  const styles = useStyles();
  const say = useText(myOrdersText);
  const progress = PROGRESS[state];
  if (!progress) return null;
  const { steps, done, hasBegun } = progress;
  const reached = hasBegun ? done + 1 : done;
  return (
    <Row aria-hidden gap="none" top style={styles.steps}>
      {steps.map((step, index) => (
        <Stack key={step} gap="xs" fill>
          <Row gap="none">
            <View style={[styles.thread, index < reached && styles.done, index === 0 && styles.loose]} />
            <View style={[styles.bead, index < reached && styles.begun, index < done && styles.done]}>
              {index < done ? (
                <Icon glyph={Check} color="onAccent" />
              ) : (
                <Icon glyph={GLYPHS[step]} color={index < reached ? 'accent' : 'muted'} />
              )}
            </View>
            <View
              style={[
                styles.thread,
                index + 1 < reached && styles.done,
                step === steps.at(-1) && styles.loose,
              ]}
            />
          </Row>
          <Text variant={index === reached - 1 ? 'label' : 'detail'} centered fixedSize>
            {say.steps[step]}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}
