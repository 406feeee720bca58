import { onDemand, type Screens } from '../../navigation/screens';

export const catalogScreens = {
  Catalog: onDemand(async () => (await import('./all-screens')).CatalogScreen),
  ProductEditor: onDemand(async () => (await import('./all-screens')).ProductEditorScreen),
  BoxEditor: onDemand(async () => (await import('./all-screens')).BoxEditorScreen),
  PriceListImport: onDemand(async () => (await import('./all-screens')).PriceListImportScreen),
} satisfies Partial<Screens>;
