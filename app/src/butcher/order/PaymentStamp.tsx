import { paymentStampOf, type StampedOrder } from '@butcher/core/locales/butcher/payment-stamp';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../device/language';
import { Text } from '../../ui/Text';
import { space, TONES, useTheme } from '../../ui/theme';

const styles = StyleSheet.create({
  stamp: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.s,
    borderWidth: 2,
    borderRadius: 6,
  },
  large: { paddingHorizontal: space.m, paddingVertical: space.xs },
});

interface PaymentStampProps {
  order: StampedOrder;
  /** For a row of a list. */
  small?: boolean;
  brief?: boolean;
}

export function PaymentStamp({ order, small = false, brief = false }: PaymentStampProps): ReactNode {
  const { colors } = useTheme();
  const stamp = paymentStampOf(order, useLanguage());
  if (!stamp) return null;
  const { amount, tone } = stamp;
  const word = brief ? (stamp.briefWord ?? stamp.word) : stamp.word;
  const { ink, ground } = TONES[tone];
  // Only what decides a handover stands out.
  const isLoud = tone !== 'neutral';
  const inks = { backgroundColor: colors[ground], borderColor: colors[isLoud ? ink : ground] };
  return (
    <View style={[styles.stamp, !small && styles.large, inks]}>
      <Text variant={isLoud && !small ? 'figure' : 'label'} color={ink}>
        {amount === undefined ? word : `${word} ${amount}`}
      </Text>
    </View>
  );
}
