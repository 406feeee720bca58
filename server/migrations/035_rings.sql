-- When to look again at a new order's notification, and push it once more if nobody has seen the order.
alter table notifications add rings_at timestamptz;
create index on notifications (rings_at) where rings_at is not null;
