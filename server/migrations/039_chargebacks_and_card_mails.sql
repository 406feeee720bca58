-- The part of refunded_cents that went back through lost disputes.
alter table orders add charged_back_cents integer not null default 0;
update orders set charged_back_cents = (
  select coalesce(sum(amount_cents), 0) from ledger where order_id = orders.id and kind = 'dispute_lost'
) where id in (select order_id from private.disputes);

-- What the shop was last told that it had lost. A bank can change its mind.
alter table private.disputes add lost_cents integer not null default 0;
update private.disputes set lost_cents = amount_cents where not is_open and exists (
  select from order_events
  where order_id = disputes.order_id and type = 'dispute_lost' and amount_cents = disputes.amount_cents
);

alter table ledger drop constraint ledger_kind_check, add constraint ledger_kind_check check (kind in (
  'hold', 'capture', 'sale', 'void', 'lapse', 'refund', 'refund_failed', 'waiver',
  'dispute_withdrawal', 'dispute_return', 'dispute_lost', 'dispute_overturned'
)) not valid;

-- What an owner last knew of their shop's cards_blocked. A mail is owed while the two differ.
create table private.card_mails (
  id bigint generated always as identity primary key,
  shop_id uuid not null unique,
  known_blocked boolean not null,
  due_at timestamptz not null default 'epoch'
);
alter table private.card_mails enable row level security;

create function private.mail_cards() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.card_mails (shop_id, known_blocked) values (new.id, old.cards_blocked) on conflict do nothing;
  return null;
end $$;
-- A first account begins blocked, which stops nothing.
create trigger mail_cards after update on shops for each row
when (new.cards_blocked <> old.cards_blocked and old.payment_account is not null) execute function private.mail_cards();
