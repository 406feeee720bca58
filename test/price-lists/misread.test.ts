// Lists that are easy to misread. Each kind has one file, and others of the same kind in other words and shapes.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { workbook } from '../support/price-lists.ts';
import expected from './fixtures/misread/expected.json' with { type: 'json' };
import { inShort, lists, report } from './readings.ts';

test.each(Object.entries(expected))('%s', async (name, { args, right = [], never = [] }) => {
  const { rows } = await report(await readFile(join(import.meta.dirname, 'fixtures/misread', name)), args);
  const like = ([part, priceCents, pricingMode, more]) =>
    expect.objectContaining({ name: expect.stringContaining(part), priceCents, pricingMode, ...more });
  for (const entry of right) expect(rows).toContainEqual(like(entry));
  for (const entry of never) expect(rows).not.toContainEqual(like(entry));
});

lists('a heading ends the one before', {
  'in small letters, with a note': `
    Article;Tarif
    Le coin du chef - prix à la pièce
    Bouchée à la reine;4,20 → 420/pc Le coin du chef
    Cochonnailles
    Museau;15,90 → ? Cochonnailles
    *** Marée, vendu au kilo ***
    Coquillages
    Bulots;16 → 1600/kg Coquillages`,
  'whatever it calls a piece': `
    Nom;Prix
    Plats du jour - la portion
    Blanquette;8,50 → 850/pc Plats du jour
    Le pot-au-feu (au kg)
    Gîte;16,50 → 1650/kg Le pot-au-feu`,
  'however long': `
    Prix TTC au kilo sauf mention contraire
    Le bœuf
    Entrecôte;34,90 € → 3490/kg Le bœuf
    Notre agneau de lait des Pyrénées élevé sous la mère
    Gigot;29,90 € → 2990/kg Notre agneau de lait des Pyrénées élevé sous la mère`,
  'whatever it says': `
    Nom;Prix
    Broche (la pièce)
    Coquelet;7,50 → 750/pc Broche
    NOS PETITS PRIX !
    Poulet jaune;12,90 → ? NOS PETITS PRIX
    * selon arrivage
    FÊTES 2026
    Pintade;14;pièce → 1400/pc FÊTES 2026`,
  'with no header': `
    AUTRUCHE €/kg
    Pavé;41,00 → 4100/kg AUTRUCHE
    FEUILLETÉS
    Friand;2,90 → ? FEUILLETÉS
    FUMAISONS (les 100 g)
    Magret fumé;6,50 → !`,
  'in a column of their own, on two levels': `
    ;Libellé;Prix
    COMPTOIR (au poids)
    ;Araignée;26,50 → 2650/kg COMPTOIR
    Snacking;;
    À l’unité
    ;Croque;3,50 → 350/pc Snacking
    Fêtes
    ;Boudin blanc;22 → ? Fêtes`,
  'under a header that was a heading': `
    Mijotés;Prix au kilo
    Joue;17,90 → 1790/kg Mijotés
    Broche;Tarif par portion
    Cuisse rôtie;4,50 → 450/pc Broche
    Saucisserie
    Diot;14,50 → ? Saucisserie`,
  'with something else on its line': `
    N°;Nom;Prix;Note
    ;Broche (la pièce)
    1;Coquelet;7,50 → 750/pc Broche
    ;Saucisserie;;en vitrine
    2;Diot;14,50 → ? Saucisserie
    30;FUMOIR (le kg);;nouveau
    3;Lard;18 → 1800/kg FUMOIR`,
  'with the unit that stood under it': `
    RÔTISSERIE
    À la pièce
    Poulet;13,50 → 1350/pc RÔTISSERIE
    SALAISONS
    Jambon;39,90 → ? SALAISONS`,
  'or above it': `
    Au kilo
    Hampe;24,90 → 2490/kg
    RÔTISSERIE
    Poulet;13,50 → ? RÔTISSERIE
    GIBIER (au kg ou à la pièce)
    Caille;6 → ? GIBIER`,
  'or the header': `
    Nom;Prix au kg
    BŒUF
    Rosbif;27 → 2700/kg BŒUF
    FEUILLETÉS
    Nom;Prix à la pièce
    Friand;2,90 → 290/pc FEUILLETÉS
    PÂTÉS
    Campagne;16 → ? PÂTÉS`,
  'when the first one is the header': `
    Broche;Prix à la pièce
    Coquelet;7,50 → 750/pc Broche
    Saucisserie
    Diot;14,50 → ? Saucisserie`,
  'after a count of its rows, and behind a label': `
    Code;Libellé;PV TTC
    Famille : SNACKING (à l’unité)
    410;Panini;5,50 → 550/pc SNACKING
    Nombre d’articles : 1
    Famille : AGNEAU (kg)
    630;Collier;15,30 → 1530/kg AGNEAU`,
  'beside a title for the whole list': `
    Tous nos prix sont au kilo
    Nom;Prix
    Gigot;27,90 → 2790/kg
    Œufs frais;la pièce
    Œuf d’oie;2,10 → 210/pc Œufs frais`,
});

