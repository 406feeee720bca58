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
