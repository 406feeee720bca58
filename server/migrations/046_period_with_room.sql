-- One of the periods that a shop's weekly slots give that day, if its first hour could take one more order.
-- It counts every customer's bookings, which the row rules would hide.
create function app.period_with_room(shop uuid, day date) returns json
language plpgsql stable security definer set search_path = '' as $$
begin
  return (
    select json_build_object(
      'weekday', weekday, 'start', left(start::text, 5), 'end', left("end"::text, 5),
      'lengthMin', length_min, 'capacity', capacity
    )
    from public.slot_templates
    where shop_id = shop and weekday = date_part('dow', day)::integer and not exists (
      select from public.slot_bookings booking
      where booking.shop_id = shop
        and slot_start >= (day + start) at time zone 'Europe/Paris'
        and slot_start < (day + start + '1 hour') at time zone 'Europe/Paris'
      offset capacity - 1
    )
    limit 1
  );
end $$;
grant execute on function app.period_with_room to butcher_user;
