import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import type { Person } from './people.ts';
import type { World } from './world.ts';

/** Registers a phone on this person's session. */
export async function addPhone(world: World, person: Person, token = `ExponentPushToken[${randomUUID()}]`) {
  await person.call('register_device', { token, platform: 'ios' });
  const pushes = () => world.pushes.filter((push) => push.token === token);
  return { token, pushes, events: () => pushes().map(({ data }) => data.event) };
}

/** Records `count` more of an order's notifications of that event. */
export const repeatNotice = (world: World, order: { id: string }, event: string, count: number) =>
  world.sql(
    `insert into notifications (order_id, customer_id, shop_id, side, event, created_at, due_at)
     select order_id, customer_id, shop_id, side, event, created_at, created_at
     from notifications, generate_series(1, $3) where order_id = $1 and event = $2`,
    [order.id, event, count],
  );

/** Oldest first, without the sign-in codes. */
export const mailsTo = (world: World, person: { email: string }) =>
  world.mailer.mails.filter(({ to, subject }) => to === person.email && !/\bcode\b/.test(subject));

/** Each subject up to the order's number. */
export const headlinesTo = (world: World, person: { email: string }) =>
  mailsTo(world, person).map(({ subject }) => subject.split(' · ')[0]);

/** The text of the latest mail with this headline, with ordinary spaces. */
export const mailText = (world: World, person: { email: string }, headline: string) =>
  mailsTo(world, person)
    .findLast(({ subject }) => subject.startsWith(headline))
    ?.text.replace(/[\u00a0\u202f]/g, ' ') ?? '';

export function expectAll(text: string, phrases: string[]) {
  for (const phrase of phrases) assert(text.includes(phrase), `"${phrase}" is not in:\n${text}`);
}
