import { randomUUID } from 'node:crypto';
import type { Call } from '@butcher/core/contract/client';
import { ApiError } from '@butcher/core/contract/errors';
import type { InputOf } from '@butcher/core/contract/operations';
import type { Order } from '@butcher/core/contract/orders';
import { holdFor } from '@butcher/core/rules/pricing';
import { kept } from '../../support/order-book.ts';
import { about, orderOf, weightsOf } from '../../support/ordering.ts';
import type { Deal } from '../journal.ts';
import { someStaffLines, someTelephoneTerms, someBasket, someQuantity, someSlot } from './opening.ts';
import { coverFor, approve, pay } from './paying.ts';
import { CAPONS } from './special-days.ts';
import type { Town } from './town.ts';

interface Scene {
  town: Town;
  deal: Deal;
  /** As it was last seen, which may be out of date. */
  order: Order;
  customer: Call;
  butcher: Call;
}

async function edit({ town, deal, order, customer }: Scene, changes: Partial<InputOf<'edit_order'>>) {
  const wanted = { ...about(order), ...changes };
  try {
    return orderOf(await customer('edit_order', wanted));
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'payment_needed')) throw error;
    const card = await coverFor(
      town,
      deal,
      changes.slotStart ?? order.slotStart.at,
      error.details.amountCents!,
    );
    return pay(town, deal, card, (payment) => customer('edit_order', { ...wanted, payment }));
  }
}

/** Each weighed line comes out at between 90% and `mostPercent` of what was ordered. */
function weights({ town: { dice, fleet }, deal, order }: Scene, mostPercent: number) {
  deal.firstWeighingAt ??= +fleet.now();
  return weightsOf(
    order,
    ...order.lines.map(({ grams }) =>
      dice.chance(0.03) ? 'unavailable' : grams && Math.ceil((grams * dice.between(90, mostPercent)) / 100),
    ),
  );
}

const finalize = (scene: Scene, mostPercent: number) =>
  scene.butcher('finalize_order', {
    ...weights(scene, mostPercent),
    excess: scene.town.dice.weighted({ ask: 80, till: 15, waive: 5 }),
    markReady: scene.town.dice.chance(0.4),
  });

/** Some lines stay, in the same or another quantity, and the first of the new ones replaces one that went. */
function changedLines({ town: { dice }, deal, order }: Scene) {
  const staying = order.lines.filter(() => dice.chance(0.7));
  const replaces = order.lines.find((line) => !staying.includes(line))?.id;
  return [
    ...staying.map((line) =>
      kept(line, line.label !== CAPONS.name && dice.chance(0.3) ? someQuantity(dice, line) : undefined),
    ),
    { ...someStaffLines(dice, deal.shop)[0]!, replaces },
  ];
}

const answerOf = ({ town, order }: Scene) => ({
  orderId: order.id,
  amendmentId: order.proposedChange!.id,
  accepts: town.dice.chance(0.7),
});

async function write({ deal, order }: Scene, call: Call, side: 'customer' | 'shop') {
  const id = randomUUID();
  const body = `Bonjour ${id}`;
  await call('send_message', { orderId: order.id, side, id, body });
  deal.messages.add(body);
  return undefined;
}

