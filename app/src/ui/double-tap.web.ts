/** From a lifted finger to the next touch. */
const GAP_MS = 400;
const REACH = 32;

/** Covers the spot for a moment, which also keeps the second tap from a field or from the card page. */
export function guardSpot({ nativeEvent: { detail, clientX, clientY } }: { nativeEvent: MouseEvent }): void {
  // The keyboard's press has no place.
  if (!detail) return;
  const cover = document.createElement('div');
  Object.assign(cover.style, {
    position: 'fixed',
    zIndex: 2 ** 30,
    left: `${clientX - REACH}px`,
    top: `${clientY - REACH}px`,
    padding: `${REACH}px`,
    borderRadius: '50%',
    touchAction: 'manipulation',
  });
  // The focus stays where the first tap put it.
  cover.onmousedown = (event) => event.preventDefault();
  document.body.append(cover);
  // Counted from the end of the first tap's work, which may outlast the gap on a slow device.
  setTimeout(() => setTimeout(() => cover.remove(), GAP_MS));
}

/** A second tap lands on the cover, and so never comes here. */
export const isSecondTap = (): boolean => false;
