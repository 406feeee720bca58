// Lists that are easy to misread. Each kind has one file, and others of the same kind in other words and shapes.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseCommand, reportOf } from '@butcher/dev/price-list-report';
import { readPriceFile } from '@butcher/server/price-lists/read-file';
import { describe, expect, test } from 'vitest';
import { workbook } from '../support/price-lists.ts';
import expected from './fixtures/misread/expected.json' with { type: 'json' };

const report = async (file, args = []) =>
  reportOf(await readPriceFile(Buffer.from(file)), parseCommand(['file', ...args]).options);

test.each(Object.entries(expected))('%s', async (name, { args, right = [], never = [] }) => {
  const { rows } = await report(await readFile(join(import.meta.dirname, 'fixtures/misread', name)), args);
  const like = ([part, priceCents, pricingMode, more]) =>
    expect.objectContaining({ name: expect.stringContaining(part), priceCents, pricingMode, ...more });
  for (const entry of right) expect(rows).toContainEqual(like(entry));
  for (const entry of never) expect(rows).not.toContainEqual(like(entry));
});

/** "2290/kg Veau", or "?" where the price waits for an answer. */
const inShort = ({ priceCents, pricingMode, pieceGrams, vatRate, family, visible }) =>
  [
    priceCents ? `${priceCents}/${pricingMode === 'weight' ? 'kg' : 'pc'}` : '?',
    priceCents && pieceGrams && `${pieceGrams}g`,
    vatRate && `${vatRate / 100}%`,
    family,
    !visible && (visible === null ? 'hidden?' : 'hidden'),
  ]
    .filter(Boolean)
    .join(' ');

/** After an arrow, each line says how it must be read, and "!" is a problem. A line without one gives no product. */
function lists(kind: string, files: Record<string, string | string[]>) {
  describe(kind, () => {
    test.each(Object.entries(files))('%s', async (_, given) => {
      const [text, ...args] = [given].flat();
      const lines = text
        .trim()
        .split(/\n */)
        .map((line) => line.split(' → ')[0]);
      const { rows, problemRows } = await report(lines.join('\n'), args);
      const read = lines.map((line, index) => {
        const readings = rows.filter(({ row }) => row === index + 1).map(inShort);
        if (problemRows.includes(index + 1)) readings.push('!');
        return readings.length > 0 ? `${line} → ${readings.join(', ')}` : line;
      });
      expect(read).toEqual(text.trim().split(/\n */));
    });
  });
}

