alter table orders
  -- Taken, but paying for nothing, as when a shop captures a whole hold in the provider's dashboard. It goes back.
  add surplus_cents integer not null default 0,
  -- What the customer's bank contests at this moment.
  add disputed_cents integer not null default 0,
  -- What each part of refund_due_cents is for. A cancellation needs none: it returns all that is left.
  add refund_grants jsonb not null default '[]',
  add constraint surplus_goes_back check (surplus_cents between 0 and refund_due_cents) not valid,
  drop constraint ready_is_paid_for,
  add constraint ready_is_paid_for check (
    state not in ('ready', 'collected', 'uncollected')
    or (taken_cents - surplus_cents + waived_cents = final_cents) is true
  ) not valid;
grant update (surplus_cents, refund_grants) on orders to butcher_clerk;

-- What a credit note gives back, and why.
-- A refund's reason is its event's note, and so goes with its author's account. Credit notes read it there.
alter table order_events add refund_id uuid;
alter table receipts add refunds jsonb not null default '[]';

alter table ledger drop constraint ledger_kind_check, add constraint ledger_kind_check check (kind in (
  'hold', 'capture', 'sale', 'void', 'lapse', 'refund', 'refund_failed', 'waiver',
  'dispute_withdrawal', 'dispute_return', 'dispute_lost'
)) not valid;
