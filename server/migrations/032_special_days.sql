-- Dates with their own hours and slots, under one name. Past ones stay, to be copied.
create table special_days (
  id uuid not null,
  shop_id uuid not null references shops,
  version integer not null,
  name text not null,
  -- In order of date.
  days jsonb not null,
  -- From when and until when customers order. Null for the usual week.
  ordering jsonb,
  -- No foreign keys: each is a product or a box, and one that is deleted simply matches nothing.
  only_item_ids uuid[] not null,
  left_out_item_ids uuid[] not null,
  limits jsonb not null,
  primary key (shop_id, id)
);
alter table special_days enable row level security;
grant select, insert, delete on special_days to butcher_user;
create policy with_shop on special_days for select to butcher_user
using ((select true from shops where id = shop_id));
create policy owner_adds on special_days for insert to butcher_user with check (app.owns(shop_id));
create policy owner_removes on special_days for delete to butcher_user using (app.owns(shop_id));
create trigger announce_settings after insert or delete on special_days
for each row execute function private.announce_settings('shop_id');

alter table shops add daily_limits jsonb not null default '[]';
grant update (daily_limits) on shops to butcher_user;
create trigger announce_limits after update of daily_limits on shops
for each row execute function private.announce_settings('id');

create index undecided_amendments on order_amendments (shop_id) where decision is null;

-- How much of a shop's limited items is taken for each date that still matters `today`. An order takes what its
-- lines hold, or what it asks for while an amendment waits, so nothing has to be given back. Row rules hide other
-- customers' orders: this shows their totals, and nothing else of them. The caller may leave out its own.
create function app.quantities_taken(shop uuid, today date, left_out uuid[])
returns table (item_id uuid, date date, qty integer, grams integer)
language plpgsql stable security definer set search_path = '' rows 20 as $$
declare
  items uuid[];
  since timestamptz;
begin
  select array_agg((item ->> 'itemId')::uuid), least(today, min(first_date))::timestamp at time zone 'Europe/Paris'
  into items, since
  from (
    select daily_limits, today from public.shops where id = shop
    union all
    select limits, (days -> 0 ->> 'date')::date from public.special_days
    where shop_id = shop and (days -> -1 ->> 'date')::date >= today
  ) as limited (limits, first_date), jsonb_array_elements(limited.limits) item;
  if items is null then return; end if;

  return query
  with wanted (order_id, customer_id, amendment_id, slot_start, item, qty, grams) as (
    select orders.id, orders.customer_id, null::uuid, slot_start, coalesce(product_id, box_id), line.qty, line.grams
    from public.orders join public.order_lines line on line.order_id = orders.id
    where orders.shop_id = shop and slot_start >= since and state not in ('cancelled', 'declined')
    union all
    select order_id, customer_id, id, slot_after, coalesce("productId", "boxId"), line.qty, line.grams
    from public.order_amendments,
      jsonb_to_recordset(lines) as line ("productId" uuid, "boxId" uuid, qty integer, grams integer)
    where shop_id = shop and decision is null
  ), by_terms as (
    select order_id, item, (slot_start at time zone 'Europe/Paris')::date as day,
      sum(wanted.qty) as qty, sum(wanted.grams) as grams
    from wanted
    where item = any (items)
      and case when order_id = any (left_out) then app.is_party(customer_id, shop) is not true else true end
    group by order_id, amendment_id, item, day
  ), by_order as (
    select item, day, max(by_terms.qty) as qty, max(by_terms.grams) as grams from by_terms group by order_id, item, day
  )
  select item, day, sum(by_order.qty)::integer, coalesce(sum(by_order.grams), 0)::integer from by_order group by item, day;
end $$;
grant execute on function app.quantities_taken to butcher_user;
