import type { Screens } from '../navigation/screens';

export const receiptScreens = {} satisfies Partial<Screens>;
