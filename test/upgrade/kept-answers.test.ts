import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { operations } from '@butcher/core/contract/operations';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { CACHE_UPGRADES } from '../../app/src/api/cache-upgrades.ts';
import { FIXTURES } from './release.ts';

const { devices } = JSON.parse(await readFile(join(FIXTURES, 'format-1', 'release.json'), 'utf8'));

test.each(['customer', 'shop'])('what a %s’s device kept gains every field of today’s answers', (side) => {
  const kept = JSON.parse(devices[side]['personal:cache']);
  const { queries } = CACHE_UPGRADES.reduce((stored, next) => next(stored), kept).clientState;
  const misfits = queries.flatMap(({ queryKey: [name], state: { data } }) =>
    (data.pages ?? [data])
      .flatMap((answer) => v.safeParse(operations[name].output, answer).issues ?? [])
      .map((issue) => `${name} ${v.getDotPath(issue)}`),
  );
  expect(queries.length).toBeGreaterThan(2);
  // A payment's status is left unknown on purpose.
  expect(misfits.filter((field) => !field.endsWith('payment.status'))).toEqual([]);
});
