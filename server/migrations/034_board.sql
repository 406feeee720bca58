-- The board shows an unread message even once its order is closed.
create index unread_by_shop on messages (shop_id) where read_at is null and side = 'customer';

-- For the board's search: the accounts behind a shop's open orders and its latest ones.
-- The row rule of profiles would be asked once for every customer; this asks once.
drop function app.latest_customers;
create function app.latest_customers(shop uuid, order_count integer)
returns table (number integer, is_open boolean, name text, phone text)
language plpgsql stable security definer set search_path = '' as $$
begin
  if app.works_at(shop) is not true then raise insufficient_privilege; end if;
  return query
  select searched.number, searched.closed_at is null, customer.display_name, customer.phone
  from (
    (select orders.number, closed_at, customer_id from public.orders
     where shop_id = shop order by orders.number desc limit order_count)
    union
    select orders.number, closed_at, customer_id from public.orders where shop_id = shop and closed_at is null
  ) searched,
  lateral (select display_name, profiles.phone from public.profiles where id = customer_id offset 0) customer;
end $$;
grant execute on function app.latest_customers to butcher_user;
