import { fold } from './search.ts';

/** Two names with one key are the same item: a till writes "COTE DE BOEUF" for "Côte de bœuf". */
export const nameKey = (name: string): string => fold(name) || name;
