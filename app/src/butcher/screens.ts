import { onDemand, type Screens } from '../navigation/screens';

export const butcherScreens = {
  Board: onDemand(async () => (await import('./on-demand')).BoardScreen),
  CounterOrder: onDemand(async () => (await import('./on-demand')).CounterOrderScreen),
  Proposal: onDemand(async () => (await import('./on-demand')).ProposalScreen),
  CuttingList: onDemand(async () => (await import('./on-demand')).CuttingListScreen),
  Catalog: onDemand(async () => (await import('./on-demand')).CatalogScreen),
  ProductEditor: onDemand(async () => (await import('./on-demand')).ProductEditorScreen),
  BoxEditor: onDemand(async () => (await import('./on-demand')).BoxEditorScreen),
  PriceListImport: onDemand(async () => (await import('./on-demand')).PriceListImportScreen),
  Slots: onDemand(async () => (await import('./on-demand')).SlotsScreen),
  OpeningHours: onDemand(async () => (await import('./on-demand')).OpeningHoursScreen),
  ShopHome: onDemand(async () => (await import('./on-demand')).ShopHomeScreen),
  ShopProfile: onDemand(async () => (await import('./on-demand')).ShopProfileScreen),
  Poster: onDemand(async () => (await import('./on-demand')).PosterScreen),
  Staff: onDemand(async () => (await import('./on-demand')).StaffScreen),
  BlockedCustomers: onDemand(async () => (await import('./on-demand')).BlockedCustomersScreen),
  Takings: onDemand(async () => (await import('./on-demand')).TakingsScreen),
  Allergens: onDemand(async () => (await import('./on-demand')).AllergensScreen),
  Families: onDemand(async () => (await import('./on-demand')).FamiliesScreen),
  Payments: onDemand(async () => (await import('./on-demand')).PaymentsScreen),
  PaymentsDone: onDemand(async () => (await import('./on-demand')).PaymentsDoneScreen),
} satisfies Partial<Screens>;
