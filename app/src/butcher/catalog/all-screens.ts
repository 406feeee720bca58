// Loaded as one script, so that what these screens share stays out of the one that every visitor loads.
export { BoxEditorScreen } from './editors/BoxEditorScreen';
export { ProductEditorScreen } from './editors/ProductEditorScreen';
export { PriceListImportScreen } from './import/PriceListImportScreen';
export { CatalogScreen } from './list/CatalogScreen';
