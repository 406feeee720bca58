import type { Shop } from '@butcher/core/contract/shops';
import { paintOf } from '@butcher/core/look/shopfront';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemeContext, THEMES, type Theme } from '../../ui/theme';

const DAYLIGHT = THEMES.light.customer;

/** Styles are built once for each theme, so signs that are painted alike share one. */
const signs: Record<string, Theme> = {};
const painted = (ground: string, letters: string): Theme =>
  (signs[ground + letters] ??= {
    ...DAYLIGHT,
    colors: { ...DAYLIGHT.colors, paper: ground, ink: letters, accent: letters },
  });

const styles = StyleSheet.create({
  awning: { flexDirection: 'row', justifyContent: 'center', overflow: 'hidden', marginTop: 2 },
  stripe: { height: 18, borderBottomLeftRadius: 14, borderBottomRightRadius: 14 },
});

/** Its children on the shop's painted sign, over a striped awning. */
export function Shopfront({ shop, children }: { shop: Pick<Shop, 'id'>; children: ReactNode }): ReactNode {
  const { ground, letters, stripe, canvas, stripeWidth: width } = paintOf(shop);
  // A coloured stripe in the middle, and whole pairs on each side of it.
  const stripes = 4 * Math.ceil(useWindowDimensions().width / width / 4) + 1;
  return (
    <View>
      <View style={{ backgroundColor: ground }}>
        <ThemeContext value={painted(ground, letters)}>{children}</ThemeContext>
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
