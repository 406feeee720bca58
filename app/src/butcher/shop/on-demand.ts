// One script for all of these: what two scripts share would be sent to every visitor.
export { OpeningHoursScreen } from '../slots/OpeningHoursScreen';
export { SlotsScreen } from '../slots/SlotsScreen';
export { InvitationScreen } from './InvitationScreen';
export { PosterScreen } from './PosterScreen';
export { ShopHomeScreen } from './ShopHomeScreen';
export { ShopProfileScreen } from './ShopProfileScreen';
export { StaffScreen } from './StaffScreen';
