alter table products
  -- The shop's own word, spelled one way throughout the shop.
  add family text,
  add choices jsonb not null default '[]',
  -- In whatever the product's stepper counts: grams or pieces.
  add usual_quantity integer check (usual_quantity > 0),
  -- Not unique: a scale may have one key for two products.
  add code text,
  add notice_hours integer check (notice_hours > 0),
  -- Null for every day.
  add weekdays integer[] check (cardinality(weekdays) > 0 and weekdays <@ '{0, 1, 2, 3, 4, 5, 6}'),
  add alcohol boolean not null default false;
grant update (family, choices, usual_quantity, code, notice_hours, weekdays, alcohol) on products to butcher_user;

alter table boxes
  add origin text,
  add notice_hours integer check (notice_hours > 0),
  add weekdays integer[] check (cardinality(weekdays) > 0 and weekdays <@ '{0, 1, 2, 3, 4, 5, 6}'),
  add alcohol boolean not null default false;
grant update (origin, notice_hours, weekdays, alcohol) on boxes to butcher_user;

-- Only an order: a family exists for as long as a product names it.
alter table shops add family_order text[] not null default '{}';

-- Staff keep the catalog, and may change nothing else of the shop's row.
create function app.order_families(shop_id uuid, families text[]) returns void
language sql security definer set search_path = ''
begin atomic
  update public.shops set family_order = families, catalog_stamp = now() || ' ' || pg_current_xact_id()
  where id = shop_id and app.works_at(shop_id) and family_order <> families;
end;
grant execute on function app.order_families to butcher_user;

create function private.announce_catalog() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.announce(private.members_of(new.id), json_build_object('type', 'catalog_changed', 'shopId', new.id));
  return null;
end $$;
create trigger announce_catalog after update of catalog_stamp on shops
for each row execute function private.announce_catalog();

alter table order_lines
  add family text,
  add code text,
  add alcohol boolean not null default false,
  -- Those that the customer chose.
  add choices text[] not null default '{}';

update order_amendments set lines = (
  select coalesce(jsonb_agg('{"family": null, "code": null, "alcohol": false, "choices": []}' || line order by position), '[]')
  from jsonb_array_elements(lines) with ordinality as listed (line, position)
) where lines is not null;
