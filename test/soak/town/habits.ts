import { setTimeout as sleep } from 'node:timers/promises';
import type { Order } from '@butcher/core/contract/orders';
import type { Deal } from '../journal.ts';
import { MOVES } from './moves.ts';
import { clientOf, shrugOffRefusal } from './requests.ts';
import type { Town } from './town.ts';

type Move = keyof typeof MOVES;
/** `wait` leaves the order for some days, and `leave` for good. */
type Choice = Move | 'wait' | 'leave';

const MAX_TURNS = 12;
const ALWAYS = { ask: 5, reply: 4, wait: 3 };
const OPEN_SUPPLEMENT = {
  paySupplement: 55,
  refuseSupplement: 12,
  waive: 10,
  leaveAtTill: 10,
  changeLines: 4,
  weigh: 12,
  overweigh: 4,
  cancel: 5,
};

/** How likely each choice is, at each stage of an order. */
const HABITS = {
  requested: { propose: 75, reject: 6, withdraw: 4, changeSlot: 4 },
  proposed: { accept: 65, decline: 7, propose: 8, changeQuantities: 5, withdraw: 2, cancel: 2 },
  awaiting_payment: { payProposal: 80, changeQuantities: 4, changeSlot: 3, withdraw: 4, cancel: 3 },
  booked: {
    wait: 20,
    changeDay: 25,
    changeSlot: 6,
    changeQuantities: 10,
    addProducts: 5,
    replaceCard: 6,
    changeLines: 6,
    weigh: 15,
    draftWeights: 4,
    withdraw: 4,
    cancel: 2,
  },
  hold_failed: {
    renewHold: 30,
    replaceCard: 20,
    leaveAtTill: 25,
    changeSlot: 6,
    wait: 15,
    withdraw: 3,
    cancel: 6,
  },
  at_till: { start: 10, draftWeights: 10, weigh: 45, changeLines: 10, ready: 15, withdraw: 3, cancel: 3 },
  by_telephone: { callAgain: 20, start: 8, draftWeights: 8, weigh: 35, ready: 10, handOver: 10, cancel: 4 },
  change_proposed: { answerChange: 60, hearAnswer: 25, draftWeights: 5, cancel: 3 },
  paid: {
    changeLines: 8,
    weigh: 42,
    overweigh: 20,
    start: 6,
    draftWeights: 4,
    changeQuantities: 8,
    addProducts: 4,
    changeSlot: 6,
    withdraw: 6,
    cancel: 2,
  },
  weighing: { weigh: 55, overweigh: 30, draftWeights: 8, changeLines: 8, cancel: 4, wait: 12 },
  supplement_pending: OPEN_SUPPLEMENT,
  supplement_refused: OPEN_SUPPLEMENT,
  charging: { look: 70, cancel: 10, wait: 20 },
  packing: { ready: 90, refund: 3, cancel: 2 },
  ready: { handOver: 85, refund: 3, cancel: 2, wait: 5 },
  overdue: { giveUp: 70, handOver: 25, cancel: 5 },
  uncollected: { leave: 50, handOver: 30, cancel: 15, refund: 5 },
  collected: { leave: 100, refund: 10, cancel: 2, wait: 0 },
  cancelled: { leave: 100, wait: 0 },
  declined: { leave: 100, wait: 0 },
} satisfies Record<string, Partial<Record<Choice, number>>>;

function stageOf({ stage, today, slotStart, payment, contactId }: Order): keyof typeof HABITS {
  if (payment.method === 'till' && (stage === 'booked' || stage === 'weighing'))
    return contactId ? 'by_telephone' : 'at_till';
  if (stage === 'booked' && payment.status === 'hold_failed') return 'hold_failed';
  return stage === 'ready' && today > slotStart.date ? 'overdue' : stage;
}

async function make(town: Town, deal: Deal, move: Move) {
  const scene = {
    town,
    deal,
    order: deal.order!,
    customer: clientOf(town, deal.customer),
    butcher: clientOf(town, town.dice.pick(deal.shop.staff)),
  };
  const order = await MOVES[move](scene).catch(async (error: unknown) => {
    shrugOffRefusal(error);
    await sleep(town.dice.between(0, 100));
    return MOVES.look(scene).catch(shrugOffRefusal);
  });
  if (order) town.journal.acknowledge(deal, order);
}

/** Takes an order forward turn by turn. In one turn out of seven, two people act on it at once. */
export async function carryOn(town: Town, deal: Deal): Promise<'wait' | 'leave'> {
  const choose = () =>
    town.dice.weighted<Choice>({
      ...ALWAYS,
      ...HABITS[stageOf(deal.order!)],
      ...(deal.order!.payment.status === 'hold_lapsed' && { renewHold: 30 }),
      ...(deal.contact && { ask: 0, reply: 0 }),
      ...(deal.contact && deal.order!.state === 'ready' && { callAgain: 10 }),
    });
  for (let turn = 0; turn < MAX_TURNS; turn++) {
    const choice = choose();
    if (choice === 'wait' || choice === 'leave') return choice;
    const moves = town.dice.chance(1 / 7) ? [choice, choose()] : [choice];
    await Promise.all(moves.flatMap((move) => (move in MOVES ? make(town, deal, move as Move) : [])));
  }
  return 'wait';
}
