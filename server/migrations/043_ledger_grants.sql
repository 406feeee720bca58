-- The grants, in orders.refund_grants, that a refund or a lost dispute stands for. What undoes one names the same.
alter table ledger add stands_for jsonb not null default '[]';
