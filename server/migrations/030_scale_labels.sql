-- How a shop's scale lays out its barcodes.
create table scale_layouts (
  shop_id uuid primary key references shops,
  code_digits integer not null check (code_digits in (4, 5)),
  has_inner_check boolean not null,
  unit text not null check (unit in ('grams', 'euros', 'francs'))
);
alter table scale_layouts enable row level security;
grant select, insert, update (code_digits, has_inner_check, unit) on scale_layouts to butcher_user;
create policy staff on scale_layouts to butcher_user using (app.works_at(shop_id));
create trigger announce_settings after insert or update on scale_layouts
for each row execute function private.announce_settings('shop_id');

-- A code that staff matched to a product, beside the one that the catalog may give it.
create table scale_codes (
  shop_id uuid not null references shops,
  code integer not null,
  product_id uuid not null references products on delete cascade,
  primary key (shop_id, code, product_id)
);
create index on scale_codes (product_id);
alter table scale_codes enable row level security;
grant select, insert, delete on scale_codes to butcher_user;
create policy staff on scale_codes to butcher_user using (app.works_at(shop_id))
with check (app.works_at(shop_id) and shop_id = (select shop_id from products where id = product_id));
create trigger announce_settings after insert or delete on scale_codes
for each row execute function private.announce_settings('shop_id');

-- The labels that add up to a weight. They count for as long as the line has that very weight.
create table scanned_weights (
  order_id uuid not null references orders,
  line_id uuid not null,
  grams integer not null,
  shop_id uuid not null,
  labels jsonb not null,
  primary key (order_id, line_id, grams)
);
alter table scanned_weights enable row level security;
grant select, insert, update (labels) on scanned_weights to butcher_user;
create policy staff on scanned_weights to butcher_user using (app.works_at(shop_id))
with check (app.works_at(shop_id) and shop_id = (select shop_id from orders where id = order_id));
create trigger announce after insert or update on scanned_weights
for each row execute function private.announce_order_to_staff();
