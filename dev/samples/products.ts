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

/** In the order of the shops' windows. */
export const SAMPLE_FAMILIES = [
  'Bœuf',
  'Veau',
  'Agneau',
  'Porc',
  'Volaille',
  'Saucisses',
  'Charcuterie',
  'Traiteur',
  'Épicerie',
  'Cave',
];

const beef = { family: 'Bœuf', origin: 'Né, élevé et abattu en France' };
const lamb = { family: 'Agneau', origin: 'Agneau de Sisteron' };
const pork = { family: 'Porc', origin: 'Porc fermier d’Auvergne' };
const veal = { family: 'Veau', origin: 'Veau du Limousin' };
const poultry = { family: 'Volaille', origin: 'Volaille élevée en plein air dans l’Ain' };
const sausage = { ...pork, family: 'Saucisses' };
const cured = { ...pork, family: 'Charcuterie' };
const cooked = { family: 'Traiteur' };
const grocery = { family: 'Épicerie' };
const wine: Partial<SampleProduct> = {
  family: 'Cave',
  alcohol: true,
  vatRate: 2000,
  allergens: ['sulphites'],
};

const THICKNESS = ['Fin', 'Moyen', 'Épais'];
const VACUUM = ['Sous vide'];
const offering = (...groups: string[][]): Partial<SampleProduct> => ({
  choices: groups.map((options) => ({ options })),
});
const containing = (...allergens: Allergen[]): Partial<SampleProduct> => ({ allergens });

