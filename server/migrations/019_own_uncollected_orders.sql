-- Their pickup codes still work, so a customer's list brings them however old they are.
create index own_uncollected_orders on orders (customer_id) where state = 'uncollected';
