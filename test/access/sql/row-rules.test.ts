import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startWorld } from '../../support/world.ts';
import { castOf, EVERYBODY, setScene, STRANGERS, type Role } from '../cast.ts';
import { relationsOf } from '../tables.ts';
import { DATABASE_ROLES, openConsole, type Target } from './console.ts';
import { SUBJECTS, VERBS } from './rights.ts';
import { fillTables, leaveOnlyRowRules } from './stage.ts';

const world = await startWorld();
const sqlConsole = await openConsole(world);
afterAll(() => sqlConsole.close().then(world.stop));

const scene = await setScene(world);
const cast = await castOf(scene, scene.owner);
const named = { ...scene, order: await fillTables(scene) };
const relations = await relationsOf(world);
await leaveOnlyRowRules(world);

async function find({ table, where }: { table: string; where: string }): Promise<Target> {
  const condition = where.replace(/:(\w+)/, (_, name) => `'${named[name].id}'`);
  const [found] = await world.sql(
    `select to_jsonb(each) as row, ctid as place from ${table} each where ${condition}`,
  );
  if (!found) throw new Error(`The scene has no row of ${table} where ${where}`);
  return { table, ...found };
}

async function whoMay(roles: readonly Role[], databaseRole: string, attempt: (asker) => Promise<boolean>) {
  const verdicts = await Array.fromAsync(roles, (role) => attempt({ ...cast[role], databaseRole }));
  return roles.filter((_, index) => verdicts[index]);
}

async function expectNobodyMay(statement: string) {
  for (const databaseRole of DATABASE_ROLES) {
    expect(
      await whoMay(EVERYBODY, databaseRole, (asker) => sqlConsole.mayRun(asker, statement)),
      statement,
    ).toEqual([]);
  }
}

test('every table has row security, and every one in reach of a request has its rights written down', () => {
  expect(relations.filter(({ isTable, hasRowSecurity }) => isTable && !hasRowSecurity)).toEqual([]);
  const inReach = relations.filter(({ schema }) => schema !== 'private').map(({ name }) => name);
  expect(new Set(inReach)).toEqual(new Set(SUBJECTS.map(({ table }) => table)));
});

test.for(SUBJECTS)('$table where $where', async (subject) => {
  const target = await find(subject);
  for (const databaseRole of DATABASE_ROLES) {
    const rights = { ...subject.user, ...(databaseRole === 'butcher_clerk' && subject.clerk) };
    for (const verb of VERBS) {
      const able = await whoMay(EVERYBODY, databaseRole, (asker) => sqlConsole.may(asker, verb, target));
      expect.soft(able, `${verb} as ${databaseRole}`).toEqual(rights[verb] ?? []);
    }
  }
  await expectNobodyMay(`truncate ${subject.table}`);
});

test.for(relations.filter(({ schema }) => schema === 'private'))(
  '$name is closed to all',
  async ({ name }) => {
    const [{ column }] = await world.sql(
      'select quote_ident(attname) as column from pg_attribute where attrelid = $1::regclass and attnum = 1',
      [name],
    );
    await expectNobodyMay(`select from ${name}`);
    await expectNobodyMay(`insert into ${name} default values`);
    await expectNobodyMay(`update ${name} set ${column} = default`);
    await expectNobodyMay(`delete from ${name}`);
  },
);

test('no stranger gets a row in by putting their own name or shop on it', async () => {
  const shop = { shop_id: cast.otherButcher.memberships[0]!.shopId };
  const self = (id: string) => ({ customer_id: id, profile_id: id, sender_id: id, reporter_id: id });
  const targets = await Array.fromAsync(SUBJECTS, find);
  const forgeries = targets.flatMap((target) => {
    const forged = (change: (id: string) => object) => ({ ...target, change });
    // Without a customer, an order in one's own shop is no forgery.
    if (target.table === 'orders')
      return target.row.customer_id ? forged(() => ({ ...shop, id: randomUUID() })) : [];
    if (target.table === 'shop_members') return forged(self);
    return target.row.order_id
      ? [forged(self), forged(() => shop), forged((id) => ({ ...self(id), ...shop }))]
      : [];
  });

  for (const { table, row, change } of forgeries) {
    const able = await whoMay(STRANGERS, 'butcher_clerk', (asker) =>
      sqlConsole.may(asker, 'insert', { table, row: { ...row, ...change(asker.id) } }),
    );
    expect.soft(able, table).toEqual([]);
  }
});

test.for([
  ['shops', 'status'],
  ['shops', 'owner_id'],
  ['shops', 'payment_account'],
  ['shops', 'qr_slug'],
  ['profiles', 'role'],
  ['orders', 'customer_id'],
  ['orders', 'shop_id'],
  ['messages', 'body'],
])('nobody sets %s.%s', ([table, column]) => expectNobodyMay(`update ${table} set ${column} = default`));

test('every function that runs past the row rules fixes its search path, and none is open to all', async () => {
  const loose = await world.sql(
    `select oid::regprocedure from pg_proc where prosecdef
     and (proconfig is null or not 'search_path=""' = any (proconfig) or has_function_privilege('public', oid, 'execute'))`,
  );
  expect(loose).toEqual([]);
});
