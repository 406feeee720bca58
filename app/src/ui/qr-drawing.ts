import { encode } from 'uqr';

/** The margin that the standard asks for, in modules. */
const QUIET_ZONE = 4;

/** A QR code as one SVG path, for the screen and for paper. It survives a splash on a quarter of it. */
export function drawQrCode(text: string): { viewBox: string; path: string } {
  const { data, size } = encode(text, { ecc: 'Q', border: QUIET_ZONE });
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
  return { viewBox: `0 0 ${size} ${size}`, path: squares.join('') };
}
