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

-- Every table under an order repeats its two parties, so that this one rule needs no join. Queries
-- filter for themselves: coalesce hides the rule from the planner, which would count that filter twice.
create function app.is_party(customer_id uuid, shop_id uuid) returns boolean language sql stable
return coalesce(customer_id = app.user_id() or app.works_at(shop_id), false);

grant execute on all functions in schema app to butcher_user;

create function private.refuse_change() returns trigger language plpgsql as $$
begin
  raise insufficient_privilege using message = format('%s is append-only', tg_table_name);
end $$;

-- Sends an event, once the transaction commits, to the sockets of these people on every server.
create function private.announce(audience uuid[], event json) returns void language sql
return pg_notify('realtime', json_build_object('audience', audience, 'event', event)::text);

alter table migrations enable row level security;
