-- One row for each event and side, written in the order's own transaction and delivered afterwards.
create table notifications (
  id bigint generated always as identity primary key,
  order_id uuid not null references orders,
  customer_id uuid not null,
  shop_id uuid not null,
  side text not null check (side in ('customer', 'shop')),
  event text not null,
  receipt_id uuid references receipts,
  actor_id uuid default app.user_id(),
  -- The customer or shop whose list shows it. Null for those that would only repeat what the app has shown.
  inbox_id uuid generated always as (
    case
      when event in ('order_confirmed', 'receipt_issued', 'order_unseen') then null
      when side = 'customer' then customer_id
      else shop_id
    end
  ) stored,
  created_at timestamptz not null,
  read_at timestamptz,
  -- The people whom the next try must leave out.
  served_ids uuid[] not null default '{}',
  -- When to try delivering it; null once that is done.
  due_at timestamptz
);
create index on notifications (due_at) where due_at is not null;
create index on notifications (inbox_id, id) where inbox_id is not null;
create index on notifications (inbox_id, id) where inbox_id is not null and read_at is null;
alter table notifications enable row level security;
grant select, update (read_at) on notifications to butcher_user;
grant insert (order_id, customer_id, shop_id, side, event, receipt_id, created_at, due_at)
  on notifications to butcher_clerk;
create policy addressee on notifications to butcher_user
using (case side when 'customer' then customer_id = app.user_id() else app.works_at(shop_id) end);
create policy parties_write on notifications for insert to butcher_clerk
with check (app.is_party(customer_id, shop_id));
create policy fits_order on notifications as restrictive for insert to butcher_user
with check (app.fits_order(order_id, customer_id, shop_id));

create function private.announce_notification() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.announce(
    case new.side when 'customer' then array[new.customer_id] else private.members_of(new.shop_id) end,
    json_build_object('type', 'notification', 'orderId', new.order_id)
  );
  return null;
end $$;
create trigger announce after insert on notifications
for each row execute function private.announce_notification();

-- A token belongs to a session, so that it goes when that ends, however it does.
create table private.device_tokens (
  id uuid primary key default gen_random_uuid(),
  session_id uuid not null unique references private.sessions on delete cascade,
  profile_id uuid not null,
  token text not null unique,
  platform text not null check (platform in ('ios', 'android'))
);
create index on private.device_tokens (profile_id);
alter table private.device_tokens enable row level security;

-- One person's pushes for one notification, until the push service has said whether they arrived.
create table private.pending_pushes (
  id bigint generated always as identity primary key,
  notification_id bigint not null references notifications on delete cascade,
  profile_id uuid not null,
  -- In step: one receipt for each device.
  device_ids uuid[] not null,
  receipt_ids text[] not null,
  created_at timestamptz not null,
  due_at timestamptz not null
);
create index on private.pending_pushes (due_at);
alter table private.pending_pushes enable row level security;

-- A mail that is still to be sent. It is written only then, so that no address or text waits here.
create table private.pending_mails (
  id bigint generated always as identity primary key,
  notification_id bigint not null references notifications on delete cascade,
  profile_id uuid not null,
  created_at timestamptz not null,
  due_at timestamptz not null,
  unique (notification_id, profile_id)
);
create index on private.pending_mails (due_at);
alter table private.pending_mails enable row level security;
