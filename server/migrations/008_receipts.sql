-- Receipts and credit notes are billing records: unalterable, and free of anything that names the customer.
create table receipts (
  id uuid primary key,
  order_id uuid not null references orders,
  customer_id uuid not null,
  shop_id uuid not null,
  kind text not null check (kind in ('receipt', 'credit_note')),
  -- Set by the trigger below.
  number integer not null default 0,
  total_cents integer not null check (total_cents > 0),
  vat jsonb not null,
  seller jsonb not null,
  lines jsonb not null,
  waived_cents integer not null,
  issued_at timestamptz not null,
  unique (shop_id, kind, number)
);
create index on receipts (order_id);
create trigger append_only before update or delete or truncate on receipts
execute function private.refuse_change();
alter table receipts enable row level security;
grant select on receipts to butcher_user;
grant insert on receipts to butcher_clerk;
create policy parties on receipts to butcher_user using (app.is_party(customer_id, shop_id));
create policy fits_order on receipts as restrictive for insert to butcher_clerk
with check (app.fits_order(order_id, customer_id, shop_id));

create function private.number_receipt() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  new.number = private.next_number(new.shop_id, new.kind);
  return new;
end $$;
create trigger number before insert on receipts for each row execute function private.number_receipt();
