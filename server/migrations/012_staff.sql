-- By address, since the person invited may have no account yet.
create table shop_invitations (
  shop_id uuid not null references shops,
  email text not null check (email = lower(email)),
  expires_at timestamptz not null,
  primary key (shop_id, email)
);
create index on shop_invitations (email);
alter table shop_invitations enable row level security;
grant select, insert, update (expires_at), delete on shop_invitations to butcher_user;
create policy owner on shop_invitations to butcher_user using (app.owns(shop_id));

-- Shows an owner the names and addresses of the team, and nothing else of their accounts.
create function app.team_of(shop uuid) returns table (profile_id uuid, display_name text, email text)
language sql stable security definer set search_path = '' rows 5 as $$
  select profile_id, display_name, email
  from public.shop_members join public.identities using (profile_id) join public.profiles on id = profile_id
  where shop_id = shop and app.owns(shop)
$$;
grant execute on function app.team_of to butcher_user;

-- The person invited sees who is asking, even while the shop is not yet listed.
create function app.invitations_received(at timestamptz)
returns table (shop_id uuid, shop_name text, owner_name text)
language sql stable security definer set search_path = '' rows 1 as $$
  select shops.id, shops.name, owners.display_name
  from public.identities
  join public.shop_invitations using (email)
  join public.shops on shops.id = shop_id
  join public.profiles owners on owners.id = owner_id
  where profile_id = app.user_id() and expires_at > at
$$;
grant execute on function app.invitations_received to butcher_user;

-- The only way into a team: no request may insert a membership.
create function app.answer_invitation(shop uuid, accepts boolean, at timestamptz) returns void
language plpgsql security definer set search_path = '' as $$
begin
  delete from public.shop_invitations
  where shop_id = shop and expires_at > at
    and email = (select email from public.identities where profile_id = app.user_id());
  if not accepts then return; end if;
  if found then
    insert into public.shop_members (shop_id, profile_id) values (shop, app.user_id()) on conflict do nothing;
  elsif not exists (select from public.shop_members where shop_id = shop and profile_id = app.user_id()) then
    raise insufficient_privilege;
  end if;
end $$;
grant execute on function app.answer_invitation to butcher_user;

create function private.announce_invitation() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  invitation public.shop_invitations = coalesce(new, old);
begin
  perform private.announce_accounts(array(
    select profile_id from public.identities where email = invitation.email
    union all
    select owner_id from public.shops where id = invitation.shop_id
  ));
  return null;
end $$;
create trigger announce after insert or update or delete on shop_invitations
for each row execute function private.announce_invitation();

-- A deleted account takes with it the invitations that it received and those that it sent.
create function private.forget_invitations() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from public.shop_invitations
  where email = old.email or shop_id = (select id from public.shops where owner_id = old.profile_id);
  return null;
end $$;
create trigger forget_invitations after delete on identities
for each row execute function private.forget_invitations();
