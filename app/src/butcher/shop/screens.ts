import { onDemand, type Screens } from '../../navigation/screens';

export const shopSettingsScreens = {
  ShopHome: onDemand(async () => (await import('../on-demand')).ShopHomeScreen),
  ShopProfile: onDemand(async () => (await import('../on-demand')).ShopProfileScreen),
  OpeningHours: onDemand(async () => (await import('../on-demand')).OpeningHoursScreen),
  Slots: onDemand(async () => (await import('../on-demand')).SlotsScreen),
  Poster: onDemand(async () => (await import('../on-demand')).PosterScreen),
  Staff: onDemand(async () => (await import('../on-demand')).StaffScreen),
  Takings: onDemand(async () => (await import('../on-demand')).TakingsScreen),
  Invitation: onDemand(async () => (await import('../on-demand')).InvitationScreen),
} satisfies Partial<Screens>;
