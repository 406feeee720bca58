import * as v from 'valibot';
import { line } from './fields.ts';
import type { OperationGroup } from './operation.ts';
import { Position } from './shops.ts';

const Place = v.object({
  name: v.string(),
  /** Null for Paris, Lyon and Marseille, whose postcodes belong to their districts. */
  postcode: v.nullable(v.string()),
  ...Position.entries,
  /** Its whole name or postcode was typed. That can be true of several places. */
  isExact: v.boolean(),
});
export type Place = v.InferOutput<typeof Place>;

export const placeOperations = {
  find_places: {
    summary: 'The communes of metropolitan France that best match a town, a postcode or the start of one.',
    access: 'public',
    input: v.object({ query: line(1, 100) }),
    output: v.object({ places: v.array(Place) }),
  },
} satisfies OperationGroup;
