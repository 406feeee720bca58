import { ERROR_STATUS } from '@butcher/core/contract/errors';
import { operations, type OperationName } from '@butcher/core/contract/operations';
import * as fc from 'fast-check';
import * as v from 'valibot';
import { expect } from 'vitest';
import { rowsOf } from '../access/calls/index.ts';
import type { Row } from '../access/calls/row.ts';
import { setScene } from '../access/cast.ts';
import { test } from '../support/api-test.ts';
import type { World } from '../support/world.ts';
import { mutate, mutationsOf } from './mutations.ts';

const SEED = Number(process.env.SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.RUNS ?? 6);
const NAMES = Object.keys(operations) as OperationName[];

const post = (
  world: World,
  name: string,
  token: string,
  payload: string | Buffer,
  type = 'application/json',
) =>
  world.server.http.inject({
    method: 'POST',
    url: `/api/${name}`,
    headers: { authorization: `Bearer ${token}`, 'content-type': type },
    payload,
  });

/** Valid calls, one after the other. A scene serves until it has run into a limit. */
async function* validCalls(world: World, row: Row) {
  for (;;) {
    const scene = await setScene(world);
    const caller = scene[row.allowed[0]];
    let input = await row.input(scene, caller);
    while (input) {
      yield { token: caller.token, input };
      input = await Promise.try(row.input, scene, caller).catch(() => undefined);
    }
  }
}

test.for(NAMES)('%s answers odd values by its contract, or refuses them', async (name, { world }) => {
  for (const row of rowsOf(name)) {
    const calls = validCalls(world, row);
    let { value: valid } = await calls.next();

    for (const [field, mutations] of mutationsOf(valid.input).entries()) {
      const property = fc.asyncProperty(mutations, async (mutation) => {
        const response = await post(world, name, valid.token, JSON.stringify(mutate(valid.input, mutation)));
        const answer = response.json();
        if (response.statusCode === 200) {
          expect(answer).toEqual(v.parse(operations[name].output, answer));
        } else {
          expect(response.statusCode).toBe(ERROR_STATUS[answer.error.code]);
          expect(response.statusCode).toBeLessThan(500);
        }
        // The call may have used up its order, its card or its challenge.
        if ([undefined, 'payment_declined', 'passkey_refused'].includes(answer.error?.code)) {
          await world.sql('delete from private.rate_limits');
          ({ value: valid } = await calls.next());
        }
      });
      const seed = SEED * 1e6 + NAMES.indexOf(name) * 1e3 + field;
      await fc.assert(property, { seed, numRuns: RUNS_PER_FIELD, endOnFailure: true, unbiased: true });
    }
  }
});

test.for([
  ['nothing', ''],
  ['JSON that is cut short', '{"orderId":'],
  ['JSON that is not an object', '"text"'],
  ['bytes that are not text', Buffer.of(0xff, 0xfe, 0, 0x7b)],
  ['a prototype', '{"__proto__":{"role":"butcher"}}'],
  ['a form', 'a=1', 'application/x-www-form-urlencoded'],
  ['plain text', '{}', 'text/plain'],
] as const)('every operation refuses %s', async ([, body, type], { world, customer }) => {
  for (const name of NAMES) {
    expect((await post(world, name, customer.token, body, type)).json().error?.code, name).toBe(
      'invalid_input',
    );
  }
});

test('a value nested 50,000 deep is refused', async ({ world, customer }) => {
  const body = `{"lines":${'['.repeat(50_000)}${']'.repeat(50_000)}}`;
  expect((await post(world, 'create_order', customer.token, body)).json().error.code).toBe('invalid_input');
});

test.for(['x', 'a.b.c', `${btoa('{"alg":"none"}')}.${btoa('{}')}.`, '%ff', 'é'.repeat(2000)])(
  'malformed token %# is a signed-out one',
  async (token, { world }) => {
    expect((await post(world, 'get_account', token, '{}')).json().error.code).toBe('signed_out');
  },
);

test.for(['/api/constructor', '/api/%00', '/%ff', '/photos/..%2f..%2fsecret', `/photos/${'a'.repeat(500)}`])(
  'address %# is refused',
  async (url, { world }) => {
    expect([400, 404, 414]).toContain((await world.server.http.inject(url)).statusCode);
  },
);
