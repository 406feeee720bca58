import type { FileRefusal } from '@butcher/core/contract/price-lists';

/** Ends the reading of a whole file. */
export class FileRefused extends Error {
  readonly refusal: FileRefusal;

  constructor(cause: FileRefusal['cause'], row?: number) {
    super(cause);
    this.refusal = { cause, row };
  }
}
