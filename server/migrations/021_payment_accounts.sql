-- The provider does not let payment_account take cards. The server writes it, from what the provider says.
alter table shops add cards_blocked boolean not null default false;
create trigger announce_cards after update on shops
for each row when (new.cards_blocked <> old.cards_blocked) execute function private.announce_shop();

-- Every account at the provider that a shop has had. Each is read in turn, for whatever no webhook told.
create table private.payment_accounts (
  id bigint generated always as identity primary key,
  shop_id uuid not null,
  payment_account text,
  -- All that changed there before this is in the ledger.
  read_until timestamptz,
  due_at timestamptz not null default 'epoch',
  created_at timestamptz not null default now(),
  unique nulls not distinct (shop_id, payment_account)
);
create index on private.payment_accounts (due_at);
alter table private.payment_accounts enable row level security;

insert into private.payment_accounts (shop_id, payment_account, created_at)
select shop_id, used.payment_account, shops.created_at
from private.gateway_customers used join shops on shops.id = shop_id
union select id, payment_account, created_at from shops where payment_account is not null;

-- An account that the operator records is taken to work until the provider, asked at once, says otherwise.
create function private.watch_new_account() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if new.cards_blocked = old.cards_blocked then new.cards_blocked = false; end if;
  insert into private.payment_accounts (shop_id, payment_account) values (new.id, new.payment_account)
  on conflict (shop_id, payment_account) do update set due_at = default;
  return new;
end $$;
create trigger watch_new_account before update on shops for each row
when (new.payment_account is distinct from old.payment_account) execute function private.watch_new_account();

-- For a gateway that needs no account, a shop is watched from its first card page.
create function private.watch_used_account() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.payment_accounts (shop_id, payment_account) values (new.shop_id, new.payment_account)
  on conflict do nothing;
  return null;
end $$;
create trigger watch_used_account after insert on private.gateway_customers
for each row execute function private.watch_used_account();

drop index ledger_shop_id_created_at_idx;
create index on ledger (shop_id, created_at)
where kind in ('capture', 'sale', 'refund', 'refund_failed', 'dispute_withdrawal', 'dispute_return');
create index on ledger (payment_ref) where kind in ('hold', 'sale');

alter table payment_steps
  -- The provider's id of a refund that the shop made there. The server only follows it.
  add refund_ref text,
  add awaits_funds boolean not null default false;

drop index one_step_in_flight;
create unique index one_step_in_flight on payment_steps (order_id, (
  case when kind = 'sale' or (kind = 'hold' and not abandoned) then kind
  else coalesce(refund_ref, payment_ref, id::text) end
)) where ended_at is null;

-- What each shop has been told. The money is in the ledger.
create table private.disputes (
  order_id uuid not null,
  dispute_ref text not null,
  is_open boolean not null,
  amount_cents integer not null,
  primary key (order_id, dispute_ref)
);
alter table private.disputes enable row level security;

create or replace view private.stuck_payments as
select
  step.id as operation, step.kind,
  case when step.status = 'waiting' and awaits_funds then 'awaiting_funds' else step.status end as status,
  amount_cents, step.created_at, step.payment_ref, step.payment_account, qr_slug as slug, shops.name as shop,
  orders.number as order_number, identities.email as customer_email
from payment_steps step
join shops on shops.id = step.shop_id
left join orders on orders.id = order_id
left join identities on profile_id = step.customer_id
where step.status = 'refused' or (
  ended_at is null and (
    step.status = 'stuck'
    or (step.status = 'pending' and step.created_at < now() - interval '15 minutes')
    or (step.kind = 'refund' and (awaits_funds or step.created_at < now() - interval '3 days'))
  )
);

create or replace view private.pending_shops as
select
  qr_slug as slug, name, address_text as address, lat, lng, legal_name, registration_number,
  shops.phone, shops.email, display_name as owner, identities.email as owner_email,
  (select count(*)::integer from products where shop_id = shops.id and visible) as products,
  hours <> '[]' and exists (select from slot_templates where shop_id = shops.id) as has_slots,
  payment_account, shops.created_at, cards_blocked
from shops
join profiles on profiles.id = owner_id
join identities on profile_id = owner_id
where status = 'pending';

-- A shop's two mails: to the operator when it is ready, and to its owner when it is approved.
create table private.approval_mails (
  id bigint generated always as identity primary key,
  shop_id uuid not null,
  to_owner boolean not null,
  -- Null once it is sent.
  due_at timestamptz default 'epoch',
  created_at timestamptz not null default now(),
  unique (shop_id, to_owner)
);
create index on private.approval_mails (due_at) where due_at is not null;
alter table private.approval_mails enable row level security;

create function private.mail_approval() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.approval_mails (shop_id, to_owner) values (new.id, true) on conflict do nothing;
  return null;
end $$;
create trigger mail_approval after update on shops for each row
when (old.status = 'pending' and new.status = 'approved') execute function private.mail_approval();
