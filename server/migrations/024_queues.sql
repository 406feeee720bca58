-- One person's push for one notification. Its devices and its words are read only when it is sent.
create table private.unsent_pushes (
  id bigint generated always as identity primary key,
  notification_id bigint not null references notifications on delete cascade,
  profile_id uuid not null,
  is_urgent boolean not null,
  tries integer not null default 0,
  last_error text,
  created_at timestamptz not null,
  due_at timestamptz not null,
  unique (notification_id, profile_id)
);
create index on private.unsent_pushes (is_urgent, due_at);
alter table private.unsent_pushes enable row level security;

-- A notification that had reached some of a shop's people still goes to the others alone.
with half_served as (
  update notifications set due_at = null where due_at is not null and served_ids <> '{}' returning *
)
insert into private.unsent_pushes (notification_id, profile_id, is_urgent, created_at, due_at)
select id, reader, true, created_at, created_at
from half_served, unnest(private.members_of(shop_id)) reader
where side = 'shop' and reader <> all (served_ids);
alter table notifications drop served_ids, add tries integer not null default 0, add last_error text;

alter table private.pending_mails
  add is_urgent boolean not null default false, add tries integer not null default 0, add last_error text;
drop index private.pending_mails_due_at_idx;
create index on private.pending_mails (is_urgent, due_at);
create index on private.pending_mails (profile_id);

alter table private.pending_pushes add tries integer not null default 0, add last_error text;
create index on private.pending_pushes (notification_id);

alter table private.deleted_photos
  add tries integer not null default 0,
  add last_error text,
  add created_at timestamptz not null default now(),
  add due_at timestamptz not null default 'epoch';
create index on private.deleted_photos (due_at);

create view private.failing_work as
select work.kind, event as about, qr_slug as slug, number as order_number, work.tries, work.last_error, work.created_at,
  work.due_at as next_try
from (
  select 'notification' as kind, id as notification_id, tries, last_error, created_at, due_at
  from notifications where due_at is not null
  union all select 'push', notification_id, tries, last_error, created_at, due_at from private.unsent_pushes
  union all select 'push receipt', notification_id, tries, last_error, created_at, due_at from private.pending_pushes
  union all select 'mail', notification_id, tries, last_error, created_at, due_at from private.pending_mails
) work
join notifications on notifications.id = notification_id
join orders on orders.id = order_id
join shops on shops.id = orders.shop_id
where work.tries > 0
union all
select 'photo removal', id::text, null, null, tries, last_error, created_at, due_at
from private.deleted_photos where tries > 0;
