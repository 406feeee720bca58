import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@butcher/server/platform/time/durations';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { callFrom, refusalOf, tally } from '../support/callers.ts';
import { codeMailedTo } from '../support/people.ts';

/** Somebody at this IP address, signing in as `email`. */
function visitor(world, address: string, email: string) {
  const call = callFrom(world, address);
  const enter = (code: string) => call('verify_code', { email, code });
  const isMailed = (code: string) => world.mailer.mails.some(({ text }) => text.includes(code));
  return {
    ask: () => call('request_code', { email, language: 'fr' }).then(() => codeMailedTo(world, email)),
    enter,
    guess: () => enter(['111111', '222222', '333333'].find((code) => !isMailed(code))!),
  };
}

test('a stranger who asks for codes and guesses all day leaves the owner’s code alone', async ({
  world,
  shop,
}) => {
  const { email } = shop.owner;
  const stranger = (subnet: number) => visitor(world, `2001:db8:1:${subnet}::1`, email);
  for (let round = 0; round < 3; round++) {
    expect(await tally(6, (index) => stranger(index).ask())).toEqual({ ok: 5, rate_limited: 1 });
    world.clock.advance(15 * MINUTE);
  }

  const owner = visitor(world, '127.2.0.2', email);
  const code = await owner.ask();
  expect(await tally(9, (index) => stranger(index).guess())).toEqual({ wrong_code: 5, code_expired: 4 });
  expect(await tally(6, (index) => stranger(index).ask())).toEqual({ ok: 5, rate_limited: 1 });
  expect(await codeOf(owner.enter(code))).toBe('ok');

  world.clock.advance(15 * MINUTE);
  expect(await refusalOf(stranger(0).ask())).toEqual(['rate_limited', 23 * 60]);
  expect(await codeOf(owner.enter(await owner.ask()))).toBe('ok');
});

test('a code works from another network than the one that asked for it', async ({ world, customer }) => {
  const code = await visitor(world, '127.2.0.1', customer.email).ask();
  expect(await codeOf(visitor(world, '127.2.0.2', customer.email).enter(code))).toBe('ok');
});

test('an address can be guessed at 15 times a day from one network, and 100 from all', async ({
  world,
  customer,
}) => {
  const guesses = await Array.fromAsync({ length: 8 }, async (_, network) => {
    const stranger = visitor(world, `127.3.0.${network}`, customer.email);
    let wrong = 0;
    while ((await codeOf(stranger.ask())) === 'ok') wrong += (await tally(6, stranger.guess)).wrong_code;
    world.clock.advance(10 * MINUTE);
    return wrong;
  });
  expect(guesses).toEqual([15, 15, 15, 15, 15, 15, 10, 0]);
  world.clock.advance(DAY);
  expect(await codeOf(visitor(world, '127.3.0.0', customer.email).ask())).toBe('ok');
});

test('a guess counts once for each code that it could match', async ({ world, customer }) => {
  await tally(5, (network) => visitor(world, `127.4.0.${network}`, customer.email).ask());
  expect(await tally(5, visitor(world, '127.4.1.0', customer.email).guess)).toEqual({
    wrong_code: 3,
    rate_limited: 2,
  });
});

test('a hundred people behind one address all get a code', async ({ world }) => {
  expect(await tally(100, () => visitor(world, '127.5.0.1', `${randomUUID()}@example.com`).ask())).toEqual({
    ok: 100,
  });
  expect(world.mailer.mails.at(-1)).toMatchObject({ isAwaited: true });
});
