alter table orders add payment_method text not null default 'hold' check (payment_method in ('hold'));
alter table orders alter payment_method drop default;

grant update (position, qty, grams, estimate_cents, final_grams, final_cents, unavailable, revision)
  on order_lines to butcher_clerk;

-- A change to an order's lines or slot. Its first is what was agreed at checkout.
create table order_amendments (
  id uuid not null,
  -- No foreign key: a checkout's comes before its order, and is declined if the card is.
  order_id uuid not null,
  customer_id uuid not null,
  shop_id uuid not null,
  -- How the order stood when this was proposed. It applies to no other. Null before the order exists.
  order_state text,
  order_version integer,
  slot_before timestamptz,
  slot_after timestamptz not null,
  line_changes jsonb not null,
  -- The lines to come. They hold what the customer typed, so they are kept only until the decision.
  lines jsonb check ((lines is null) = (decision is not null)),
  -- Tells a payment that is sent again from one that is sent with other terms.
  call_digest text,
  proposed_by text not null check (proposed_by in ('customer', 'shop')),
  proposer_id uuid not null,
  proposed_at timestamptz not null,
  decision text check (decision in ('accepted', 'declined')),
  -- `rules` where nobody had to answer: the shop's own settings allowed it, or time ran out.
  decided_by text check (decided_by in ('customer', 'shop', 'bank', 'rules')),
  decider_id uuid,
  decided_at timestamptz,
  primary key (order_id, id),
  constraint decision_is_whole check (num_nulls(decision, decided_by, decided_at) in (0, 3))
);
alter table order_amendments enable row level security;
grant select on order_amendments to butcher_user;
grant insert, update (lines, decision, decided_by, decider_id, decided_at) on order_amendments to butcher_clerk;
create policy parties on order_amendments to butcher_user using (app.is_party(customer_id, shop_id));
create policy fits_order on order_amendments as restrictive for insert to butcher_clerk
with check (app.fits_order(order_id, customer_id, shop_id));

alter table order_events add amendment_id uuid;

alter table payment_operations rename to payment_steps;
alter table ledger rename operation_id to step_id;
-- What a hold is to pay for.
alter table payment_steps add amendment_id uuid;

insert into order_amendments (
  id, order_id, customer_id, shop_id, order_state, order_version, slot_before, slot_after, lines,
  proposed_by, proposer_id, proposed_at, line_changes
)
select
  step.id, order_id, customer_id, shop_id, intent #>> '{from,state}', (intent #>> '{from,version}')::integer,
  (select slot_start from orders where id = order_id), (intent ->> 'slotStart')::timestamptz, intent -> 'lines',
  'customer', customer_id, created_at,
  (
    with line as (
      select id, position, label, pricing_mode, piece_grams, qty, grams, false as is_wanted
      from order_lines where order_id = step.order_id
      union all
      select id, 0, label, "pricingMode", "pieceGrams", qty, grams, true
      from jsonb_to_recordset(intent -> 'lines')
        as (id uuid, label text, "pricingMode" text, "pieceGrams" integer, qty integer, grams integer)
    ), change as (
      select
        label, measure, max(position) as position,
        coalesce(max(quantity) filter (where not is_wanted), 0) as before,
        coalesce(max(quantity) filter (where is_wanted), 0) as after
      from line, lateral (
        select case when pricing_mode = 'guest' then 'guests'
          when pricing_mode = 'weight' and piece_grams is null then 'grams' else 'pieces' end
      ) as counted_in (measure), lateral (
        select case measure when 'grams' then grams else qty end
      ) as counted (quantity)
      group by id, label, measure
    )
    select coalesce(jsonb_agg(to_jsonb(change) - 'position' order by position), '[]') from change where before <> after
  )
from payment_steps step where ended_at is null and kind = 'hold';
update payment_steps set amendment_id = id where ended_at is null and kind = 'hold';
alter table payment_steps drop intent;

-- Each payment waits only for itself. An order asks for one hold and one supplement at a time, but a hold
-- that was given up pays for nothing, and so is in nobody's way.
drop index one_operation_in_flight;
create unique index one_step_in_flight on payment_steps (order_id, (
  case when kind = 'sale' or (kind = 'hold' and not abandoned) then kind else coalesce(payment_ref, id::text) end
)) where ended_at is null;
drop index payment_operations_created_at_idx;
create index unsettled_steps on payment_steps (order_id) where ended_at is null or status = 'refused';

create or replace function private.retry_refund(operation uuid) returns boolean language plpgsql as $$
declare
  refused_order uuid = (select order_id from public.payment_steps where id = operation);
begin
  perform pg_advisory_xact_lock(hashtextextended('order ' || refused_order, 0));
  update public.payment_steps set status = 'failed' where id = operation and status = 'refused';
  if not found then return false; end if;
  update public.orders set due_at = created_at where id = refused_order;
  return true;
end $$;

-- The server's table of events says which are listed.
alter table notifications alter inbox_id drop expression;
alter table notifications add constraint inbox_is_the_addressees
  check (inbox_id = case side when 'customer' then customer_id else shop_id end) not valid;
grant insert (inbox_id) on notifications to butcher_clerk;

alter table private.pending_pushes rename receipt_ids to delivery_ids;