lists('a row that is off sale stays so', {
  'by a status': `
    Produit;État;Prix/kg
    Hampe;En vente;24,90 → 2490/kg
    Oie;Archivé;19,90 → 1990/kg hidden
    Dinde;Noël;17,50 → 1750/kg hidden`,
  'by a title that says the opposite': `
    Libellé;PV TTC;UV;Masqué
    Hampe;24,90;KG;non → 2490/kg
    Oie;19,90;KG;OUI → 1990/kg hidden
    Hampe;21,90;KG;oui`,
  'by numbers with a point and a total': `
    Nom;Prix/kg;Vendable
    Hampe;24,90;1.0 → 2490/kg
    Gîte;16;1.0 → 1600/kg
    Oie;19,90;0.0 → 1990/kg hidden
    Total;60,80;2`,
  'by a tick left off': `
    Nom;Prix au kg;En ligne
    Hampe;24,90;x → 2490/kg
    Oie;19,90; → 1990/kg hidden`,
  'by a yes left off': `
    Nom;Prix au kg;Actif
    Hampe;24,90;oui → 2490/kg
    Oie;19,90; → 1990/kg hidden`,
  'by the date of its removal': `
    Nom;Prix au kg;Supprimé le
    Hampe;24,90; → 2490/kg
    Oie;19,90;12/01/2026 → 1990/kg hidden`,
  'under a programmer’s titles': `
    productName,priceTTC,saleUnit,vatRate,isActive
    Hampe,24.9,kg,5.5,true → 2490/kg 5.5%
    Oie,19,piece,10,false → 1900/pc 10% hidden`,
  'by a cross under a refusal': `
    Nom;Prix/kg;Ne plus vendre
    Hampe;24,90; → 2490/kg
    Oie;19,90;x → 1990/kg hidden`,
  'by either of two columns': `
    Title,Price per kg,Published,Status
    Skirt,24.90,true,active → 2490/kg
    Goose,19.90,true,archived → 1990/kg hidden
    Capon,27.90,false,active → 2790/kg hidden`,
  'by its words alone': `
    Name,Price per kg,Lifecycle
    Skirt,24.90,active → 2490/kg
    Goose,19.90,draft → 1990/kg hidden`,
});

lists('a second price is asked about', {
  'under a date': `
    Nom;Prix au kg;Au 1er mars
    Hampe;24,90;25,90 → ?
    Gîte;16,50; → 1650/kg
    Queue;12,00;12 → 1200/kg`,
  'as an offer': `
    Name,Unit,Sale price,Regular price
    Skirt,kg,19.90,24.90 → ?
    Shin,kg,,16.50 → 1650/kg`,
  'beside a price per kilo': `
    Désignation;Prix/kg;Tarif révisé
    Hampe;24,90;26 → ?`,
  'in whole euros, under an unknown word': `
    Désignation;Unité;PV TTC;Rentrée
    Hampe;kg;24;26 → ?`,
  'in a remark': `
    Nom;Prix;Unité;Remarque
    Hampe;24,90;kg;passe à 26,90 € lundi → ?
    Onglet;29,90;kg;désormais 31,90 → ?
    Gîte;16,50;kg;compter 200 g par personne pour un pot-au-feu → 1650/kg`,
  'as a discount': `
    Nom;Prix TTC;Remise (%);Unité
    Hampe;24,90;10;kg → ?
    Gîte;16;0;kg → 1600/kg`,
  'but not a former price, a cost or a stock': `
    Nom;Ancien prix;Prix d’achat;Marge;Stock;Nouveau prix;Unité
    Hampe;23,90;14,20;9,40;22,50;24,90;kg → 2490/kg`,
});

