create table messages (
  -- Made by the client, so that sending twice stores once.
  id uuid not null,
  order_id uuid not null references orders,
  customer_id uuid not null,
  shop_id uuid not null,
  sender_id uuid not null references identities on delete cascade,
  side text not null check (side in ('customer', 'shop')),
  body text not null,
  image_url text,
  created_at timestamptz not null,
  read_at timestamptz,
  primary key (order_id, id)
);
create index on messages (order_id, side) where read_at is null;
create index on messages (sender_id);
alter table messages enable row level security;
grant select on messages to butcher_user;
create policy parties on messages for select to butcher_user using (app.is_party(customer_id, shop_id));
