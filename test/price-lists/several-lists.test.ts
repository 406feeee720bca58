import { lists } from './readings.ts';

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
  'with their columns in another order': `
    Code;Article;Prix;Unité;;Code;Article;Unité;Prix
    1;Hampe;24;kg;;7;Quiche;pièce;3,80 → 2400/kg, 380/pc`,
  'with columns that the other lacks': `
    BOUCHERIE;;;;TRAITEUR
    Désignation;PV HT/kg;TVA;PV TTC/kg;Désignation;Prix TTC;Unité
    Hampe;20;5,5;21,10;Quiche;3,40;pièce → 2110/kg 5.5% BOUCHERIE, 340/pc TRAITEUR
    ;;;;Gratin;13,50;kg → 1350/kg TRAITEUR`,
  'with a later header on one side': `
    BŒUF;Prix/kg;;BROCHE;Prix/pièce
    Hampe;24,90;;Poulet;13,50 → 2490/kg BŒUF, 1350/pc BROCHE
    VEAU;Prix/kg;;Coquelet;7,50 → 750/pc BROCHE
    Quasi;33,00 → 3300/kg VEAU`,
  'with a footer under the second alone': `
    Nom;Prix;;Nom;Prix
    Hampe;24,90;;Poulet;13,50 → ?, ?
    ;;;Prix à la pièce`,
  'where one gives no unit': `
    BŒUF;Prix/kg;;BROCHE
    Hampe;24,90;;Poulet;13,50 → 2490/kg BŒUF, ? BROCHE`,
  'under headings that run across both': `
    Nom;Prix;Nom;Prix
    BŒUF (au kg)
    Hampe;24,90;Gîte;16,50 → 2490/kg BŒUF, 1650/kg BŒUF
    BROCHE (à la pièce)
    Poulet;13,50;Coquelet;7,50 → 1350/pc BROCHE, 750/pc BROCHE`,
  'even with a header in between': `
    Nom;Prix;;Nom;Prix
    BŒUF (au kg)
    Hampe;24,90;;Gîte;16,50 → 2490/kg BŒUF, 1650/kg BŒUF
    BROCHE (à la pièce)
    Nom;Prix;;Nom;Prix
    Poulet;13,50;;Coquelet;7,50 → 1350/pc BROCHE, 750/pc BROCHE`,
  'with a cell that only the second has': `
    Nom;Prix/kg;;Nom;Prix/kg
    Hampe;24,90;;Poulet;13,50;la pièce → 2490/kg, ?
    Gîte;16,50;;Dinde;15,90 → 1650/kg, 1590/kg`,
  'with words after each price': `
    BŒUF;Prix/kg;Race;;PORC;Prix/kg;Race
    Hampe;24,90;Salers;;Échine;12,90;Duroc → 2490/kg BŒUF, 1290/kg PORC`,
  'where only the second has ticks': `
    Nom;Prix/kg;;Nom;Prix/kg;Dispo
    Hampe;24,90;;Chapon;19,90;oui → 2490/kg, 1990/kg`,
  'where only one has families and ticks': `
    Famille;Nom;Prix/kg;Dispo;;VEAU;Prix/kg
    Agneau;Épaule;22,90;x;;Épaule;22,90 → 2290/kg Agneau, 2290/kg VEAU`,
  'under a list that takes the whole width': `
    Nom;Prix/kg
    Hampe;24 → 2400/kg
    Veau;€/kg;Broche;€/pièce
    Quasi;33;Coquelet;7,50 → 3300/kg Veau, 750/pc Broche`,
});

lists('lists one under another are all read', {
  'with their columns moved': `
    Nom;Prix/kg;Stock
    Hampe;24,90;12 → 2490/kg
    Nom;Stock;Prix pièce
    Coquelet;30;7,50 → 750/pc`,
  'or put to another use': `
    Nom;Prix/kg;Prix pro;Origine
    Hampe;24,90;20;France → 2490/kg
    Nom;Ancien prix;Prix;Unité
    Quiche;7;6,50;pièce → 650/pc`,
  'of which only the first is before VAT': `
    Nom;Prix HT/kg;TVA
    Hampe;20;5,5 → 2110/kg 5.5%
    Nom;Contenance;Prix pièce;TVA
    Morgon;75 cl;12;20 → ? 20%`,
  'or the first has no header': `
    BŒUF (au kg)
    Hampe;24.9 → 2490/kg BŒUF
    Gîte;16.5 → 1650/kg BŒUF
    CONSERVES
    Produit;Poids;Prix pièce
    Rillettes;200 g;6.5 → 650/pc CONSERVES`,
  'even if the first is empty': `
    Nom;Prix/kg;Stock
    Nom;Stock;Prix pièce
    Coquelet;30;7,50 → 750/pc`,
  'even if only the last has a header': `
    Hampe;24,90 €/kg → 2490/kg
    Gîte;16,50 €/kg → 1650/kg
    Broche;Prix à la pièce
    Coquelet;7,50 → 750/pc Broche`,
});

lists('no list begins', {
  'at a remark and a new price after a gap': `
    Nom;Prix/kg;;Remarque;Nouveau prix
    Hampe;24,90;;Hausse du cours;26,10 → ?`,
  'at a second label': `
    Désignation;Prix/kg;Libellé court;Nouveau prix
    Hampe de bœuf;24,90;HAMPE;26,10 → ?`,
  'at a heading that speaks of prices over a column of codes': `
    PLU;Prix;Désignation
    11;23,90 €/kg;Andouille → 2390/kg
    ENTRÉES (€/pièce)
    21;6,90;Coquille → 690/pc ENTRÉES`,
  'at a remark between two prices': `
    Nom;Prix HT/kg;Conseil;Prix TTC/kg
    Hampe;20,00;Saisir vite;21,10 → 2110/kg 5.5%`,
});