/** All that the two sides do to an order. A move gives the order as the answer showed it, if one did. */
export const MOVES = {
  look: ({ deal, order, customer }) =>
    customer('get_order', { ...about(order), side: deal.contact ? 'shop' : 'customer' }),
  ask: (scene) => write(scene, scene.customer, 'customer'),
  changeSlot: async (scene) => edit(scene, { slotStart: await someSlot(scene.town, scene.deal) }),
  changeDay: async (scene) => edit(scene, { slotStart: await someSlot(scene.town, scene.deal, 0) }),
  changeQuantities: (scene) =>
    edit(scene, {
      lines: scene.order.lines.map((line) => ({
        lineId: line.id,
        quantity: someQuantity(scene.town.dice, line),
      })),
    }),
  addProducts: (scene) => edit(scene, { added: someBasket(scene.town.dice, scene.deal.shop) }),
  withdraw: ({ order, customer }) => customer('cancel_order', about(order)),
  accept: ({ order, customer }) =>
    customer('accept_proposal', { ...about(order), estimateCents: order.estimateCents }),
  decline: ({ order, customer }) => customer('decline_proposal', about(order)),
  async payProposal({ town, deal, order, customer }) {
    const slotStart = order.needsNewSlot || town.dice.chance(0.2) ? await someSlot(town, deal) : undefined;
    const card = await coverFor(town, deal, slotStart ?? order.slotStart.at, holdFor(order.estimateCents));
    return pay(town, deal, card, (payment) => customer('pay_order', { ...about(order), slotStart, payment }));
  },
  async paySupplement({ town, deal, order, customer }) {
    const card = await approve(town, deal, 'sale', order.supplementCents!);
    return pay(town, deal, card, (payment) => customer('approve_supplement', { ...about(order), payment }));
  },
  async renewHold({ town, deal, order, customer }) {
    const card = await approve(town, deal, 'hold', holdFor(order.estimateCents));
    return pay(town, deal, card, (payment) => customer('renew_hold', { ...about(order), payment }));
  },
  async replaceCard({ town, deal, order, customer }) {
    const card = await approve(town, deal, 'save', holdFor(order.estimateCents));
    return pay(town, deal, card, (payment) => customer('replace_card', { ...about(order), payment }));
  },
  answerChange: (scene) => scene.customer('answer_change', answerOf(scene)),
  refuseSupplement: ({ order, customer }) => customer('refuse_supplement', about(order)),

  reply: (scene) => write(scene, scene.butcher, 'shop'),
  propose: ({ town: { dice }, deal, order, butcher }) =>
    butcher('send_proposal', {
      ...about(order),
      lines: [
        ...someStaffLines(dice, deal.shop),
        { source: 'free', label: 'Farce', priceCents: dice.between(1, 2000), vatRate: 1000, allergens: [] },
      ],
    }),
  reject: ({ order, butcher }) => butcher('reject_request', { ...about(order), reason: 'Complet' }),
  start: ({ order, butcher }) => butcher('start_preparing', about(order)),
  draftWeights: (scene) => scene.butcher('save_weights', weights(scene, 115)),
  weigh: (scene) => finalize(scene, 118),
  overweigh: (scene) => finalize(scene, 220),
  waive: ({ order, butcher }) => butcher('waive_supplement', about(order)),
  leaveAtTill: ({ order, butcher }) => butcher('leave_at_till', about(order)),
  changeLines: (scene) =>
    scene.butcher('change_lines', {
      ...about(scene.order),
      lines: changedLines(scene),
      consent: scene.town.dice.pick([undefined, undefined, 'telephone', 'counter'] as const),
    }),
  hearAnswer: (scene) =>
    scene.butcher('answer_change', { ...answerOf(scene), side: 'shop', consent: 'telephone' }),
  callAgain: (scene) =>
    scene.butcher('change_taken_order', {
      ...about(scene.order),
      ...someTelephoneTerms(scene.town, scene.deal),
      lines: changedLines(scene),
    }),
  ready: ({ order, butcher }) => butcher('mark_ready', about(order)),
  handOver: ({ deal: { pickupCode, contact }, order, customer, butcher }) =>
    (pickupCode ?? contact)
      ? butcher('collect_order', { ...about(order), pickupCode })
      : customer('get_order', about(order)),
  giveUp: ({ order, butcher }) => butcher('mark_uncollected', about(order)),
  cancel: ({ order, butcher }) => butcher('cancel_order', { ...about(order), side: 'shop', reason: 'Panne' }),
  async refund({ town, deal, order, butcher }) {
    const reason = `Geste ${randomUUID()}`;
    const amountCents = town.dice.between(1, Math.max(1, order.payment.refundableCents));
    const lineIds = order.lines.flatMap(({ id, finalCents }) =>
      finalCents! >= amountCents && town.dice.chance(0.5) ? id : [],
    );
    const named = order.refunds.length === 0 ? lineIds : [];
    const refunded = await butcher('refund_order', {
      ...about(order),
      amountCents,
      reason,
      lineIds: named,
      refundId: randomUUID(),
    });
    deal.refunds.set(reason, amountCents);
    return refunded;
  },
} satisfies Record<string, (scene: Scene) => Promise<Order | undefined>>;
