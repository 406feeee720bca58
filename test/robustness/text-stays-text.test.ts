import { HOUR } from '@butcher/server/platform/time/durations';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import { tradeIn } from '../support/typed-trade.ts';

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

test('what people type stays text in answers, mails and the takings file', async ({ world }) => {
  const property = fc.asyncProperty(awkwardText, async (text) => {
    const { shop, ready, message } = await tradeIn(world, text);
    const cancelled = await shop.owner.call('cancel_order', {
      orderId: ready.id,
      side: 'shop',
      reason: text,
    });
    await world.pass(HOUR);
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

    const { csv } = await shop.owner.call('export_takings', {
      shopId: shop.id,
      period: 'month',
      language: 'fr',
    });
    expect(csv).toContain(`;"'${line.replaceAll('"', '""')}";`);
  });
  await fc.assert(property, { seed: 1, numRuns: 4, endOnFailure: true });
});
