-- What a shop has answered or corrected in its imports, so that next month's file asks nothing twice.
create table price_list_answers (
  shop_id uuid primary key references shops,
  answers jsonb not null
);
alter table price_list_answers enable row level security;
grant select, insert, update (answers) on price_list_answers to butcher_user;
create policy staff on price_list_answers to butcher_user using (app.works_at(shop_id));
