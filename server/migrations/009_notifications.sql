-- One row for each event and side, written in the order's own transaction and delivered afterwards.
create table notifications (
  id bigint generated always as identity primary key,
  order_id uuid not null references orders,
  customer_id uuid not null,
  shop_id uuid not null,
  side text not null check (side in ('customer', 'shop')),
  event text not null,
  receipt_id uuid references receipts,
  created_at timestamptz not null,
  read_at timestamptz,
  -- When to try delivering it; null once that is done.
  due_at timestamptz
);
create index on notifications (due_at) where due_at is not null;
alter table notifications enable row level security;
grant select, update (read_at) on notifications to butcher_user;
grant insert on notifications to butcher_clerk;
create policy addressee on notifications to butcher_user
using (case side when 'customer' then customer_id = app.user_id() else app.works_at(shop_id) end);
create policy parties_write on notifications for insert to butcher_clerk
with check (app.is_party(customer_id, shop_id));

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
