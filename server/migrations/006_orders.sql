create table orders (
  id uuid primary key,
  customer_id uuid not null references profiles,
  shop_id uuid not null references shops,
  -- Set by the trigger below.
  number integer not null default 0,
  kind text not null check (kind in ('catalog', 'box', 'custom')),
  state text not null check (state in (
    'requested', 'proposed', 'awaiting_payment', 'paid', 'preparing', 'ready',
    'collected', 'uncollected', 'cancelled', 'declined'
  )),
  version integer not null,
  slot_start timestamptz not null,

  request_text text,
  guests integer,
  budget_cents integer,
  preferences text,

  estimate_cents integer not null check (estimate_cents >= 0),
  authorized_cents integer not null check (authorized_cents >= 0),
  final_cents integer check (final_cents >= 0),
  supplement_cents integer check (supplement_cents > 0),
  supplement_status text check (supplement_status in ('pending', 'refused', 'paid', 'waived')),
  taken_cents integer not null check (taken_cents >= 0),
  waived_cents integer not null check (waived_cents >= 0),
  refund_due_cents integer not null check (refund_due_cents <= taken_cents),
  refunded_cents integer not null check (refunded_cents between 0 and refund_due_cents),
  payment_ref text,
  -- Set only while the hold named by payment_ref can still be captured.
  hold_expires_at timestamptz,

  unseen_since timestamptz,
  fired_timers text[] not null,
  -- When the next timer is due.
  due_at timestamptz,
  state_since timestamptz not null,
  closed_at timestamptz generated always as (
    case when state in ('collected', 'uncollected', 'cancelled', 'declined') then state_since end
  ) stored,
  created_at timestamptz not null,
  updated_at timestamptz not null,

  unique (shop_id, number),
  constraint ready_is_paid_for check (
    state not in ('ready', 'collected', 'uncollected') or (taken_cents + waived_cents = final_cents) is true
  )
);
create index on orders (customer_id, created_at desc, id desc);
create index on orders (customer_id, state) where closed_at is null;
create index on orders (shop_id, slot_start);
create index on orders (shop_id) where closed_at is null;
create index on orders (due_at) where due_at is not null;
alter table orders enable row level security;
grant select on orders to butcher_user;
grant insert, update (
  kind, state, version, slot_start, estimate_cents, authorized_cents, final_cents, supplement_cents,
  supplement_status, taken_cents, waived_cents, refund_due_cents, refunded_cents, payment_ref,
  hold_expires_at, unseen_since, fired_timers, due_at, state_since, updated_at
) on orders to butcher_clerk;
create policy parties on orders to butcher_user using (app.is_party(customer_id, shop_id));

create policy placed_by_customer on orders as restrictive for insert to butcher_clerk
with check (customer_id = app.user_id());

-- Whether a new row names its order's true parties. Before the order exists, only its customer may add one.
create function app.fits_order(wanted_order uuid, customer uuid, shop uuid) returns boolean
language plpgsql stable security definer set search_path = '' as $$
begin
  return coalesce(
    (select customer_id = customer and shop_id = shop from public.orders where id = wanted_order),
    customer = app.user_id()
  );
end $$;
grant execute on function app.fits_order to butcher_user;
create policy fits_order on slot_bookings as restrictive for insert to butcher_clerk
with check (app.fits_order(order_id, customer_id, shop_id));

-- An order keeps each party readable to the other, even once the shop is suspended.
create function app.shares_order(customer uuid, shops uuid[]) returns boolean
language plpgsql stable security definer set search_path = '' cost 1000 as $$
begin
  return exists (
    select from public.orders
    where customer_id = customer and array[shop_id] <@ shops and app.is_party(customer_id, shop_id) is true
  );
end $$;
grant execute on function app.shares_order to butcher_user;
alter policy listed on shops
using (status = 'approved' or app.works_at(id) or app.shares_order(app.user_id(), array[id]));
create policy customers on profiles for select to butcher_user
using (id = app.user_id() or app.shares_order(id, app.shop_ids()));

