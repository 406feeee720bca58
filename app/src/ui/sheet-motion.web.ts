import type { SheetMotion } from './sheet-motion';

export { View as MovingView } from 'react-native';

/** In a browser a swipe down reloads the page, so a sheet invites none. */
export const useSheetMotion = (onClose: () => void): SheetMotion => ({
  isShown: true,
  leave: onClose,
  outside: (onClick) => ({ onClick }),
});
