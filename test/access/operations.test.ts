import type { Call } from '@butcher/core/contract/client';
import { operations, type OperationName } from '@butcher/core/contract/operations';
import * as v from 'valibot';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { rowsOf } from './calls/index.ts';
import type { Row } from './calls/row.ts';
import { byRole, castOf, EVERYBODY, PARTIES, setScene, UNKNOWN, type Cast, type Scene } from './cast.ts';
import { rowsNaming } from './tables.ts';

const dataOf = ({ world, shop, customer }: Scene) => rowsNaming(world, [shop.id, customer.id]);

/** What only the customer may see, and what the shop may see too. */
async function secretsOf({ world, customer }: Scene) {
  const valuesOf = async (query: string) => (await world.sql(query, [customer.id])).flatMap(Object.values);
  return {
    own: [
      ...(await valuesOf(`select format('"%s"', code) from pickup_codes where customer_id = $1`)),
      ...(await valuesOf('select id from passkeys where profile_id = $1')),
      customer.email,
    ],
    shared: [...(await valuesOf('select id from orders where customer_id = $1')), customer.id],
  };
}

async function expectRefusals(name: OperationName, row: Row, scene: Scene, cast: Cast, input) {
  const refused = EVERYBODY.filter((role) => !row.allowed.includes(role));
  const before = await dataOf(scene);
  expect(await byRole(refused, (role) => codeOf(cast[role].call(name, input)))).toEqual(
    await byRole(refused, (role) => (UNKNOWN.includes(role) ? 'signed_out' : (row.refusal ?? 'not_allowed'))),
  );

  if ('shopId' in input && refused.includes('otherButcher')) {
    // Naming their own shop must not open ours to them either.
    const { call, memberships } = cast.otherButcher;
    const answer = await call(name, { ...input, shopId: memberships[0]!.shopId }).catch(() => null);
    expect(JSON.stringify(answer)).not.toContain(input.id ?? scene.shop.id);
  }
  expect(await dataOf(scene)).toEqual(before);
  return before;
}

async function expectAnswer(name: OperationName, call: Call, input) {
  const answer = await call(name, input);
  // Parsing drops what the contract does not name, so a field too many fails as well.
  expect(answer).toEqual(v.parse(operations[name].output, answer));
  return JSON.stringify(answer);
}

test.for(Object.keys(operations) as OperationName[])(
  '%s serves its roles and no other',
  async (name, { world }) => {
    for (const row of rowsOf(name)) {
      const scene = await setScene(world);
      const [insider] = row.allowed;
      const cast = await castOf(scene, scene[insider]);

      for (const role of row.allowed) {
        const input = await row.input(scene, cast[role]);
        // The very input that the others were refused must then succeed.
        const before = role === insider && (await expectRefusals(name, row, scene, cast, input));
        const answer = await expectAnswer(name, cast[role].call, input);
        if (before && row.refusal === 'ok') expect(await dataOf(scene)).not.toEqual(before);
        if (role === 'customer') continue;

        const { own, shared } = await secretsOf(scene);
        const hidden = PARTIES.includes(role) ? own : [...own, ...shared];
        expect(
          hidden.filter((secret) => answer.includes(secret)),
          `shown to ${role}`,
        ).toEqual([]);
      }
    }
  },
);
