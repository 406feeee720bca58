import type { Shop } from '@butcher/core/contract/shops';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Drawing } from '../../ui/Picture';
import { ThemeContext, THEMES, type Theme } from '../../ui/theme';

// Paint and canvas keep their colours after dark.
const DAYLIGHT = THEMES.light.customer;
const {
  accent: oxblood,
  ink: black,
  paper: cream,
  tint: linen,
  line: canvas,
  muted: walnut,
} = DAYLIGHT.colors;

const painted = (ground: string, letters: string): Theme => ({
  ...DAYLIGHT,
  colors: { ...DAYLIGHT.colors, paper: ground, ink: letters, accent: letters },
});

const PAINTS = [
  { sign: painted(oxblood, cream), stripe: oxblood },
  { sign: painted(linen, oxblood), stripe: oxblood },
  { sign: painted(black, cream), stripe: oxblood },
  { sign: painted(linen, black), stripe: walnut },
] as const;
const STRIPE_WIDTHS = [16, 21, 28] as const;
const SPECIALITIES = [
  'steak',
  'roast-chicken',
  'ham-shank',
  'sliced-sausage',
  'meat',
  'sausage',
  'meat-cleaver',
] as const satisfies Drawing[];

type Identity = Pick<Shop, 'id'>;

/** Always the same choice for one shop. The lists' lengths share no factor, so every combination occurs. */
const choiceOf = <Choice,>({ id }: Identity, choices: readonly [Choice, ...Choice[]]): Choice =>
  choices[Number.parseInt(id.slice(-8), 16) % choices.length] ?? choices[0];

const styles = StyleSheet.create({
  awning: { flexDirection: 'row', justifyContent: 'center', overflow: 'hidden', marginTop: 2 },
  stripe: { height: 18, borderBottomLeftRadius: 14, borderBottomRightRadius: 14 },
});

/** Its children on the shop's painted sign, over a striped awning. */
export function Shopfront({ shop, children }: { shop: Identity; children: ReactNode }): ReactNode {
  const { sign, stripe } = choiceOf(shop, PAINTS);
  const width = choiceOf(shop, STRIPE_WIDTHS);
  const stripes = Math.ceil(useWindowDimensions().width / width);
  return (
    <View>
      <View style={{ backgroundColor: sign.colors.paper }}>
        <ThemeContext value={sign}>{children}</ThemeContext>
      </View>
      <View style={styles.awning}>
        {Array.from({ length: stripes }, (_, index) => (
          <View
            key={index}
            style={[styles.stripe, { width, backgroundColor: index % 2 ? canvas : stripe }]}
          />
        ))}
      </View>
    </View>
  );
}

export const specialityOf = (shop: Identity): Drawing => choiceOf(shop, SPECIALITIES);
