import type { Screens } from '../navigation/screens';

export const chatScreens = {} satisfies Partial<Screens>;
