-- A `save` keeps a card for a later hold. Its amount is the largest hold agreed to, and its payment_ref the card.
alter table payment_sessions drop constraint payment_sessions_kind_check,
  add constraint payment_sessions_kind_check check (kind in ('hold', 'sale', 'save'));
alter table payment_steps drop constraint payment_operations_kind_check,
  add constraint payment_steps_kind_check check (kind in ('hold', 'sale', 'save', 'capture', 'void', 'refund')) not valid,
  -- The saved card that a hold is asked of, in its owner's absence.
  add card_ref text;

drop index one_step_in_flight;
create unique index one_step_in_flight on payment_steps (order_id, (
  case when kind = 'sale' or (kind in ('hold', 'save') and not abandoned) then kind
  else coalesce(refund_ref, payment_ref, id::text) end
)) where ended_at is null;
