// The whole counter is one script: what two scripts share would be sent to every visitor.
export { BoardScreen } from './board/BoardScreen';
export { AllergensScreen } from './catalog/allergens/AllergensScreen';
export { BoxEditorScreen } from './catalog/editors/BoxEditorScreen';
export { ProductEditorScreen } from './catalog/editors/ProductEditorScreen';
export { FamiliesScreen } from './catalog/families/FamiliesScreen';
export { PriceListImportScreen } from './catalog/import/PriceListImportScreen';
export { CatalogScreen } from './catalog/list/CatalogScreen';
export { CuttingListScreen } from './cutting/CuttingListScreen';
export { CounterOrderScreen } from './order/CounterOrderScreen';
export { ProposalScreen } from './proposal/ProposalScreen';
export { PosterScreen } from './shop/PosterScreen';
export { ShopHomeScreen } from './shop/ShopHomeScreen';
export { ShopProfileScreen } from './shop/ShopProfileScreen';
export { StaffScreen } from './shop/StaffScreen';
export { OpeningHoursScreen } from './slots/OpeningHoursScreen';
export { SlotsScreen } from './slots/SlotsScreen';
export { TakingsScreen } from './takings/TakingsScreen';
