import type { BoxContent } from '@butcher/core/contract/catalog';
import type { Allergen, Section } from '@butcher/core/rules/catalog';
import type { Boxes, Products } from '@butcher/server/platform/db/schema.generated';
import type { Insertable } from 'kysely';

export type SampleProduct = Omit<Insertable<Products>, 'shopId'>;
export type SampleBox = Omit<Insertable<Boxes>, 'shopId'>;
type Unsectioned = Omit<SampleProduct, 'section'>;

const byKilo = (name: string, pricePerKgCents: number, more?: Partial<SampleProduct>): Unsectioned => ({
  name,
  pricingMode: 'weight',
  pricePerKgCents,
  allergens: [],
  ...more,
});

const byPiece = (name: string, unitPriceCents: number, more?: Partial<SampleProduct>): Unsectioned => ({
  name,
  pricingMode: 'unit',
  unitPriceCents,
  allergens: [],
  ...more,
});

const inSection = (section: Section, products: Unsectioned[]): SampleProduct[] =>
  products.map((product) => ({ ...product, section }));

const beef = { origin: 'Né, élevé et abattu en France' };
const lamb = { origin: 'Agneau de Sisteron' };
const pork = { origin: 'Porc fermier d’Auvergne' };
const veal = { origin: 'Veau du Limousin' };
const containing = (...allergens: Allergen[]): Partial<SampleProduct> => ({ allergens });

export const SAMPLE_PRODUCTS: SampleProduct[] = [
  ...inSection('everyday', [
    byKilo('Steak haché', 1890, { ...beef, pieceGrams: 125, description: 'Haché à la commande.' }),
    byKilo('Bavette d’aloyau', 3000, { ...beef, minGrams: 150 }),
    byKilo('Faux-filet', 3450, { ...beef, pieceGrams: 220 }),
    byKilo('Escalope de veau', 3390, { ...veal, pieceGrams: 140 }),
    byKilo('Jambon blanc à l’os', 2490, {
      ...pork,
      pieceGrams: 60,
      description: 'Cuit au torchon, à la tranche.',
    }),
    byKilo('Blanc de poulet fermier', 2290, { pieceGrams: 170 }),
    byKilo('Côte de porc échine', 1450, { ...pork, pieceGrams: 200 }),
    byKilo('Onglet', 3190, { ...beef, minGrams: 150 }),
    byKilo('Pavé de rumsteck', 3290, { ...beef, pieceGrams: 180 }),
    byKilo('Tournedos dans le filet', 5690, { ...beef, pieceGrams: 170 }),
    byKilo('Foie de veau', 3690, { ...veal, pieceGrams: 130 }),
    byKilo('Escalope de dinde', 1790, { pieceGrams: 150 }),
    byKilo('Lardons fumés', 1690, { ...pork, minGrams: 100 }),
    byKilo('Terrine de campagne', 1990, { ...containing('eggs', 'milk'), minGrams: 120 }),
    byKilo('Boudin noir aux oignons', 1490, { ...containing('milk'), pieceGrams: 130 }),
    byPiece('Cordon bleu maison', 450, containing('gluten', 'eggs', 'milk')),
    byPiece('Quenelle de volaille', 240, containing('gluten', 'eggs', 'milk')),
    byPiece('Œufs fermiers, boîte de 6', 320, containing('eggs')),
    byKilo('Tartare au couteau', 2890, { ...beef, minGrams: 150 }),
    byKilo('Rillettes de porc', 2150, { minGrams: 100 }),
  ]),
  ...inSection('grill', [
    byKilo('Côte de bœuf', 3990, {
      ...beef,
      pieceGrams: 1200,
      description: 'Charolaise, maturée trois semaines.',
    }),
    byKilo('Merguez', 1590, { pieceGrams: 60, description: 'Bœuf et agneau, boyau naturel.' }),
    byKilo('Côtelette d’agneau', 2990, { ...lamb, pieceGrams: 90 }),
    byKilo('Chipolata', 1490, { ...pork, pieceGrams: 60 }),
    byKilo('Entrecôte', 3690, { ...beef, pieceGrams: 280 }),
    byKilo('Travers de porc marinés', 1690, { ...containing('soy', 'mustard'), minGrams: 400 }),
    byPiece('Brochette de bœuf', 490, beef),
    byPiece('Brochette de poulet au citron', 390),
    byKilo('Magret de canard', 2790, { pieceGrams: 380 }),
    byKilo('Andouillette', 2190, { ...containing('mustard', 'sulphites'), pieceGrams: 160 }),
    byKilo('Saucisse de Toulouse', 1450, { ...pork, minGrams: 250 }),
    byKilo('Tranche de gigot', 3190, { ...lamb, pieceGrams: 200 }),
    byKilo('Poitrine de porc en tranches', 1290, { ...pork, minGrams: 200 }),
    byKilo('Araignée de porc marinée', 1850, { ...containing('mustard'), minGrams: 200 }),
  ]),
  ...inSection('family', [
    byKilo('Poulet fermier', 1290, { pieceGrams: 1600, origin: 'Élevé en plein air dans l’Ain' }),
    byKilo('Bœuf à bourguignon', 1790, { ...beef, minGrams: 500 }),
    byPiece('Poulet rôti', 1590, { vatRate: 1000, description: 'Chaud, à la sortie de la broche.' }),
    byKilo('Rôti de bœuf', 3090, { ...beef, minGrams: 600 }),
    byKilo('Blanquette de veau', 2090, { ...veal, minGrams: 500 }),
    byKilo('Gigot d’agneau', 2790, { ...lamb, pieceGrams: 2200 }),
    byKilo('Épaule d’agneau', 2450, { ...lamb, pieceGrams: 1300 }),
    byKilo('Pot-au-feu', 1490, { ...beef, minGrams: 800, description: 'Paleron, gîte et plat de côtes.' }),
    byKilo('Filet mignon de porc', 2390, { ...pork, pieceGrams: 550 }),
    byKilo('Paupiette de veau', 2490, { ...containing('eggs'), pieceGrams: 170 }),
    byKilo('Rôti de porc', 1590, { ...pork, minGrams: 600 }),
    byKilo('Osso buco', 2190, { ...veal, pieceGrams: 280 }),
    byPiece('Lasagnes maison, 4 parts', 1890, containing('gluten', 'eggs', 'milk', 'celery')),
    byPiece('Tomate farcie', 350, containing('gluten', 'eggs')),
    byKilo('Pintade fermière', 1490, { pieceGrams: 1400 }),
    byKilo('Saucisson à cuire pistaché', 1990, { ...containing('nuts'), pieceGrams: 500 }),
  ]),
  ...inSection('gift', [
    byPiece('Coffret du charcutier', 3900, {
      ...containing('milk', 'nuts'),
      description: 'Rosette, jésus et deux terrines.',
    }),
    byPiece('Côtes-du-rhône, 75 cl', 1150, { ...containing('sulphites'), vatRate: 2000 }),
    byPiece('Foie gras mi-cuit, 180 g', 3200, containing('sulphites')),
    byPiece('Trio de terrines', 1850, containing('eggs', 'milk')),
  ]),
];

