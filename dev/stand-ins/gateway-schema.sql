-- The local gateway's own records. The server never reads them: it only has the gateway's answers.
select pg_advisory_xact_lock(hashtext('local_gateway'));
create schema if not exists local_gateway;

create table if not exists local_gateway.sessions (
  id text primary key,
  customer_id text not null,
  shop_id text not null,
  kind text not null,
  amount_cents integer not null,
  language text not null,
  -- Set by the card page.
  method_token text unique,
  behaviour text
);

create table if not exists local_gateway.saved_cards (
  customer_id text not null,
  shop_id text not null,
  last_four text not null,
  behaviour text not null,
  primary key (customer_id, shop_id)
);

create table if not exists local_gateway.payments (
  id text primary key default 'pay_' || gen_random_uuid(),
  position bigint generated always as identity,
  key text not null unique,
  method_token text not null unique,
  customer_id text not null,
  shop_id text not null,
  kind text not null,
  status text not null,
  amount_cents integer not null check (amount_cents >= 50),
  captured_cents integer not null default 0 check (captured_cents = 0 or captured_cents between 50 and amount_cents),
  refunded_cents integer not null default 0 check (refunded_cents <= captured_cents),
  expires_at timestamptz not null
);

create table if not exists local_gateway.refunds (
  key text primary key,
  payment_id text not null references local_gateway.payments,
  amount_cents integer not null check (amount_cents > 0),
  status text not null default 'succeeded'
);
