create table photos (
  id uuid primary key default gen_random_uuid(),
  url text not null unique generated always as ('/photos/' || id::text) stored,
  shop_id uuid not null references shops,
  -- These three are set for a chat photo. A public one is its shop's, whoever uploaded it.
  order_id uuid references orders,
  customer_id uuid,
  sender_id uuid references identities on delete cascade,
  -- Set when it is new, and whenever something stops showing it. The sweep looks at no other row.
  may_be_unused boolean not null default true,
  created_at timestamptz not null,
  constraint public_or_chat check (num_nulls(order_id, customer_id, sender_id) in (0, 3))
);
create index on photos (sender_id) where sender_id is not null;
create index on photos (created_at) where may_be_unused;
alter table photos enable row level security;
grant select on photos to butcher_user;
grant insert (shop_id, order_id, customer_id, sender_id, created_at) on photos to butcher_clerk;
create policy parties on photos for select to butcher_user using (app.is_party(customer_id, shop_id));
create policy uploader on photos for insert to butcher_clerk
with check (app.is_party(customer_id, shop_id) and (sender_id is null or sender_id = app.user_id()));
create policy fits_order on photos as restrictive for insert to butcher_user
with check (order_id is null or app.fits_order(order_id, customer_id, shop_id));

create function private.release_photo() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if old.photo_url is distinct from new.photo_url then
    update public.photos set may_be_unused = true where url = old.photo_url;
  end if;
  return null;
end $$;
create trigger release_photo after delete or update of photo_url on shops
for each row execute function private.release_photo();
create trigger release_photo after delete or update of photo_url on products
for each row execute function private.release_photo();
create trigger release_photo after delete or update of photo_url on boxes
for each row execute function private.release_photo();

-- Photos whose row is gone, however it went, and whose files are still to be removed.
create table private.deleted_photos (id uuid primary key);
alter table private.deleted_photos enable row level security;

create function private.note_deleted_photo() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.deleted_photos values (old.id);
  return null;
end $$;
create trigger note_deletion after delete on photos
for each row execute function private.note_deleted_photo();
