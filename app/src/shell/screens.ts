import { butcherScreens } from '../butcher/screens';
import { commonScreens } from '../common/screens';
import { customerScreens } from '../customer/screens';
import type { Screens } from '../navigation/screens';

export const screens: Screens = { ...customerScreens, ...commonScreens, ...butcherScreens };
