import type { GenericSchema } from 'valibot';

/** One call of the API, served as `POST /api/<name>` with JSON both ways. */
export interface Operation {
  summary: string;
  /** `account` needs a session. Which rows that account may touch is up to the row rules. */
  access: 'public' | 'account';
  input: GenericSchema;
  output: GenericSchema;
  /** Raises the usual limit on the request's size. */
  bodyBytes?: number;
}

export type OperationGroup = Record<string, Operation>;
