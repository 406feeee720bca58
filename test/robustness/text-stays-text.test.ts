import { randomUUID } from 'node:crypto';
import { Name } from '@butcher/core/contract/fields';
import { HOUR, MINUTE } from '@butcher/server/time/durations';
import * as fc from 'fast-check';
import * as v from 'valibot';
import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import { chatOf } from '../support/chat.ts';
import { about, enterCard, freeSlots, makeReady, orderOf } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { openShop } from '../support/shops.ts';
import type { World } from '../support/world.ts';

const MARKUP = '<x-y z="1">';
const FRAGMENTS = [
  '&amp;',
  '</p>',
  '";',
  `'`,
  '\\',
  '$&',
  '${a}',
  '{{a}}',
  '%s',
  '🥩',
  'œ',
  '-->',
  '\r\nBcc: a',
];

/** Begins like a formula, holds a tag, and ends with what templates and headers trip on. */
const awkwardText = fc
  .tuple(fc.constantFrom(...'=+-@'), fc.shuffledSubarray(FRAGMENTS, { minLength: 6 }))
  .map(([sign, fragments]) => `${sign}SUM(1) ${MARKUP} ${fragments.join(' ')}`);

const unescaped = (html: string) =>
  html.replace(
    /&(lt|gt|quot|#39|amp);/g,
    (_, name) => ({ lt: '<', gt: '>', quot: '"', '#39': `'`, amp: '&' })[name],
  );

/** Takes a request as far as its refund, with `text` typed into every field on the way. */
async function tradeIn(world: World, text: string) {
  const shop = await openShop(world, { name: v.parse(Name, text), legalName: text, addressText: text });
  const customer = await signUp(world, { displayName: text });
  const { owner, id: shopId } = shop;
  await owner.call('update_account', { displayName: text });
  await owner.call('invite_staff', { shopId, email: customer.email });

  const slotStart = (await freeSlots(customer, shop)).at(-1)!;
  const request = {
    draftId: randomUUID(),
    shopId,
    slotStart,
    requestText: text,
    preferences: text,
    guests: 2,
  };
  const requested = await customer.call('create_request', request);
  await world.pass(11 * MINUTE);
  const lines = [
    { source: 'free' as const, label: text, priceCents: 2000, vatRate: 550 as const, allergens: [] },
  ];
  const order = about(await owner.call('send_proposal', { ...about(requested), lines, note: text }));
  await world.pass(MINUTE);
  await customer.call('accept_proposal', { ...order, estimateCents: 2000 });
  const paid = orderOf(
    await customer.call('pay_order', { ...order, payment: await enterCard(customer, shop, 2300) }),
  );
  await world.pass(MINUTE);
  await makeReady(shop, paid);
  const message = await chatOf(customer, paid).send(text);
  await world.pass(MINUTE);
  const cancelled = await owner.call('cancel_order', { ...order, side: 'shop', reason: text });
  await world.pass(HOUR);
  return {
    cancelled,
    message,
    ...(await owner.call('export_takings', { shopId, period: 'month', language: 'fr' })),
  };
}

test('what people type stays text in answers, mails and the takings file', async ({ world }) => {
  const property = fc.asyncProperty(awkwardText, async (text) => {
    const { cancelled, message, csv } = await tradeIn(world, text);
    const line = text.replace(/\s+/g, ' ');
    expect(cancelled).toMatchObject({
      requestText: text,
      proposalNote: text,
      customerName: line,
      lines: [{ label: line }],
    });
    expect(message.body).toBe(text);

    const mails = world.mailer.mails.splice(0).filter((mail) => JSON.stringify(mail).includes('x-y'));
    expect(mails.length).toBeGreaterThanOrEqual(7);
    for (const { subject, text: plain, html } of mails) {
      expect(subject).not.toMatch(/[\r\n]/);
      expect(html).not.toContain('<x-y');
      expect(unescaped(html)).toContain(line);
      expect(subject + plain).toContain(line);
    }

    expect(csv).toContain(`;"'${line.replaceAll('"', '""')}";`);
  });
  await fc.assert(property, { seed: 1, numRuns: 4, endOnFailure: true });
});
