-- What the operator reads in the database console. docs/operator.md has the statements.

create index on shops (created_at) where status = 'pending';

create view private.pending_shops as
select
  qr_slug as slug, name, address_text as address, lat, lng, legal_name, registration_number,
  shops.phone, shops.email, display_name as owner, identities.email as owner_email,
  (select count(*)::integer from products where shop_id = shops.id and visible) as products,
  hours <> '[]' and exists (select from slot_templates where shop_id = shops.id) as has_slots,
  payment_account, shops.created_at
from shops
join profiles on profiles.id = owner_id
join identities on profile_id = owner_id
where status = 'pending';

create view private.stuck_payments as
select
  operations.id as operation, operations.kind, operations.status, amount_cents, operations.created_at,
  operations.payment_ref, operations.payment_account, qr_slug as slug, shops.name as shop,
  orders.number as order_number, identities.email as customer_email
from payment_operations operations
join shops on shops.id = operations.shop_id
left join orders on orders.id = order_id
left join identities on profile_id = operations.customer_id
where operations.status = 'refused' or (
  ended_at is null and (
    operations.status = 'stuck'
    or (operations.status = 'pending' and operations.created_at < now() - interval '15 minutes')
  )
);

-- Under the order's lock: a change to the order at the same moment would overwrite due_at.
create function private.retry_refund(operation uuid) returns boolean language plpgsql as $$
declare
  refused_order uuid = (select order_id from public.payment_operations where id = operation);
begin
  perform pg_advisory_xact_lock(hashtextextended('order ' || refused_order, 0));
  update public.payment_operations set status = 'failed' where id = operation and status = 'refused';
  if not found then return false; end if;
  update public.orders set due_at = created_at where id = refused_order;
  return true;
end $$;