const contents = (...items: [label: string, perGuest: number, measure: 'pieces' | 'grams'][]): BoxContent[] =>
  items.map(([label, perGuest, measure]) => ({ label, perGuest, measure }));

export const SAMPLE_BOXES: SampleBox[] = [
  {
    name: 'Colis barbecue',
    description: 'De quoi garnir la grille, sans rien oublier.',
    pricePerGuestCents: 950,
    minGuests: 2,
    maxGuests: 20,
    allergens: ['mustard'],
    contents: contents(
      ['Merguez', 1, 'pieces'],
      ['Chipolatas', 1, 'pieces'],
      ['Travers marinés', 200, 'grams'],
    ),
  },
  {
    name: 'Plateau raclette',
    description: 'Charcuteries tranchées le jour même et fromage au lait cru.',
    pricePerGuestCents: 1090,
    minGuests: 2,
    maxGuests: 12,
    allergens: ['milk'],
    contents: contents(
      ['Jambon blanc', 60, 'grams'],
      ['Jambon cru', 50, 'grams'],
      ['Raclette de Savoie', 200, 'grams'],
    ),
  },
  {
    name: 'Pot-au-feu du dimanche',
    description: 'Trois morceaux à mijoter, et l’os à moelle.',
    pricePerGuestCents: 690,
    minGuests: 4,
    maxGuests: 10,
    allergens: [],
    contents: contents(['Paleron, gîte et plat de côtes', 350, 'grams'], ['Os à moelle', 1, 'pieces']),
  },
];