export const SAMPLE_PRODUCTS: SampleProduct[] = [
  ...inSection('everyday', [
    byKilo('Steak haché', 1890, { ...beef, pieceGrams: 125 }),
    byKilo('Bavette d’aloyau', 3000, { ...beef, minGrams: 150 }),
    byKilo('Faux-filet', 3450, { ...beef, ...offering(VACUUM), pieceGrams: 220 }),
    byKilo('Escalope de veau', 3390, { ...veal, ...offering(['Fine', 'Épaisse'], VACUUM), pieceGrams: 140 }),
    byKilo('Jambon blanc à l’os', 2490, { ...cured, ...offering(THICKNESS), pieceGrams: 60 }),
    byKilo('Blanc de poulet fermier', 2290, { ...poultry, pieceGrams: 170 }),
    byKilo('Côte de porc échine', 1450, { ...pork, pieceGrams: 200 }),
    byKilo('Salade de crabe', 2990, {
      ...cooked,
      ...containing('crustaceans', 'eggs', 'mustard'),
      minGrams: 100,
      usualQuantity: 250,
      weekdays: [5, 6],
    }),
    byPiece('Crêpes, lot de 6', 480, { ...cooked, ...containing('gluten', 'eggs', 'milk') }),
    byKilo('Tartare au couteau', 2890, {
      ...beef,
      ...containing('eggs', 'mustard'),
      ...offering(['Doux', 'Relevé']),
      minGrams: 150,
      usualQuantity: 350,
    }),
    byKilo('Onglet', 3190, { ...beef, minGrams: 150, usualQuantity: 350 }),
    byKilo('Pavé de rumsteck', 3290, { ...beef, pieceGrams: 180 }),
    byKilo('Tournedos dans le filet', 5690, { ...beef, pieceGrams: 170 }),
    byKilo('Foie de veau', 3690, { ...veal, pieceGrams: 130 }),
    byKilo('Escalope de dinde', 1790, { ...poultry, pieceGrams: 150 }),
    byKilo('Lardons fumés', 1690, { ...cured, minGrams: 100, usualQuantity: 200 }),
    byKilo('Terrine de campagne', 1990, {
      ...containing('eggs', 'milk'),
      ...cured,
      minGrams: 120,
      usualQuantity: 200,
    }),
    byKilo('Boudin noir aux oignons', 1490, { ...containing('milk'), ...cured, pieceGrams: 130 }),
    byPiece('Cordon bleu maison', 450, { ...containing('gluten', 'eggs', 'milk'), ...cooked }),
    byPiece('Quenelle de volaille', 240, { ...containing('gluten', 'eggs', 'milk'), ...cooked }),
    byPiece('Œufs fermiers, boîte de 6', 320, { ...containing('eggs'), ...grocery }),
    byKilo('Rillettes de porc', 2150, { ...cured, minGrams: 100, usualQuantity: 150 }),
  ]),
  ...inSection('grill', [
    byKilo('Côte de bœuf', 3990, { ...beef, pieceGrams: 1200 }),
    byKilo('Merguez', 1590, {
      ...sausage,
      ...offering(['Douce', 'Piquante']),
      origin: 'Bœuf et agneau de France',
      pieceGrams: 60,
    }),
    byKilo('Côtelette d’agneau', 2990, { ...lamb, pieceGrams: 90 }),
    byKilo('Chipolata', 1490, { ...sausage, pieceGrams: 60 }),
    byKilo('Entrecôte', 3690, { ...beef, ...offering(VACUUM), pieceGrams: 280 }),
    byKilo('Travers de porc marinés', 1690, {
      ...containing('soy', 'mustard'),
      ...pork,
      minGrams: 400,
      usualQuantity: 800,
    }),
    byPiece('Brochette de bœuf', 490, beef),
    byPiece('Brochette de poulet au citron', 390, poultry),
    byKilo('Magret de canard', 2790, { ...poultry, pieceGrams: 380 }),
    byKilo('Andouillette', 2190, { ...containing('mustard', 'sulphites'), ...sausage, pieceGrams: 160 }),
    byKilo('Saucisse de Toulouse', 1450, { ...sausage, minGrams: 250, usualQuantity: 500 }),
    byKilo('Tranche de gigot', 3190, { ...lamb, pieceGrams: 200 }),
    byKilo('Poitrine de porc en tranches', 1290, {
      ...pork,
      ...offering(THICKNESS),
      minGrams: 200,
      usualQuantity: 400,
    }),
    byKilo('Araignée de porc marinée', 1850, {
      ...containing('mustard'),
      ...pork,
      minGrams: 200,
      usualQuantity: 400,
    }),
  ]),
  ...inSection('family', [
    byKilo('Poulet fermier', 1290, {
      ...poultry,
      ...offering(['Entier', 'En morceaux', 'En crapaudine'], ['Avec les abats']),
      pieceGrams: 1600,
    }),
    byKilo('Bœuf à bourguignon', 1790, { ...beef, minGrams: 500, usualQuantity: 1000 }),
    byPiece('Poulet rôti', 1590, { ...poultry, vatRate: 1000 }),
    byKilo('Rôti de bœuf', 3090, {
      ...beef,
      ...offering(['Bardé', 'Sans barde'], VACUUM),
      minGrams: 600,
      usualQuantity: 1000,
    }),
    byKilo('Blanquette de veau', 2090, { ...veal, minGrams: 500, usualQuantity: 1000 }),
    byKilo('Gigot d’agneau', 2790, {
      ...lamb,
      ...offering(['Avec os', 'Désossé et ficelé']),
      pieceGrams: 2200,
      noticeHours: 48,
    }),
    byPiece('Couscous, la part', 1190, {
      ...cooked,
      ...containing('gluten', 'celery'),
      weekdays: [4],
      noticeHours: 24,
    }),
    byKilo('Épaule d’agneau', 2450, { ...lamb, pieceGrams: 1300 }),
    byKilo('Pot-au-feu', 1490, { ...beef, minGrams: 800, usualQuantity: 1500 }),
    byKilo('Filet mignon de porc', 2390, { ...pork, pieceGrams: 550 }),
    byKilo('Paupiette de veau', 2490, { ...containing('eggs'), ...veal, pieceGrams: 170 }),
    byKilo('Rôti de porc', 1590, { ...pork, minGrams: 600, usualQuantity: 1000 }),
    byKilo('Osso buco', 2190, { ...veal, pieceGrams: 280 }),
    byPiece('Lasagnes maison, 4 parts', 1890, {
      ...containing('gluten', 'eggs', 'milk', 'celery'),
      ...cooked,
    }),
    byPiece('Tomate farcie', 350, { ...containing('gluten', 'eggs'), ...cooked }),
    byKilo('Pintade fermière', 1490, { ...poultry, pieceGrams: 1400, noticeHours: 48 }),
    byKilo('Saucisson à cuire pistaché', 1990, { ...containing('nuts'), ...cured, pieceGrams: 500 }),
  ]),
  ...inSection('gift', [
    byPiece('Coffret du charcutier', 3900, { ...containing('milk', 'nuts'), ...cured }),
    byPiece('Côtes-du-rhône, 75 cl', 1150, wine),
    byPiece('Foie gras mi-cuit, 180 g', 3200, { ...containing('sulphites'), ...grocery }),
    byPiece('Morgon, 75 cl', 1450, wine),
    byPiece('Trio de terrines', 1850, { ...containing('eggs', 'milk'), ...grocery }),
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
    origin: 'Porc, bœuf et agneau de France',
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
    origin: pork.origin,
    allergens: ['milk'],
    noticeHours: 24,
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
    origin: beef.origin,
    allergens: [],
    contents: contents(['Paleron, gîte et plat de côtes', 350, 'grams'], ['Os à moelle', 1, 'pieces']),
  },
];
