-- Who each customer is at each shop's Stripe account. No role that serves requests may use this schema.
create table customers (
  customer_id uuid not null,
  shop_id uuid not null,
  payment_account text not null,
  stripe_id text not null,
  primary key (customer_id, shop_id, payment_account)
);
alter table customers enable row level security;
alter table migrations enable row level security;
