import type { ShopListing } from '@butcher/core/contract/shops';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture, type Drawing } from '../ui/Picture';
import { Text } from '../ui/Text';
import { space, THEMES } from '../ui/theme';

// Paint and canvas keep their colours after dark.
const { accent: oxblood, ink: black, paper: cream, tint: linen } = THEMES.light.customer.colors;

const PAINTS = [
  { sign: oxblood, letters: cream, stripe: oxblood },
  { sign: linen, letters: oxblood, stripe: oxblood },
  { sign: black, letters: cream, stripe: oxblood },
  { sign: linen, letters: black, stripe: black },
] as const;
const STRIPES = [13, 17, 23] as const;
const SPECIALITIES = [
  'steak',
  'roast-chicken',
  'ham-shank',
  'sliced-sausage',
  'meat',
  'sausage',
  'meat-cleaver',
] as const satisfies Drawing[];

/** Always the same choice for one shop. The lists' lengths share no factor, so every combination occurs. */
const choiceOf = <Choice,>({ id }: ShopListing, choices: readonly [Choice, ...Choice[]]): Choice =>
  choices[Number.parseInt(id.slice(-8), 16) % choices.length] ?? choices[0];

const styles = StyleSheet.create({
  sign: { paddingHorizontal: space.l, paddingVertical: space.m },
  awning: { flexDirection: 'row', marginTop: 2 },
  stripe: { flex: 1, height: 20, borderBottomLeftRadius: 14, borderBottomRightRadius: 14 },
});

/** The shop's name on a painted sign, over a striped awning. */
export function Shopfront({ shop }: { shop: ShopListing }): ReactNode {
  const { sign, letters, stripe } = choiceOf(shop, PAINTS);
  return (
    <View>
      <View style={[styles.sign, { backgroundColor: sign }]}>
        <Text variant="heading" centered style={{ color: letters }}>
          {shop.name}
        </Text>
      </View>
      <View style={styles.awning}>
        {Array.from({ length: choiceOf(shop, STRIPES) }, (_, index) => (
          <View key={index} style={[styles.stripe, { backgroundColor: index % 2 ? linen : stripe }]} />
        ))}
      </View>
    </View>
  );
}

export function ShopPicture({ shop, size }: { shop: ShopListing; size: number }): ReactNode {
  return <Picture photoUrl={shop.photoUrl} drawing={choiceOf(shop, SPECIALITIES)} size={size} />;
}
