-- A portion that was ticked off on the cutting list. Lines are rewritten as they change, so no key names one.
create table cut_portions (
  order_id uuid not null references orders,
  line_id uuid not null,
  -- 0 is the line itself, and from 1 come the things in its box.
  part integer not null,
  shop_id uuid not null,
  -- A digest of what was asked for when it was cut. It keeps no word of the customer's.
  terms text not null,
  primary key (order_id, line_id, part)
);
alter table cut_portions enable row level security;
grant select, insert, update (terms), delete on cut_portions to butcher_user;
create policy staff on cut_portions to butcher_user using (app.works_at(shop_id))
with check (app.works_at(shop_id) and shop_id = (select shop_id from orders where id = order_id));

-- For what only the shop sees of an order.
create function private.announce_order_to_staff() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.announce(
    private.members_of(coalesce(new.shop_id, old.shop_id)),
    json_build_object('type', 'order_changed', 'orderId', coalesce(new.order_id, old.order_id))
  );
  return null;
end $$;
create trigger announce after insert or update or delete on cut_portions
for each row execute function private.announce_order_to_staff();
