-- More than a week ahead, an order has a saved card instead of a hold.
alter table orders
  -- The payment step that saved the card.
  add card_step_id uuid,
  -- The largest hold that the customer agreed to.
  add agreed_cents integer not null default 0,
  add hold_failed_at timestamptz,
  drop constraint orders_payment_method_check,
  add constraint orders_payment_method_check check (payment_method in ('hold', 'hold_later', 'till')) not valid,
  add constraint held_before_it_is_prepared check (
    payment_method <> 'hold_later' or (state in ('booked', 'cancelled') and card_step_id is not null)
  ) not valid;
grant update (payment_method, card_step_id, agreed_cents, hold_failed_at) on orders to butcher_clerk;

-- With these terms, the customer agreed to a hold of at most so much, on that day.
alter table order_amendments add agreed_hold_cents integer, add agreed_hold_on date;
