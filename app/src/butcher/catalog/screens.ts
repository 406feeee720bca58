import { onDemand, type Screens } from '../../navigation/screens';

export const catalogScreens = {
  Catalog: onDemand(async () => (await import('../on-demand')).CatalogScreen),
  ProductEditor: onDemand(async () => (await import('../on-demand')).ProductEditorScreen),
  BoxEditor: onDemand(async () => (await import('../on-demand')).BoxEditorScreen),
  PriceListImport: onDemand(async () => (await import('../on-demand')).PriceListImportScreen),
} satisfies Partial<Screens>;
