-- The part of the price that the card did not pay, and that was left due at the till.
alter table receipts add till_cents integer not null default 0;
