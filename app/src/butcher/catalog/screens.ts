import type { Screens } from '../../navigation/screens';

export const catalogScreens = {} satisfies Partial<Screens>;
