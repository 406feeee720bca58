import { EVERYBODY, PARTIES, TEAM, type Role } from '../cast.ts';

export const VERBS = ['select', 'insert', 'update', 'delete'] as const;
export type Verb = (typeof VERBS)[number];
type Rights = Partial<Record<Verb, readonly Role[]>>;

interface Subject {
  table: string;
  /** Finds the row to try. `:name` stands for the id of that part of the scene. */
  where: string;
  /** Who may do what to that row as `butcher_user`. Whatever is left out, nobody may. */
  user?: Rights;
  /** What is different as `butcher_clerk`. */
  clerk?: Rights;
}

const CUSTOMER = ['customer'] as const;
const OWNER = ['owner'] as const;
const EDITED_BY_TEAM = { select: TEAM, insert: TEAM, update: TEAM, delete: TEAM };

const ofOrder = (table: string, clerk: Rights): Subject => ({
  table,
  where: 'order_id = :order',
  user: { select: PARTIES },
  clerk,
});

export const SUBJECTS: Subject[] = [
  { table: 'migrations', where: 'true' },
  { table: 'profiles', where: 'id = :customer', user: { select: PARTIES, update: CUSTOMER } },
  { table: 'profiles', where: 'id = :owner', user: { select: OWNER, update: OWNER } },
  { table: 'identities', where: 'profile_id = :customer', user: { select: CUSTOMER } },
  { table: 'passkeys', where: 'profile_id = :customer', user: { select: CUSTOMER, delete: CUSTOMER } },

  { table: 'shops', where: 'id = :shop', user: { select: EVERYBODY, update: OWNER } },
  {
    table: 'shops',
    where: `status = 'pending'`,
    user: { select: ['otherButcher'], update: ['otherButcher'] },
  },
  { table: 'shop_members', where: 'profile_id = :owner', user: { select: TEAM } },
  { table: 'shop_members', where: 'profile_id = :staff', user: { select: TEAM, delete: TEAM } },
  {
    table: 'shop_invitations',
    where: 'shop_id = :shop',
    user: { select: OWNER, insert: OWNER, update: OWNER, delete: OWNER },
  },
  ...['products', 'boxes'].flatMap((table) => [
    { table, where: 'visible', user: { ...EDITED_BY_TEAM, select: EVERYBODY } },
    { table, where: 'not visible', user: EDITED_BY_TEAM },
  ]),
  ...['slot_templates', 'slot_closures', 'special_days'].map((table) => ({
    table,
    where: 'shop_id = :shop',
    user: { select: EVERYBODY, insert: OWNER, delete: OWNER },
  })),

  { table: 'cut_portions', where: 'shop_id = :shop', user: EDITED_BY_TEAM },
  { table: 'scale_layouts', where: 'shop_id = :shop', user: { select: TEAM, insert: TEAM, update: TEAM } },
  { table: 'scanned_weights', where: 'shop_id = :shop', user: { select: TEAM, insert: TEAM, update: TEAM } },
  { table: 'scale_codes', where: 'shop_id = :shop', user: { select: TEAM, insert: TEAM, delete: TEAM } },
  { table: 'contacts', where: 'shop_id = :shop', user: { select: TEAM }, clerk: EDITED_BY_TEAM },
  {
    table: 'orders',
    where: 'customer_id is null',
    user: { select: TEAM },
    clerk: { insert: TEAM, update: TEAM },
  },
  { table: 'order_lines', where: 'customer_id is null', user: { select: TEAM }, clerk: EDITED_BY_TEAM },
  { ...ofOrder('orders', { insert: CUSTOMER, update: PARTIES }), where: 'id = :order' },
  ofOrder('slot_bookings', { insert: PARTIES, update: PARTIES, delete: PARTIES }),
  ofOrder('order_lines', { insert: PARTIES, update: PARTIES, delete: PARTIES }),
  ofOrder('order_amendments', { insert: PARTIES, update: PARTIES }),
  ofOrder('order_events', { insert: PARTIES }),
  ofOrder('payment_steps', { insert: PARTIES, update: PARTIES }),
  ofOrder('receipts', { insert: PARTIES }),
  { ...ofOrder('ledger', {}), where: `kind = 'capture'` },
  { ...ofOrder('ledger', { insert: TEAM }), where: `kind = 'waiver'` },
  { table: 'customer_blocks', where: 'shop_id = :shop', user: { select: TEAM, insert: TEAM, delete: TEAM } },
  {
    table: 'price_list_answers',
    where: 'shop_id = :shop',
    user: { select: TEAM, insert: TEAM, update: TEAM },
  },
  { table: 'pickup_codes', where: 'order_id = :order', user: { select: CUSTOMER } },
  {
    table: 'payment_sessions',
    where: 'customer_id = :customer',
    clerk: { select: CUSTOMER, insert: CUSTOMER, update: CUSTOMER, delete: CUSTOMER },
  },

  {
    table: 'notifications',
    where: `side = 'customer'`,
    user: { select: CUSTOMER, update: CUSTOMER },
    clerk: { insert: PARTIES },
  },
  {
    table: 'notifications',
    where: `side = 'shop'`,
    user: { select: TEAM, update: TEAM },
    clerk: { insert: PARTIES },
  },
  { ...ofOrder('messages', { insert: CUSTOMER, update: TEAM }), where: 'sender_id = :customer' },
  { ...ofOrder('messages', { insert: OWNER, update: CUSTOMER }), where: 'sender_id = :owner' },
  { table: 'conversation_reports', where: 'reporter_id = :customer', clerk: { insert: CUSTOMER } },
  ofOrder('photos', { insert: CUSTOMER }),
  { table: 'photos', where: 'order_id is null', user: { select: TEAM }, clerk: { insert: TEAM } },
];
