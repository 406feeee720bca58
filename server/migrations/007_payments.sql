-- A card page that was opened and not yet used. Using it turns it into the operation of the same id.
create table payment_sessions (
  id uuid primary key,
  customer_id uuid not null,
  shop_id uuid not null,
  kind text not null check (kind in ('hold', 'sale')),
  amount_cents integer not null,
  expires_at timestamptz not null
);
create index on payment_sessions (customer_id);
alter table payment_sessions enable row level security;
grant select, insert, delete on payment_sessions to butcher_clerk;
create policy customer on payment_sessions to butcher_clerk using (customer_id = app.user_id());

-- The intent to call the gateway, committed before the call. Its id is the idempotency key.
create table payment_operations (
  id uuid primary key,
  -- No foreign key here or in the ledger: a checkout's hold comes before its order, and may never get one.
  order_id uuid not null,
  customer_id uuid not null,
  shop_id uuid not null,
  -- Copied, so that a payment is still found after the shop has moved to another account.
  payment_account text,
  kind text not null check (kind in ('hold', 'sale', 'capture', 'void', 'refund')),
  amount_cents integer not null check (amount_cents > 0),
  status text not null check (status in ('pending', 'waiting', 'stuck', 'refused', 'succeeded', 'failed')),
  payment_ref text,
  method_token text,
  language text check (language in ('fr', 'en')),
  -- What a hold is for. It is cleared with the method token when the operation ends.
  intent jsonb,
  action_url text,
  abandoned boolean not null default false,
  -- What a repeat of the request is answered, if the payment did not do what it was for.
  failure jsonb,
  due_at timestamptz,
  created_at timestamptz not null,
  ended_at timestamptz check ((ended_at is not null) = (status in ('succeeded', 'failed', 'refused')))
);
create unique index one_operation_in_flight on payment_operations (order_id) where ended_at is null;
create index on payment_operations (customer_id, shop_id);
create index on payment_operations (due_at) where due_at is not null;
create index on payment_operations (order_id);
create index on payment_operations (created_at) where status = 'refused';
alter table payment_operations enable row level security;
grant select (id, order_id, customer_id, shop_id, kind, status, ended_at) on payment_operations to butcher_user;
grant select, insert, update (abandoned, due_at) on payment_operations to butcher_clerk;
create policy parties on payment_operations to butcher_user using (app.is_party(customer_id, shop_id));
create policy fits_order on payment_operations as restrictive for insert to butcher_clerk
with check (app.fits_order(order_id, customer_id, shop_id));

create table ledger (
  id bigint generated always as identity,
  order_id uuid not null,
  customer_id uuid not null,
  shop_id uuid not null,
  kind text not null check (kind in ('hold', 'capture', 'sale', 'void', 'lapse', 'refund', 'refund_failed', 'waiver')),
  amount_cents integer not null check (amount_cents > 0),
  -- The amount by VAT rate. Empty for holds, voids and lapses, which move no money.
  vat jsonb not null,
  payment_ref text check ((payment_ref is null) = (kind = 'waiver')),
  payment_account text,
  operation_id uuid,
  created_at timestamptz not null,
  primary key (order_id, id),
  unique (operation_id, kind)
);
create index on ledger (shop_id, created_at) where kind in ('capture', 'sale', 'refund', 'refund_failed');
create trigger append_only before update or delete or truncate on ledger
execute function private.refuse_change();
alter table ledger enable row level security;
grant select on ledger to butcher_user;
grant insert on ledger to butcher_clerk;
create policy parties on ledger to butcher_user using (app.is_party(customer_id, shop_id));
create policy fits_order on ledger as restrictive for insert to butcher_clerk
with check (app.fits_order(order_id, customer_id, shop_id) and kind = 'waiver' and app.works_at(shop_id));
