create table profiles (
  id uuid primary key default gen_random_uuid(),
  role text not null check (role in ('customer', 'butcher')),
  -- Empty once the account is deleted: its orders stay, without a name.
  display_name text not null,
  phone text,
  language text not null check (language in ('fr', 'en')),
  push_enabled boolean not null default true,
  created_at timestamptz not null default now(),
  deleted_at timestamptz
);
alter table profiles enable row level security;
grant select, update (display_name, phone, language, push_enabled) on profiles to butcher_user;
create policy own on profiles to butcher_user using (id = app.user_id());

create function private.announce_profile() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.announce(array[new.id], json_build_object('type', 'account_changed'));
  return null;
end $$;
create trigger announce after update of display_name, phone, push_enabled on profiles
for each row when (new.deleted_at is null) execute function private.announce_profile();

-- Apart from profiles because a shop sees its customers' names but not their addresses.
create table identities (
  profile_id uuid primary key references profiles,
  email text not null unique check (email = lower(email))
);
alter table identities enable row level security;
grant select on identities to butcher_user;
create policy own on identities for select to butcher_user using (profile_id = app.user_id());

create table private.sessions (
  id uuid primary key default gen_random_uuid(),
  profile_id uuid not null references identities on delete cascade,
  expires_at timestamptz not null
);
create index on private.sessions (profile_id);
create index on private.sessions (expires_at);
alter table private.sessions enable row level security;

create function private.announce_session_end() returns trigger language plpgsql as $$
begin
  perform pg_notify('realtime', json_build_object('endedSession', old.id, 'audience', array[old.profile_id])::text);
  return null;
end $$;
create trigger announce after delete on private.sessions
for each row execute function private.announce_session_end();

create table private.sign_in_codes (
  email text primary key,
  code_hash text not null,
  tries integer not null default 0,
  expires_at timestamptz not null
);
alter table private.sign_in_codes enable row level security;

create table passkeys (
  id text primary key,
  profile_id uuid not null references identities on delete cascade,
  public_key bytea not null,
  counter bigint not null,
  created_at timestamptz not null,
  last_used_at timestamptz
);
create index on passkeys (profile_id);
alter table passkeys enable row level security;
grant select (id, profile_id, created_at, last_used_at), delete on passkeys to butcher_user;
create policy own on passkeys to butcher_user using (profile_id = app.user_id());

create table private.passkey_challenges (
  id uuid primary key default gen_random_uuid(),
  -- Null when signing in; set when adding a passkey.
  profile_id uuid references identities on delete cascade,
  challenge text not null,
  expires_at timestamptz not null
);
alter table private.passkey_challenges enable row level security;

create table private.rate_limits (
  key text primary key,
  uses integer not null,
  expires_at timestamptz not null
);
alter table private.rate_limits enable row level security;
