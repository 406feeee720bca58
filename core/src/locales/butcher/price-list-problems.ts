import type { FileRefusal } from '../../contract/price-lists.ts';
import { MEGABYTE, PRICE_LIST_LIMITS } from '../../rules/catalog-limits.ts';
import type { CellProblem } from '../../rules/price-lists/cells.ts';
import { describeProblem } from '../problems.ts';
import { defineText, type Language } from '../text.ts';
import { priceListText } from './price-lists.ts';

const { rows, columns, sheets, bytes, unpackedBytes } = PRICE_LIST_LIMITS;
const QUOTED_LENGTH = 40;

const refusalText = defineText<Record<FileRefusal['cause'], string | ((row: number) => string)>>({
  fr: {
    empty: 'Ce fichier ne contient aucun produit.',
    too_large: `Ce fichier dépasse ${bytes / MEGABYTE} Mo. Retirez ses images, ou enregistrez-le au format CSV.`,
    too_large_unpacked: `Une fois ouvert, ce classeur dépasse ${unpackedBytes / MEGABYTE} Mo. Enregistrez la feuille du tarif au format CSV.`,
    too_many_rows: `Ce fichier dépasse ${rows} lignes. Ne gardez que les produits à vendre.`,
    too_many_columns: (row) => `La ligne ${row} dépasse ${columns} colonnes. Ne gardez que celles du tarif.`,
    too_many_sheets: `Ce classeur dépasse ${sheets} feuilles. Ne gardez que celle du tarif.`,
    too_complex: 'Ce fichier est trop lourd à lire. Copiez le tarif seul dans un nouveau classeur.',
    old_excel:
      'C’est un ancien fichier Excel (.xls), ou il est protégé par un mot de passe. Enregistrez-le au format XLSX ou CSV, sans mot de passe.',
    pdf: 'Un PDF ne peut pas être importé. Choisissez le fichier Excel (XLSX) ou CSV d’origine.',
    picture: 'Une photo ne peut pas être importée. Choisissez un fichier Excel (XLSX) ou CSV.',
    other_format:
      'Ce format ne peut pas être importé. Dans votre tableur, enregistrez le tarif au format XLSX ou CSV.',
    damaged:
      'Ce fichier est illisible ou incomplet. Enregistrez-le de nouveau au format XLSX ou CSV (UTF-8).',
    stray_quote: (row) => `Ligne ${row} : un guillemet (") est mal placé ou n’est pas refermé. Retirez-le.`,
    busy: 'Un autre fichier est en cours de lecture. Réessayez dans quelques secondes.',
  },
  en: {
    empty: 'This file holds no products.',
    too_large: `This file is over ${bytes / MEGABYTE} MB. Remove its pictures, or save it as CSV.`,
    too_large_unpacked: `Once unpacked, this workbook is over ${unpackedBytes / MEGABYTE} MB. Save the price list’s sheet as CSV.`,
    too_many_rows: `This file has more than ${rows} rows. Keep only the products for sale.`,
    too_many_columns: (row) =>
      `Row ${row} has more than ${columns} columns. Keep only those of the price list.`,
    too_many_sheets: `This workbook has more than ${sheets} sheets. Keep only the price list.`,
    too_complex: 'This file is too heavy to read. Copy the price list alone into a new workbook.',
    old_excel:
      'This is an old Excel file (.xls), or it has a password. Save it as XLSX or CSV, with no password.',
    pdf: 'A PDF cannot be imported. Choose the Excel (XLSX) or CSV file that it was made from.',
    picture: 'A photo cannot be imported. Choose an Excel (XLSX) or CSV file.',
    other_format: 'This format cannot be imported. In your spreadsheet, save the price list as XLSX or CSV.',
    damaged: 'This file is unreadable or incomplete. Save it again as XLSX or CSV (UTF-8).',
    stray_quote: (row) => `Row ${row}: a quotation mark (") is misplaced or never closed. Remove it.`,
    busy: 'Another file is being read. Try again in a few seconds.',
  },
});

const cellText = defineText({
  fr: {
    about: (column: string, cell: string) => (cell ? `${column} « ${cell} » :` : `${column} :`),
    other_quantity: 'Il faut un prix pour un kilo ou pour une pièce.',
    split_price: 'La virgule coupe ce prix en deux colonnes. Écrivez-le avec un point.',
    other_price: 'Ce produit figure plusieurs fois, à des prix différents. Renommez ou écartez une ligne.',
    box_name: 'Un de vos colis porte ce nom. Son prix se change dans le catalogue.',
    taken_name: 'Un autre de vos produits porte ce nom. Changez le nom ou la famille de cette ligne.',
    not_understood: 'Cette case n’a pas été comprise.',
  },
  en: {
    about: (column, cell) => (cell ? `${column} “${cell}”:` : `${column}:`),
    other_quantity: 'The price must be for one kilo or one piece.',
    split_price: 'The comma splits this price into two columns. Write it with a point.',
    other_price: 'This product is listed more than once, at different prices. Rename a row or leave it out.',
    box_name: 'One of your boxes has this name. Change its price in the catalog.',
    taken_name: 'Another of your products has this name. Change this row’s name or family.',
    not_understood: 'This cell was not understood.',
  },
});

export function describeRefusal({ cause, row = 0 }: FileRefusal, language: Language): string {
  const wording = refusalText[language][cause];
  return typeof wording === 'string' ? wording : wording(row);
}

export function describeRowProblem({ column, cell, problem }: CellProblem, language: Language): string {
  const say = cellText[language];
  const quoted = cell.length > QUOTED_LENGTH ? `${cell.slice(0, QUOTED_LENGTH)}…` : cell;
  const reason = typeof problem === 'string' ? say[problem] : describeProblem(problem, language);
  return `${say.about(priceListText[language].roles[column], quoted)} ${reason.charAt(0).toLowerCase()}${reason.slice(1)}`;
}
