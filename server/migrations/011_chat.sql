create table messages (
  -- Made by the client, so that sending twice stores once.
  id uuid not null,
  order_id uuid not null references orders,
  customer_id uuid not null,
  shop_id uuid not null,
  -- The order of a conversation, which the clocks of two servers could not give.
  position bigint generated always as identity,
  sender_id uuid not null references identities on delete cascade,
  side text not null check (side in ('customer', 'shop')),
  body text not null,
  image_url text,
  created_at timestamptz not null,
  read_at timestamptz,
  primary key (order_id, id),
  constraint says_something check (body <> '' or image_url is not null)
);
create index on messages (order_id, position);
create index on messages (order_id, side) where read_at is null;
create index on messages (sender_id, created_at);
alter table messages enable row level security;
grant select on messages to butcher_user;
grant insert (id, order_id, customer_id, shop_id, sender_id, side, body, image_url, created_at), update (read_at)
  on messages to butcher_clerk;
create policy parties on messages for select to butcher_user using (app.is_party(customer_id, shop_id));
create policy sender on messages for insert to butcher_clerk with check (
  sender_id = app.user_id()
  and case side when 'customer' then customer_id = app.user_id() else app.works_at(shop_id) end
);
create policy fits_order on messages as restrictive for insert to butcher_user
with check (app.fits_order(order_id, customer_id, shop_id));
create policy addressee on messages for update to butcher_clerk
using (case side when 'shop' then customer_id = app.user_id() else app.works_at(shop_id) end);

-- PostgreSQL folds equal announcements of one transaction, so marking many messages read sends one event.
create function private.announce_messages() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.announce(
    private.members_of(coalesce(new.shop_id, old.shop_id)) || coalesce(new.customer_id, old.customer_id),
    json_build_object('type', 'messages_changed', 'orderId', coalesce(new.order_id, old.order_id))
  );
  return null;
end $$;
create trigger announce after insert or delete or update of read_at on messages
for each row execute function private.announce_messages();

-- Nobody but the operator reads a report, least of all the other side.
create table conversation_reports (
  id bigint generated always as identity primary key,
  order_id uuid not null references orders,
  customer_id uuid not null,
  shop_id uuid not null,
  reporter_id uuid not null references identities on delete cascade,
  side text not null check (side in ('customer', 'shop')),
  reason text not null,
  created_at timestamptz not null,
  -- Set by the operator, which takes the report out of the view below.
  handled_at timestamptz
);
create index on conversation_reports (reporter_id);
alter table conversation_reports enable row level security;
grant insert (order_id, customer_id, shop_id, reporter_id, side, reason, created_at)
  on conversation_reports to butcher_clerk;
create policy reporter on conversation_reports for insert to butcher_clerk with check (
  reporter_id = app.user_id()
  and case side when 'customer' then customer_id = app.user_id() else app.works_at(shop_id) end
);
create policy fits_order on conversation_reports as restrictive for insert to butcher_user
with check (app.fits_order(order_id, customer_id, shop_id));

create view private.reported_conversations as
select
  reports.id as report_id,
  reports.created_at as reported_at,
  reports.side as reported_by,
  reporter.email as reporter_email,
  reports.reason,
  reports.shop_id,
  shops.name as shop_name,
  reports.order_id,
  orders.number as order_number,
  customer.email as customer_email,
  (
    select coalesce(json_agg(
      json_build_object('at', created_at, 'from', side, 'text', body, 'photo', image_url) order by position
    ), '[]')
    from messages where order_id = reports.order_id
  ) as messages
from conversation_reports reports
join orders on orders.id = reports.order_id
join shops on shops.id = reports.shop_id
join identities reporter on reporter.profile_id = reports.reporter_id
left join identities customer on customer.profile_id = reports.customer_id
where reports.handled_at is null;
