-- The language of the screen that asked for the card, which need not be the account's.
alter table payment_sessions add column language text check (language in ('fr', 'en'));
