-- Every checkout and request begins by holding a place, under its customer's lock. One that was let in
-- just before its customer, or the shop's owner, deleted their account stops here.
create function private.refuse_deleted_party() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  deleted uuid;
begin
  perform pg_advisory_xact_lock_shared(hashtextextended('bookings ' || new.shop_id, 0));
  select id into deleted from public.profiles
  where id in (new.customer_id, (select owner_id from public.shops where id = new.shop_id))
    and deleted_at is not null;
  if deleted = new.customer_id then raise 'the session has ended' using errcode = 'BO401'; end if;
  if found then raise insufficient_privilege; end if;
  return new;
end $$;
create trigger refuse_deleted_party before insert on slot_bookings
for each row when (new.held_until is not null) execute function private.refuse_deleted_party();

-- Where the gateway may hold a customer's card: wherever a card page was opened, paid or not.
create table private.gateway_customers (
  id bigint generated always as identity primary key,
  customer_id uuid not null,
  shop_id uuid not null,
  payment_account text,
  -- When to ask the gateway to forget them. Null until the account is deleted.
  due_at timestamptz,
  unique nulls not distinct (customer_id, shop_id, payment_account)
);
create index on private.gateway_customers (due_at) where due_at is not null;
alter table private.gateway_customers enable row level security;

create function private.note_gateway_customer() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.gateway_customers (customer_id, shop_id, payment_account)
  select new.customer_id, id, payment_account from public.shops where id = new.shop_id
  on conflict do nothing;
  return null;
end $$;
create trigger note_gateway_customer after insert on payment_sessions
for each row execute function private.note_gateway_customer();
