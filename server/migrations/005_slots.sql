create table slot_templates (
  shop_id uuid not null references shops,
  weekday integer not null check (weekday between 0 and 6),
  start time not null,
  "end" time not null check ("end" > start),
  length_min integer not null check (length_min in (15, 30)),
  capacity integer not null check (capacity > 0),
  primary key (shop_id, weekday, start)
);
alter table slot_templates enable row level security;
grant select, insert, delete on slot_templates to butcher_user;
create policy with_shop on slot_templates for select to butcher_user
using ((select true from shops where id = shop_id));
create policy owner_adds on slot_templates for insert to butcher_user with check (app.owns(shop_id));
create policy owner_removes on slot_templates for delete to butcher_user using (app.owns(shop_id));

create table slot_closures (
  shop_id uuid not null references shops,
  date date not null,
  primary key (shop_id, date)
);
alter table slot_closures enable row level security;
grant select, insert, delete on slot_closures to butcher_user;
create policy with_shop on slot_closures for select to butcher_user
using ((select true from shops where id = shop_id));
create policy owner_adds on slot_closures for insert to butcher_user with check (app.owns(shop_id));
create policy owner_removes on slot_closures for delete to butcher_user using (app.owns(shop_id));

-- One place in one slot. The order may not exist yet: a checkout holds its place while the card is asked.
create table slot_bookings (
  order_id uuid not null,
  slot_start timestamptz not null,
  shop_id uuid not null,
  customer_id uuid not null,
  -- Null once the place is the order's for good.
  held_until timestamptz,
  primary key (order_id, slot_start)
);
create index on slot_bookings (shop_id, slot_start);
create index on slot_bookings (customer_id) where held_until is not null;
alter table slot_bookings enable row level security;
grant select on slot_bookings to butcher_user;
grant insert, update (held_until), delete on slot_bookings to butcher_clerk;
create policy parties on slot_bookings to butcher_user using (app.is_party(customer_id, shop_id));

-- Row rules hide other customers' bookings. This shows how many there are, and nothing else of them.
create function app.places_taken(shop uuid, since timestamptz, until timestamptz)
returns table (slot_start timestamptz, places integer)
language plpgsql stable security definer set search_path = '' rows 20 as $$
begin
  return query
  select booking.slot_start, count(*)::integer from public.slot_bookings booking
  where booking.shop_id = shop and booking.slot_start >= since and booking.slot_start < until
  group by booking.slot_start;
end $$;
grant execute on function app.places_taken to butcher_user;
