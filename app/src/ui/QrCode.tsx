import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { drawQrCode } from './qr-drawing';
import { radius } from './theme';

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: '100%' },
  // Black on white in the dark theme too: not every camera reads an inverted code.
  code: { width: '100%', aspectRatio: 1, borderRadius: radius.control, backgroundColor: 'white' },
});

export function QrCode({
  text,
  label,
  maxWidth,
}: {
  text: string;
  label: string;
  maxWidth: number;
}): ReactNode {
  const { viewBox, path } = drawQrCode(text);
  return (
    // Phones work out a ratio's height before they apply the same box's `maxWidth`.
    <View style={[styles.frame, { maxWidth }]}>
      <View accessible role="img" aria-label={label} style={styles.code}>
        <Svg width="100%" height="100%" viewBox={viewBox}>
          <Path d={path} fill="black" />
        </Svg>
      </View>
    </View>
  );
}
