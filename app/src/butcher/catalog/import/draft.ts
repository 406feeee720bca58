import type { PriceTable } from '@butcher/core/contract/price-lists';
import type { Answers, Preview } from '@butcher/core/rules/price-lists/preview';

/** An import that is being checked. */
export interface Draft {
  table: PriceTable;
  answers: Answers;
  preview: Preview;
  /** Adds to the answers, or replaces some. */
  answer: (more: Answers) => void;
}
