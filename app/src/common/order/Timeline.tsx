import type { Side } from '@butcher/core/contract/fields';
import type { Order, OrderEvent } from '@butcher/core/contract/orders';
import { handoverText } from '@butcher/core/locales/common/handover';
import { lateHoldText } from '@butcher/core/locales/common/late-hold';
import {
  describeConsent,
  describeLineChange,
  lineChangeText,
} from '@butcher/core/locales/common/line-changes';
import { orderText } from '@butcher/core/locales/common/order';
import { paymentText } from '@butcher/core/locales/common/payment';
import { capitalize } from '@butcher/core/locales/formats';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage, useFormats, useText } from '../../device/language';
import { Stack } from '../../ui/layout';
import { Heading, Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';

const useStyles = themedStyles(({ colors }) => ({
  event: { paddingLeft: space.xl, paddingBottom: space.m },
  thread: { position: 'absolute', left: 5, top: 12, bottom: -12, width: 2, backgroundColor: colors.line },
  dot: {
    position: 'absolute',
    left: 0,
    top: 5,
    width: 12,
    height: 12,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));

/** What an amendment changed: "Bavette: 500 g → 1 kg". */
function Changes({
  lineChanges = [],
  slotChange,
}: Pick<OrderEvent, 'lineChanges' | 'slotChange'>): ReactNode {
  const language = useLanguage();
  const format = useFormats();
  if (slotChange) {
    const { before, after } = slotChange;
    const moved = after.date === before.date ? format.time(after.time) : format.moment(after);
    return <Text>{`${capitalize(format.moment(before))} → ${moved}`}</Text>;
  }
  return lineChanges.map((change, index) => <Text key={index}>{describeLineChange(change, language)}</Text>);
}

/** Whether the hold had lapsed, and not been renewed, by the end of these events. */
const leaveNoHold = (events: OrderEvent[]): boolean =>
  events.filter(({ type }) => type === 'hold_lapsed' || type === 'hold_renewed').at(-1)?.type ===
  'hold_lapsed';

export function Timeline({
  order: { events, today },
  side: reader,
}: {
  order: Order;
  side: Side;
}): ReactNode {
  const styles = useStyles();
  const say = useText(orderText);
  const format = useFormats();
  const language = useLanguage();
  const money = useText(paymentText);
  // What is then asked for is the price, and no supplement.
  const withoutHold: Partial<Record<OrderEvent['type'], string>> = {
    supplement_needed: money.paymentAsked,
    supplement_refused: money.paymentRefused,
    supplement_paid: money.paymentMade,
    supplement_waived: say.waived,
    supplement_withdrawn: money.weighedAgain,
  };
  function nameOf(type: OrderEvent['type'], earlier: OrderEvent[]): string {
    if (type === 'paid' && earlier.some((event) => event.type === 'card_saved'))
      return lateHoldText[language].held;
    return (leaveNoHold(earlier) ? withoutHold[type] : undefined) ?? say.events[type];
  }
  const namingStaff: Partial<Record<OrderEvent['type'], (name: string) => string>> = {
    code_skipped: handoverText[language].handedOverBy,
    edited: lineChangeText[language].heardBy,
  };
  const authorOf = (side: Side): string =>
    side === 'customer' && reader === side ? say.byYou : say.by[side];
  return (
    <Stack>
      <Heading>{say.timeline}</Heading>
      <View role="list">
        {events.map(({ type, at, side, note, cause, amountCents, consent, ...changes }, index) => (
          <View key={index} role="listitem" style={styles.event}>
            {index < events.length - 1 && <View style={styles.thread} />}
            <View style={styles.dot} />
            <Text variant="label">
              {nameOf(type, events.slice(0, index))}
              {amountCents !== null && `\u00a0·\u00a0${format.euros(amountCents)}`}
            </Text>
            <Text variant="detail">
              {capitalize(format.moment(at, today))}
              {side && `, ${authorOf(side)}`}
            </Text>
            <Changes {...changes} />
            {consent && <Text>{describeConsent(consent, reader, language)}</Text>}
            {cause && <Text>{say.causes[cause]}</Text>}
            {note !== null && <Text>{(namingStaff[type] ?? say.quoted)(note)}</Text>}
          </View>
        ))}
      </View>
    </Stack>
  );
}