-- For the board's search. The rule above would be asked once for every customer; this asks once.
create function app.latest_customers(shop uuid, order_count integer) returns table (number integer, name text)
language plpgsql stable security definer set search_path = '' as $$
begin
  if app.works_at(shop) is not true then raise insufficient_privilege; end if;
  return query
  select orders.number, (select display_name from public.profiles where id = customer_id)
  from public.orders where shop_id = shop order by orders.number desc limit order_count;
end $$;
grant execute on function app.latest_customers to butcher_user;

create function private.number_order() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  new.number = private.next_number(new.shop_id, 'order');
  return new;
end $$;
create trigger number before insert on orders for each row execute function private.number_order();

create function private.announce_order() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.announce(
    private.members_of(new.shop_id) || new.customer_id,
    json_build_object('type', 'order_changed', 'orderId', new.id)
  );
  return null;
end $$;
create trigger announce after insert or update of updated_at on orders
for each row execute function private.announce_order();

create table order_lines (
  id uuid not null,
  order_id uuid not null references orders,
  customer_id uuid not null,
  shop_id uuid not null,
  position integer not null,
  -- No foreign keys: a line outlives its product, and holds a copy of all that it needs.
  product_id uuid,
  box_id uuid,
  label text not null,
  pricing_mode text not null check (pricing_mode in ('unit', 'weight', 'guest')),
  price_cents integer not null check (price_cents > 0),
  piece_grams integer,
  min_quantity integer not null,
  max_quantity integer not null,
  vat_rate integer not null,
  allergens text[],
  contents jsonb,
  qty integer not null check (qty > 0),
  grams integer check ((grams is not null) = (pricing_mode = 'weight')),
  note text,
  estimate_cents integer not null check (estimate_cents >= 0),
  final_grams integer check (final_grams > 0),
  final_cents integer check (final_cents >= 0),
  unavailable boolean not null,
  revision integer not null,
  primary key (order_id, id)
);
alter table order_lines enable row level security;
grant select on order_lines to butcher_user;
grant insert, delete on order_lines to butcher_clerk;
create policy parties on order_lines to butcher_user using (app.is_party(customer_id, shop_id));
create policy fits_order on order_lines as restrictive for insert to butcher_clerk
with check (app.fits_order(order_id, customer_id, shop_id));

create table order_events (
  id bigint generated always as identity,
  order_id uuid not null references orders,
  customer_id uuid not null,
  shop_id uuid not null,
  type text not null,
  side text check (side in ('customer', 'shop')),
  actor_id uuid,
  note text,
  cause text,
  amount_cents integer,
  created_at timestamptz not null,
  primary key (order_id, id)
);
create index on order_events (actor_id) where note is not null;
alter table order_events enable row level security;
grant select on order_events to butcher_user;
grant insert on order_events to butcher_clerk;
create policy parties on order_events to butcher_user using (app.is_party(customer_id, shop_id));
create policy fits_order on order_events as restrictive for insert to butcher_clerk
with check (app.fits_order(order_id, customer_id, shop_id));

create table pickup_codes (
  order_id uuid primary key references orders,
  customer_id uuid not null,
  code char(6) not null,
  wrong_tries integer not null default 0,
  locked_until timestamptz
);
alter table pickup_codes enable row level security;
grant select on pickup_codes to butcher_user;
create policy customer on pickup_codes to butcher_user using (customer_id = app.user_id());

-- A shop can try a code but never read it. Five wrong tries lock it for 15 minutes.
create function app.try_pickup_code(wanted_order uuid, attempt text, at timestamptz) returns text
language plpgsql security definer set search_path = '' as $$
declare
  pickup public.pickup_codes;
begin
  select codes.* into pickup from public.pickup_codes codes join public.orders on orders.id = codes.order_id
  where codes.order_id = wanted_order and app.works_at(orders.shop_id) for update of codes;
  if not found then raise insufficient_privilege; end if;
  if pickup.locked_until > at then return 'locked'; end if;
  if pickup.code = attempt then return 'right'; end if;

  update public.pickup_codes set
    wrong_tries = (wrong_tries + 1) % 5,
    locked_until = case when wrong_tries = 4 then at + interval '15 minutes' end
  where order_id = wanted_order;
  return 'wrong';
end $$;
grant execute on function app.try_pickup_code to butcher_clerk;
