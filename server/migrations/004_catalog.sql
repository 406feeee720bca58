create table products (
  id uuid primary key default gen_random_uuid(),
  shop_id uuid not null references shops,
  name text collate french not null,
  section text not null check (section in ('everyday', 'grill', 'family', 'gift')),
  pricing_mode text not null check (pricing_mode in ('unit', 'weight')),
  unit_price_cents integer not null default 0,
  price_per_kg_cents integer check (price_per_kg_cents > 0),
  min_grams integer check (min_grams > 0),
  piece_grams integer check (piece_grams > 0),
  vat_rate integer not null default 550 check (vat_rate in (550, 1000, 2000)),
  description text,
  origin text,
  -- Empty says "none"; null says "not stated".
  allergens text[],
  photo_url text,
  sold_out_on date,
  visible boolean not null default true,
  constraint price_fits_mode check (
    case pricing_mode
      when 'unit' then unit_price_cents > 0 and num_nonnulls(price_per_kg_cents, min_grams, piece_grams) = 0
      else unit_price_cents = 0 and price_per_kg_cents is not null
    end
  )
);
create index on products (shop_id, name);
alter table products enable row level security;
grant select, insert, delete, update (
  name, section, pricing_mode, unit_price_cents, price_per_kg_cents, min_grams, piece_grams, vat_rate,
  description, origin, allergens, photo_url, sold_out_on, visible
) on products to butcher_user;
create policy staff on products to butcher_user using (app.works_at(shop_id));
-- A scalar subquery, because the planner may answer EXISTS by hashing every shop in the country.
create policy on_sale on products for select to butcher_user
using (visible and (select status = 'approved' from shops where id = shop_id));

create table boxes (
  id uuid primary key default gen_random_uuid(),
  shop_id uuid not null references shops,
  name text collate french not null,
  description text,
  price_per_guest_cents integer not null check (price_per_guest_cents > 0),
  min_guests integer not null check (min_guests > 0),
  max_guests integer not null check (max_guests >= min_guests),
  contents jsonb not null default '[]',
  vat_rate integer not null default 550 check (vat_rate in (550, 1000, 2000)),
  allergens text[],
  photo_url text,
  sold_out_on date,
  visible boolean not null default true
);
create index on boxes (shop_id, name);
alter table boxes enable row level security;
grant select, insert, delete, update (
  name, description, price_per_guest_cents, min_guests, max_guests, contents, vat_rate, allergens,
  photo_url, sold_out_on, visible
) on boxes to butcher_user;
create policy staff on boxes to butcher_user using (app.works_at(shop_id));
create policy on_sale on boxes for select to butcher_user
using (visible and (select status = 'approved' from shops where id = shop_id));

-- Servers keep a catalog's JSON for as long as its stamp stands. The stamp is the last writer's transaction.
create function private.stamp_catalog() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.shops set catalog_stamp = now() || ' ' || pg_current_xact_id()
  where id in (old.shop_id, new.shop_id) and catalog_stamp <> now() || ' ' || pg_current_xact_id();
  return null;
end $$;
-- At commit, once the items' own locks are all taken, so that two writers cannot deadlock over the shop.
create constraint trigger stamp after insert or update or delete on products
initially deferred for each row execute function private.stamp_catalog();
create constraint trigger stamp after insert or update or delete on boxes
initially deferred for each row execute function private.stamp_catalog();
