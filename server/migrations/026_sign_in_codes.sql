-- An address has a code for each network that asked for one, and each network has its own tries at it.
alter table private.sign_in_codes
  add asked_from text not null default '',
  -- One entry for each wrong try.
  add tried_from text[] not null default '{}',
  drop constraint sign_in_codes_pkey,
  add primary key (email, asked_from);
delete from private.sign_in_codes where tries >= 5;
alter table private.sign_in_codes drop tries, alter asked_from drop default;
