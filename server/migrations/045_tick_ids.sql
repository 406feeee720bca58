-- Null once several taps have said that the portion is cut.
alter table cut_portions add tick_id uuid;
grant update (tick_id) on cut_portions to butcher_user;
