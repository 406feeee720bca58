import { TEAM } from '../cast.ts';
import { inShop, type Rows } from './row.ts';

const PRODUCT = {
  name: 'Onglet',
  description: 'À saisir',
  vatRate: 550,
  section: 'grill',
  origin: 'France',
  pricingMode: 'weight',
  priceCents: 3200,
} as const;

export const priceListCalls: Rows = {
  begin_import: { allowed: TEAM, input: inShop() },
  export_products: { allowed: TEAM, input: inShop({ language: 'fr' as const }) },
  read_price_list: { allowed: TEAM, input: inShop({ base64: btoa('Produit;Prix au kilo\nOnglet;32,00\n') }) },
  import_products: { allowed: TEAM, input: inShop({ products: [PRODUCT] }) },
};
