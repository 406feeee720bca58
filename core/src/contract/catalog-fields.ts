import { CATALOG_LIMITS } from '../rules/catalog-limits.ts';
import { LIMITS } from '../rules/limits.ts';
import { integer, line, orBlank, text } from './fields.ts';

export const Description = orBlank(text(1, CATALOG_LIMITS.descriptionLength));
export const Origin = orBlank(line(1, CATALOG_LIMITS.originLength));
export const MinGrams = integer(LIMITS.gramStep, LIMITS.grams);
export const PieceGrams = integer(CATALOG_LIMITS.minPieceGrams, LIMITS.grams);
