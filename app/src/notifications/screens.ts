import type { Screens } from '../navigation/screens';

export const notificationScreens = {} satisfies Partial<Screens>;
