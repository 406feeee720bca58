import fraunces from '@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf';

export const SERIF = 'Fraunces, Georgia, serif';

/** Does not hold the page back: headings show in the fallback until the face arrives. */
export function loadTypeface(): Promise<void> {
  // The build declares it in the page. Declared twice, it would blink as the app takes over.
  const isDeclared = Array.from(document.fonts).some(({ family }) => family.includes('Fraunces'));
  if (!isDeclared) document.fonts.add(new FontFace('Fraunces', `url("${fraunces}")`, { display: 'swap' }));
  return Promise.resolve();
}

/** In rem, which follows the browser's text size. react-native-web takes it, though the types do not. */
export function textSize(points: number, mostGrowth?: number): number {
  const size = `${points / 16}rem`;
  return (mostGrowth ? `min(${size}, ${points * mostGrowth}px)` : size) as unknown as number;
}