lists('a heading ends the one before', {
  'in small letters, with a note': `
    Article;Tarif
    Le coin du chef - prix à la pièce
    Bouchée à la reine;4,20 → 420/pc Le coin du chef
    Cochonnailles
    Museau;15,90 → ? Cochonnailles
    *** Marée, vendu au kilo ***
    Arrivage le mardi.
    Bulots;16 → 1600/kg Marée`,
  'whatever it calls a piece': `
    Nom;Prix
    Plats du jour - la portion
    Blanquette;8,50 → 850/pc Plats du jour
    Le pot-au-feu (au kg)
    Gîte;16,50 → 1650/kg Le pot-au-feu`,
  'however long, and even as a sentence': `
    Prix TTC au kilo sauf mention contraire
    Le bœuf
    Entrecôte;34,90 € → 3490/kg Le bœuf
    Notre agneau de lait des Pyrénées élevé sous la mère
    Gigot;29,90 € → 2990/kg Notre agneau de lait des Pyrénées élevé sous la mère
    Toutes nos volailles sont élevées en plein air.
    Poulet jaune;12,90 € → 1290/kg`,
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
    ;Saucisserie;;en vitrine → !
    2;Diot;14,50 → ? Broche
    30;FUMOIR (le kg);;nouveau
    3;Lard;18 → 1800/kg FUMOIR`,
  'when the first one is the header': `
    Broche;Prix à la pièce
    Coquelet;7,50 → 750/pc Broche
    Saucisserie
    Diot;14,50 → ? Saucisserie`,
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
    Dinde;Noël;17,50 → 1750/kg hidden?`,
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
  'by the date of its removal': `
    Nom;Prix au kg;Supprimé le
    Hampe;24,90; → 2490/kg
    Oie;19,90;12/01/2026 → 1990/kg hidden`,
  'under a programmer’s titles': `
    productName,priceTTC,saleUnit,vatRate,isActive
    Hampe,24.9,kg,5.5,true → 2490/kg 5.5%
    Oie,19,piece,10,false → 1900/pc 10% hidden`,
  'by a word after its name': `
    Nom;Prix;Unité
    Oie (ARRÊTÉ);19,90;kg → 1990/kg hidden`,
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
    Gîte;16,50;kg;compter 200 g par personne → 1650/kg`,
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
  'under headings on two levels': `
    Nom;Prix/kg
    PORC
    À griller
    Côte;11,90 → 1190/kg PORC
    À rôtir
    Épaule;9,90 → 990/kg PORC
    AGNEAU
    À griller
    Côte;26,90 → 2690/kg AGNEAU
    À rôtir
    Épaule;21,90 → 2190/kg AGNEAU`,
  'behind a category that every row is in': `
    Nom;Catégories;Prix/kg
    Jarret;Accueil,Veau;19,90 → 1990/kg Veau
    Jarret;Accueil,Viandes > Porc,Promotions;8,90 → 890/kg Porc`,
  'under a sub-family': `
    Rayon;Sous-famille;Article;Prix/kg
    Boucherie;Veau;Jarret;19,90 → 1990/kg Veau
    Boucherie;Porc;Jarret;8,90 → 890/kg Porc`,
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
  const sheet = (price) => [['Nom', 'Prix/kg'], ['À rôtir'], ['Épaule', price]];
  const file = await workbook({ Veau: sheet(22.9), Notes: [['Appeler Paul']], Porc: sheet(9.9) });
  const { rows, questions } = await report(file);
  expect([rows.map(inShort), questions]).toEqual([['2290/kg Veau', '990/kg Porc'], []]);
  expect((await report(file, ['--sheet', 'Porc'])).rows.map(inShort)).toEqual(['990/kg À rôtir']);
});

lists('a price for a pack is not for a kilo', {
  'with its content far from its unit': [
    `Contenance;Produit;Tarif;Mesure
    2,5;Assortiment fondue;62;kg → ?
    180;Mousse de foie;4,10;g → ?
    1;Gîte;16,50;kg → 1650/kg
    1;Caille;3,90;pce → 390/pc`,
    '--unit',
    'kg',
  ],
  'under an unknown title': `
    Nom;Prix;Unité;Condt
    Assortiment fondue;62;kg;3 → ?
    Gîte;16,50;kg;1 → 1650/kg`,
  'between its unit and its price': `
    Nom;Unité;Volume;Prix TTC
    Assortiment;kg;5;89 → ?`,
  'in words': `
    Nom;Conditionnement;Prix;Unité
    Haché;sac de 2 kg;27;kg → ?
    Knacks;x6;4,80;kg → ?
    Gîte;sous vide;16,50;kg → 1650/kg
    Confit;boîte 4/4;12;pièce → 1200/pc`,
});

lists('the unit of a parcel’s weight is not the price’s', {
  'by its title': `
    Nom;Prix TTC;Poids d’expédition;Unité de poids
    Terrine de lièvre;7,20;0,3;kg → ?
    Choucroute;12,00;1;kg → ?`,
  'by its place': `
    Produit;Prix;Poids;Unité
    Terrine de lièvre;7,20;0,3;kg → ?
    Bon cadeau;50;;kg → ?`,
  'by its weights': `
    name,price,unit,weight
    Rillettes,6.50,kg,0.18 → ?
    Choucroute,12,kg,1 → ?`,
  'and all can be answered at once': [
    `slug,label,price,weight_unit
    terrine-de-lievre,Terrine de lièvre,7.20,kg → 720/pc
    gesiers-confits,Gésiers confits,8.40,g → 840/pc`,
    '--unit',
    'piece',
  ],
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

lists('lists side by side are all read', {
  'three, with no gap and two units': `
    Boucherie Le Gall, Brest
    Gibier;€/kg;Triperie;€/kg;Broche;€/pièce
    Cuissot;32;Rognons;11,50;Coquelet;7,50 → 3200/kg Gibier, 1150/kg Triperie, 750/pc Broche
    Civet;21;;;Jambonneau;6 → 2100/kg Gibier, 600/pc Broche`,
  'with codes, and headings above and within': `
    ;AGNEAU;;;;PORC
    Code;Nom;Prix au kg;;Code;Nom;Prix au kg
    1;Côte;26,90;;7;Côte;11,90 → 2690/kg AGNEAU, 1190/kg PORC
    2;Selle;29;;;LAPIN → 2900/kg AGNEAU
    3;Collier;14;;9;Râble;18,50 → 1400/kg AGNEAU, 1850/kg LAPIN`,
  'each under its own headings': `
    Nom;Prix;;Nom;Prix
    VEAU (au kg);;;Merguez;14,90 → ?
    Épaule;22,90;;Diot;15 → 2290/kg VEAU, ?`,
  'with no header': `
    Hampe;24,90;kg;Caille;3,90;pièce → 2490/kg, 390/pc
    Gîte;16,50;kg;Pigeon;9,80;pièce → 1650/kg, 980/pc`,
  'each with a column of units': `
    Grill;Prix;Unité;;Snack;Prix;Unité
    Hampe;24;kg;;Quiche;3,80;part → 2400/kg Grill, 380/pc Snack`,
  'but a remark between two prices starts no list': `
    Nom;Prix HT/kg;Conseil;Prix TTC/kg
    Hampe;20,00;Saisir vite;21,10 → 2110/kg 5.5%`,
});

lists('a price with VAT that is missing comes from the one without', {
  'where a formula gives 0': `
    Article;PV TTC;Taxe;PV HT;UV
    Hampe;0;5,5 %;20;kg → 2110/kg 5.5%
    Gratin;8,80;10 %;8;U → 880/pc 10%
    Poiré;-;20 %;5;U → 600/pc 20%`,
  'once the rate is answered': [
    `Name,Price ex VAT,Price inc VAT,Unit
    Skirt,20.00,,kg → 2110/kg 5.5%
    Perry,5.00,6.00,each → 600/pc 20%`,
    '--vat',
    '5.5',
  ],
  'but never from one that does not say': `
    Nom;Unité;Prix;Prix TTC
    Hampe;kg;20; → !
    Queue;kg;10; → !
    Gîte;kg;16;16,88 → ?`,
  'and not before, nor if the two disagree': `
    Nom;HT;TTC;Unité
    Hampe;20;;kg → ?
    Gîte;16;15,80;kg → ?`,
});

lists('a name that says what is sold is heard', {
  'whatever the noun': `
    Produit;€/kg
    Mousse de canard, le ramequin;4,50 → ?
    Boudin (cercle);9,00 → ?
    Choucroute, cuvette;29 → ?
    Rillettes godet;9,50 → ?
    Ballotin de foie gras;24 → ?
    Ris de veau en cassolette;12 → ?
    Morgon;12,50 → ?
    Pâté en croûte 1/2;14 → ?
    Demi-poulet rôti;9 → ?
    Saint-Joseph 2022;24 → ?
    Tripes la bourriche;22 → ?
    Saucisses cocktail;12 la cagette → ?
    Palette demi-sel;9,90 → 990/kg
    Boudin blanc;19,90 → 1990/kg
    Escargots x12;8,90 → ?
    Chinon 75cl;11 → ?
    Tripes bocal 600g;8,50 → ?
    Truffe /10 g;12 → !
    Tripes à la mode de Caen;12,90 → 1290/kg
    Rôti dans la tranche;24 → 2400/kg
    Pot-au-feu;14 → 1400/kg
    Pièce du boucher;26 → 2600/kg
    Poularde (env. 2 kg);15,90 €/kg → 1590/kg`,
  'in another cell or in a heading, even with an answer for all': [
    `Article;Prix au kg;Conditionnement
    Paleron;18,90; → 1890/kg
    Assortiment;32;la cagette → ?
    COQUILLAGES (la bourriche)
    Huîtres;19 → ? COQUILLAGES (la bourriche)
    Les vins
    Brouilly;13 → ? Les vins`,
    '--unit',
    'kg',
  ],
  'against a heading, and against an answer for all': [
    `Nom;Prix
    TRAITEUR AU KILO
    Céleri;13,90 → 1390/kg TRAITEUR
    Paella (par personne);9,50 → ? TRAITEUR
    Croque l’unité;3,50 → 350/pc TRAITEUR
    Saumon fumé aux 100 gr;7,90 → !`,
    '--unit',
    'kg',
  ],
});

lists('a rate of VAT is found', {
  'under any title that names it': `
    Libellé;% T.V.A. applicable;Montant TVA;TVA achat;Prix TVA incluse;Unité
    Chinon;20;2,00;5,5;12;U → 1200/pc 20%
    Gratin;10;0,91;5,5;10;U → 1000/pc 10%`,
  'for taking away': `
    Nom;Prix;Unité;TVA sur place;TVA à emporter
    Quiche;4;U;10;5,5 → 400/pc 5.5%`,
  'by its values, or in a heading': `
    Nom;Prix;Unité;Régime
    Hampe;24,90;kg;5,5 % → 2490/kg 5.5%
    Cave (TVA 20 %)
    Chinon;12;U → 1200/pc 20% Cave`,
  'and never in a passing remark': [
    `Livraison : 8 € HT
    Nom;Prix;Unité;Note
    Hampe;24,90;kg;TVA 20 % si livré → 2490/kg
    Restaurateurs : tarif HT sur demande
    Gîte;16,50;kg → 1650/kg
    Consigne des plats : 10 HT
    TVA 20 % sur les alcools`,
    '--vat',
    '20',
  ],
});

test.each([
  ['vat_code', 'Nom;Prix;Unité;Code TVA\nHampe;24,90;kg;1\nChinon;12;U;3'],
  ['vat_code', 'Nom;Prix;Unité;TVA\nChinon;12;U;19,6'],
  ['alcohol', 'Nom;Prix;Unité\nChinon 75 cl;12;U'],
  ['alcohol', 'Nom;Prix;Unité\nChinon rouge;12;U'],
  ['alcohol', 'Nom;Prix;Unité\nPic Saint-Loup;13;U'],
  ['alcohol', 'Nom;Prix;Unité\nLe Petit Canon;8;bouteille'],
  ['alcohol', 'Famille;Nom;Prix;Unité\nVins;Chinon;12;U'],
])('wine is not put at 5.5%% without the question %s', async (question, file) => {
  expect((await report(file)).questions).toEqual([question]);
});

lists('a piece that has a price per kilo is weighed', {
  'wherever that price stands': [
    `Titre;Prix;Détail
    Magret env. 400 g (27,50 €/kg);11,00; → 2750/kg 400g
    Tournedos;15,60;2 x 150 g, 52€00 le kilo → 5200/kg 300g
    Pintade;20,25;1,2 à 1,5 kg. Prix au kg : 15 € → 1500/kg 1350g
    Côtelettes x4;9,60;80gr pièce - 30€/kg → 3000/kg 320g
    Rôti 1kg;14,90;14,90 €/kg → 1490/kg 1000g
    Escalope;4,50;30 €/kg → ?
    Gigot ±2 kg;45;28 €/kg → ?
    Croque;3,50;au comté → 350/pc`,
    '--unit',
    'piece',
  ],
  'or in columns': `
    Nom;Poids (kg);Prix au kilo;Prix
    Coquelet;0,55;14,00;7,70 → 1400/kg 550g
    Hampe;;24,90;24,90 → 2490/kg`,
  'but a jar may have a fixed price': `
    Nom;Description;Prix
    Rillettes;Pot de 200 g, soit 30 €/kg;6,00 → ?`,
});

test.each([
  ['Nom;Prix/kg\nC\x9cur de b\x9cuf;9,90', 'Cœur de bœuf'],
  ['Cr\xe8me fra\xeeche;4,50 \x80/kg', 'Crème fraîche'],
  ['Nom;Prix\n\x8cufs \xe0 la neige;3', 'Œufs à la neige'],
])('a short list in Windows-1252 keeps its letters: %j', async (bytes, name) => {
  expect((await report(Buffer.from(bytes, 'latin1'))).rows).toMatchObject([{ name }]);
});
