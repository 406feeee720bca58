create extension if not exists cube;
-- Where the owner is a superuser, the default that keeps functions private covers the extension's too.
set local client_min_messages = error;
grant execute on all functions in schema public to butcher_user;

create table shops (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null unique references profiles,
  status text not null default 'pending' check (status in ('pending', 'approved', 'suspended')),
  qr_slug text not null unique default substr(replace(gen_random_uuid()::text, '-', ''), 1, 10),
  name text not null default '',
  address_text text not null default '',
  lat double precision,
  lng double precision,
  -- On the unit sphere, where the nearest by straight line is the nearest by great circle.
  position cube generated always as (
    case when lat is not null then cube(array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]) end
  ) stored,
  photo_url text,
  hours jsonb not null default '[]',
  phone text,
  email text,
  legal_name text,
  registration_number text,
  -- The shop's own account with the payment provider, recorded by the operator.
  payment_account text,
  paused boolean not null default false,
  catalog_stamp text not null default '',
  created_at timestamptz not null default now(),
  constraint pin_is_whole check ((lat is null) = (lng is null)),
  constraint approved_shop_has_name_and_pin check (status <> 'approved' or (name <> '' and lat is not null))
);
create index on shops using gist (position) where status = 'approved';
create index on shops (id) where status = 'suspended';
create collation french (provider = icu, locale = 'fr');
create index on shops (name collate french, id) where status = 'approved';
alter table shops enable row level security;
grant select on shops to butcher_user;
grant update (name, address_text, lat, lng, photo_url, hours, phone, email, legal_name, registration_number)
  on shops to butcher_user;
create policy listed on shops for select to butcher_user using (status = 'approved' or app.works_at(id));
create policy owner_edits on shops for update to butcher_user using (owner_id = app.user_id());

-- Printed posters carry the slug.
create function private.refuse_new_slug() returns trigger language plpgsql as $$
begin
  raise insufficient_privilege using message = 'a shop''s slug never changes';
end $$;
create trigger slug_never_changes before update on shops
for each row when (new.qr_slug <> old.qr_slug) execute function private.refuse_new_slug();

-- A function, because a row rule that let staff pause the shop would let them edit its other columns too.
create function app.pause_shop(shop uuid, is_paused boolean) returns void
language plpgsql security definer set search_path = '' as $$
begin
  update public.shops set paused = is_paused where id = shop and app.works_at(shop);
  if not found then raise insufficient_privilege; end if;
end $$;
grant execute on function app.pause_shop to butcher_user;

create function app.owns(shop_id uuid) returns boolean language sql stable
return exists (select from shops where id = shop_id and owner_id = app.user_id());
grant execute on function app.owns to butcher_user;

-- Everybody who works at a shop, its owner included.
create table shop_members (
  shop_id uuid not null references shops,
  profile_id uuid not null references identities on delete cascade,
  primary key (profile_id, shop_id)
);
create index on shop_members (shop_id);
alter table shop_members enable row level security;
grant select, delete on shop_members to butcher_user;
create policy colleagues on shop_members for select to butcher_user using (app.works_at(shop_id));
create policy owner_removes_others on shop_members for delete to butcher_user
using (profile_id <> app.user_id() and app.owns(shop_id));
create policy staff_leave on shop_members for delete to butcher_user
using (profile_id = app.user_id() and not app.owns(shop_id));

create function private.members_of(shop uuid) returns uuid[] language plpgsql stable as $$
begin
  return array(select profile_id from public.shop_members where shop_id = shop);
end $$;

create function private.announce_accounts(audience uuid[]) returns void language sql
return private.announce(audience, '{"type": "account_changed"}');

create function private.announce_shop() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.announce_accounts(private.members_of(new.id));
  return null;
end $$;
create trigger announce after update of name, status, paused, payment_account on shops
for each row execute function private.announce_shop();

create function private.announce_membership() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  member public.shop_members = coalesce(new, old);
begin
  perform private.announce_accounts(private.members_of(member.shop_id) || member.profile_id);
  return null;
end $$;
create trigger announce after insert or delete on shop_members
for each row execute function private.announce_membership();

-- Opens a request: checks that the session still stands, then tells the row rules who is asking.
create function app.enter(profile uuid, session uuid, at timestamptz) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform
    set_config('app.user_id', profile::text, true),
    set_config('app.shop_ids', array(select shop_id from public.shop_members where profile_id = profile)::text, true)
  from private.sessions where id = session and profile_id = profile and expires_at > at;
  if not found then
    raise 'the session has ended' using errcode = 'BO401';
  end if;
end $$;
grant execute on function app.enter to butcher_user;

create table private.shop_counters (
  shop_id uuid not null references shops,
  series text not null,
  last_number integer not null,
  primary key (shop_id, series)
);
alter table private.shop_counters enable row level security;

-- A sequence would skip a number whenever a transaction rolls back; a row does not.
create function private.next_number(shop uuid, wanted_series text) returns integer language plpgsql as $$
declare
  number integer;
begin
  insert into private.shop_counters as counter values (shop, wanted_series, 1)
  on conflict (shop_id, series) do update set last_number = counter.last_number + 1
  returning last_number into number;
  return number;
end $$;
