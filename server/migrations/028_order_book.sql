-- Somebody who orders by telephone or at the counter. It is one shop's, and never matched to an account.
create table contacts (
  id uuid not null,
  shop_id uuid not null references shops,
  name text not null,
  phone text,
  -- The name as a search sees it, then the number's digits.
  search_key text not null,
  last_order_at timestamptz not null,
  primary key (shop_id, id)
);
create index on contacts (last_order_at);
alter table contacts enable row level security;
grant select on contacts to butcher_user;
grant insert, update (name, phone, search_key, last_order_at), delete on contacts to butcher_clerk;
create policy staff on contacts to butcher_user using (app.works_at(shop_id));

alter table orders
  alter customer_id drop not null,
  -- Null for an account's order, and once the contact is erased.
  add contact_id uuid,
  -- Set where no time was agreed. slot_start is then the start of that half of the day.
  add half_day text check (half_day in ('morning', 'afternoon')),
  add team_note text,
  add bag_place text,
  add if_missing text not null default 'ask' check (if_missing in ('ask', 'similar', 'leave_out')),
  -- The shop's amendment that waits for the customer's answer.
  add proposed_amendment_id uuid,
  add till_cents integer not null default 0 check (till_cents >= 0),
  -- The final amount whose supplement the customer last refused.
  add refused_cents integer,
  add ready_once_paid boolean not null default false,
  add foreign key (shop_id, contact_id) references contacts on delete set null (contact_id),
  add constraint for_one_person check (customer_id is null or contact_id is null),
  add constraint card_needs_account check (customer_id is not null or payment_method = 'till'),
  drop constraint orders_payment_method_check,
  add constraint orders_payment_method_check check (payment_method in ('hold', 'till')),
  drop constraint orders_state_check,
  add constraint orders_state_check check (state in (
    'requested', 'proposed', 'awaiting_payment', 'booked', 'paid', 'preparing', 'ready',
    'collected', 'uncollected', 'cancelled', 'declined'
  )),
  drop constraint orders_supplement_status_check,
  add constraint orders_supplement_status_check
    check (supplement_status in ('pending', 'refused', 'paid', 'waived', 'at_till')),
  drop constraint ready_is_paid_for,
  add constraint ready_is_paid_for check (
    state not in ('ready', 'collected', 'uncollected') or payment_method = 'till'
    or (taken_cents - surplus_cents + waived_cents + till_cents = final_cents) is true
  );
create index on orders (contact_id, created_at desc) where contact_id is not null;
grant update (contact_id, half_day, team_note, bag_place, if_missing, proposed_amendment_id, till_cents,
  refused_cents, ready_once_paid)
  on orders to butcher_clerk;
alter policy placed_by_customer on orders
with check (coalesce(customer_id = app.user_id(), app.works_at(shop_id)) and app.user_id() is not null);

alter table slot_bookings alter customer_id drop not null;
alter table order_events alter customer_id drop not null;
alter table order_lines
  alter customer_id drop not null,
  -- Zero for a free line that the till will price.
  drop constraint order_lines_price_cents_check,
  add constraint order_lines_price_cents_check check (price_cents >= 0) not valid;
grant update (note) on order_lines to butcher_clerk;
alter table order_amendments
  alter customer_id drop not null,
  -- Given with a checkout or a proposal's payment.
  add if_missing text,
  -- How a customer agreed to the shop's amendment. `beforehand` is by what they said at checkout.
  add consent text check (consent in ('app', 'telephone', 'counter', 'beforehand'));
grant update (consent) on order_amendments to butcher_clerk;

create or replace function app.fits_order(wanted_order uuid, customer uuid, shop uuid) returns boolean
language plpgsql stable security definer set search_path = '' as $$
begin
  return coalesce(
    (select customer_id is not distinct from customer and shop_id = shop from public.orders where id = wanted_order),
    case when customer is null then app.works_at(shop) else customer = app.user_id() end
  );
end $$;

-- A contact's orders stay, without a word about the person.
create function private.erase_contact() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  own uuid[] = array(select id from public.orders where contact_id = old.id and shop_id = old.shop_id);
begin
  update public.orders set team_note = null, updated_at = updated_at where id = any (own);
  update public.order_lines set note = null where order_id = any (own) and note is not null;
  update public.order_events set note = null where order_id = any (own) and note is not null;
  return old;
end $$;
create trigger erase before delete on contacts for each row execute function private.erase_contact();

alter table shops add hands_over_without_code boolean not null default false;
grant update (hands_over_without_code) on shops to butcher_user;
create trigger announce_handover after update of hands_over_without_code on shops
for each row execute function private.announce_shop();

create table private.wrong_code_searches (
  shop_id uuid primary key references shops,
  tries integer not null,
  expires_at timestamptz not null
);
alter table private.wrong_code_searches enable row level security;

-- The shop's orders that this code collects. Null after ten codes that found nothing within 15 minutes.
create function app.find_by_pickup_code(shop uuid, attempt text, at timestamptz) returns uuid[]
language plpgsql security definer set search_path = '' as $$
declare
  wrong_tries integer;
  matching uuid[];
begin
  if app.works_at(shop) is not true then raise insufficient_privilege; end if;
  insert into private.wrong_code_searches as searches values (shop, 0, at)
  on conflict (shop_id) do update set tries = case when searches.expires_at > at then searches.tries else 0 end
  returning tries into wrong_tries;
  if wrong_tries >= 10 then return null; end if;

  matching = array(
    select id from public.orders
    where shop_id = shop and (closed_at is null or state = 'uncollected')
      and attempt = (select code from public.pickup_codes where order_id = id)
  );
  if cardinality(matching) = 0 then
    update private.wrong_code_searches
    set tries = tries + 1, expires_at = case when tries = 0 then at + interval '15 minutes' else expires_at end
    where shop_id = shop;
  end if;
  return matching;
end $$;
grant execute on function app.find_by_pickup_code to butcher_clerk;
create index uncollected_orders on orders (shop_id, slot_start) where state = 'uncollected';