lists('one name in two families is two products', {
  'under headings': `
    Morceau;€/kg
    Chevreau
    Gigot;31 → 3100/kg Chevreau
    Mouton
    Gigot;19 → 1900/kg Mouton`,
  'under an unknown title': `
    Bête;Nom;Prix/kg
    Veau;Foie;32 → 3200/kg Veau
    Génisse;Foie;14 → 1400/kg Génisse`,
  'in a column that names each once': `
    Rayon;Nom;Prix/kg
    Veau;Quasi;33 → 3300/kg Veau
    ;Épaule;22 → 2200/kg Veau
    Porc;Épaule;9,90 → 990/kg Porc`,
  'behind a category that every row is in': `
    Nom;Catégories;Prix/kg
    Jarret;Accueil,Veau;19,90 → 1990/kg Veau
    Jarret;Accueil,Viandes > Porc,Promotions;8,90 → 890/kg Porc`,
  'behind a last level that is the same': `
    Nom;Catégories;Prix/kg
    Épaule;Boucherie, Veau > À rôtir;22,90 → 2290/kg Veau > À rôtir
    Épaule;Boucherie, Agneau > À rôtir;22,90 → 2290/kg Agneau > À rôtir`,
  'under a sub-family': `
    Rayon;Sous-famille;Article;Prix/kg
    Boucherie;Veau;Jarret;19,90 → 1990/kg Veau
    Boucherie;Porc;Jarret;8,90 → 890/kg Porc`,
  'but one code in two categories is one product': `
    Réf;Nom;Prix;Code unité;Catégorie
    B1;Merguez;14,90;KG;Bœuf → 1490/kg Bœuf
    B1;Merguez;14,90;KG;Barbecue`,
  'each above its own header': `
    Broutard
    Nom;Prix/kg
    Côte;27 → 2700/kg Broutard
    Cochon noir
    Nom;Prix/kg
    Côte;27 → 2700/kg Cochon noir`,
});

test('a heading that is too long for a family still ends the one before, and is asked about', async () => {
  const { rows } = await report(`Nom;Prix/kg\nVeau\nQuasi;33\n${'Agneau de lait '.repeat(5)}\nGigot;29`);
  expect(rows[1]).toMatchObject({ family: null, questions: ['unread_cell'] });
});

test('a workbook is read whole, and its sheets are families', async () => {
  const sheet = (price) => [
    ['Nom', 'Prix/kg'],
    ['Épaule', price],
  ];
  const file = await workbook({ Veau: sheet(22.9), Notes: [['Appeler Paul']], Porc: sheet(9.9) });
  const { rows, questions } = await report(file);
  expect([rows.map(inShort), questions]).toEqual([['2290/kg Veau', '990/kg Porc'], []]);
  expect((await report(file, ['--sheet', 'Porc'])).rows.map(inShort)).toEqual(['990/kg Porc']);
});

test.each([
  'Article;Texte;Prix/kg\nBF001;Hampe;24,90\nBF002;Hampe;24,90',
  'Handle,Wording,Price/kg\nhampe,Hampe,24.90\nhampe-bis,Hampe,24.90',
  'ART 12;Hampe;24,90;kg',
])('a column of codes is never the name: %j', async (file) => {
  expect((await report(file)).rows).toMatchObject([{ name: 'Hampe' }]);
});

test('a list that has only codes asks for the names', async () => {
  expect(await report('Article;Prix/kg\nBF001;24,90')).toMatchObject({
    rows: [],
    questions: ['name_column'],
  });
});
