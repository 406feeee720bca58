import { fold } from './search.ts';

/** Two names with one key are the same item: a till writes "COTE DE BOEUF" for "Côte de bœuf". */
export const nameKey = (name: string): string => fold(name) || name;

/** "Épaule" under Veau and under Porc are two products. */
export const productKey = ({ name, family }: { name: string; family: string | null }): string =>
  `${nameKey(family ?? '')}\n${nameKey(name)}`;
