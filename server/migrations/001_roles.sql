-- The user that runs migrations owns every table and is used for sign-in and background jobs.
-- Requests run as one of two roles that row rules bind:
--   butcher_user   what a person may read, and the little that they may write as they please
--   butcher_clerk  the same person, writing orders and money through the server's rules
-- Roles belong to the whole cluster: an administrator may have made them, or another database may be
-- making them at this moment.
do $$
declare
  name text;
begin
  foreach name in array array['butcher_user', 'butcher_clerk'] loop
    begin
      if to_regrole(name) is null then
        execute format('create role %I nologin', name);
      end if;
    exception when duplicate_object or unique_violation then null;
    end;
    begin
      -- Not 'member': since PostgreSQL 16, whoever makes a role is a member that cannot act as it.
      if not pg_has_role(name, 'usage') then
        execute format('grant %I to current_user', name);
      end if;
    exception when unique_violation then null;
    end;
  end loop;
  begin
    if not pg_has_role('butcher_clerk', 'butcher_user', 'usage') then
      grant butcher_user to butcher_clerk;
    end if;
  exception when unique_violation then null;
  end;

  -- The owner of another deployment on this cluster holds the same two roles.
  execute format('revoke connect on database %I from public', current_database());
exception when insufficient_privilege then
  raise insufficient_privilege using message = format(
    '%1$I needs CREATEROLE or, where the roles exist already: grant butcher_user, butcher_clerk to %1$I',
    current_user
  );
end $$;

-- `app` holds functions for requests and row rules; `private` holds what no request may touch.
create schema app;
create schema private;
grant usage on schema app to butcher_user;
alter default privileges revoke execute on functions from public;

-- Both read what app.enter() set for this transaction. They are inlined, so row rules keep their indexes.
create function app.user_id() returns uuid language sql stable
return nullif(current_setting('app.user_id', true), '')::uuid;

create function app.shop_ids() returns uuid[] language sql stable
return nullif(current_setting('app.shop_ids', true), '')::uuid[];

create function app.works_at(shop_id uuid) returns boolean language sql stable
return shop_id = any (app.shop_ids());

-- Every table under an order repeats its two parties, so that this one rule needs no join.
create function app.is_party(customer_id uuid, shop_id uuid) returns boolean language sql stable
return customer_id = app.user_id() or app.works_at(shop_id);

grant execute on all functions in schema app to butcher_user;

create function private.refuse_change() returns trigger language plpgsql as $$
begin
  raise insufficient_privilege using message = format('%s is append-only', tg_table_name);
end $$;

-- Sends an event, once the transaction commits, to the sockets of these people on every server.
create function private.announce(audience uuid[], event json) returns void language sql
return pg_notify('realtime', json_build_object('audience', audience, 'event', event)::text);

alter table migrations enable row level security;
