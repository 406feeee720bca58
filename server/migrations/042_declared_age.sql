-- With these terms, the customer declared that they are 18 or over.
alter table order_amendments add is_of_age boolean not null default false;
grant update (is_of_age) on order_amendments to butcher_clerk;
