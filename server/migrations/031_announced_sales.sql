-- A supplement that waits for the bank leaves its order as it was, but the counter must stop offering to waive it.
create trigger announce_sale after insert or update of status on payment_steps
for each row when (new.kind = 'sale') execute function private.announce_order_to_staff();
