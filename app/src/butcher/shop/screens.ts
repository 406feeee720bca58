import type { Screens } from '../../navigation/screens';

export const shopSettingsScreens = {} satisfies Partial<Screens>;
