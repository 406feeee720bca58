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

-- An account that is not here is taken to be active, as one that an operator made by hand.
create table if not exists local_gateway.accounts (
  id text primary key,
  stage text not null default 'active',
  stage_since timestamptz,
  lacks_funds boolean not null default false,
  return_url text
);

-- Guarded, since altering a table would lock it against every other server that is running.
do $$ begin
  if to_regclass('local_gateway.changed_payments') is null then
    alter table local_gateway.payments
      add account text, add description text, add dispute text, add disputed_cents integer,
      -- When a shop or a bank last did something to it here.
      add changed_at timestamptz;
    create index changed_payments on local_gateway.payments (shop_id, changed_at) where changed_at is not null;
    create index on local_gateway.refunds (payment_id);
  end if;
end $$;

do $$ begin
  if to_regclass('local_gateway.lasting_cards') is null then
    -- Cards left for a hold in their owner's absence.
    create table local_gateway.lasting_cards (
      id text primary key default 'card_' || gen_random_uuid(),
      key text not null unique,
      method_token text not null unique,
      customer_id text not null,
      shop_id text not null,
      behaviour text not null,
      status text not null
    );
    create index on local_gateway.lasting_cards (customer_id);
    alter table local_gateway.payments add card_id text, add reason text not null default 'declined';
  end if;
end $$;
