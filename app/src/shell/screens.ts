import { accountScreens } from '../account/screens';
import { boardScreens } from '../butcher/board/screens';
import { catalogScreens } from '../butcher/catalog/screens';
import { shopSettingsScreens } from '../butcher/shop/screens';
import { chatScreens } from '../chat/screens';
import { checkoutScreens } from '../checkout/screens';
import type { Screens } from '../navigation/screens';
import { notificationScreens } from '../notifications/screens';
import { orderScreens } from '../orders/screens';
import { receiptScreens } from '../receipts/screens';
import { finderScreens } from '../shops/screens';
import { ShopScreen } from '../storefront/ShopScreen';

export const screens: Screens = {
  // A counter's QR code opens this one, so it alone comes with the first script.
  Shop: ShopScreen,
  ...finderScreens,
  ...checkoutScreens,
  ...orderScreens,
  ...chatScreens,
  ...notificationScreens,
  ...receiptScreens,
  ...accountScreens,
  ...boardScreens,
  ...catalogScreens,
  ...shopSettingsScreens,
};
