-- It went unused because the server turned its customer away, and not because they left.
alter table payment_sessions add is_excused boolean not null default false;
grant update (is_excused) on payment_sessions to butcher_clerk;
