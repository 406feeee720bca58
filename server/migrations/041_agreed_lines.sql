-- What the customer last agreed to, for each line that the shop has since changed without asking.
alter table orders add agreed_lines jsonb not null default '[]';
grant update (agreed_lines) on orders to butcher_clerk;
