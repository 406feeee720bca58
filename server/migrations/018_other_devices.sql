alter table profiles add language_chosen boolean not null default false;
grant update (language_chosen) on profiles to butcher_user;
create trigger announce_language after update of language, language_chosen on profiles
for each row when (new.deleted_at is null) execute function private.announce_profile();

-- An owner's list of the team shows each member's name.
create function private.announce_name() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.announce_accounts(array[owner_id])
  from public.shop_members join public.shops on shops.id = shop_id
  where profile_id = new.id and owner_id <> new.id;
  return null;
end $$;
create trigger announce_name after update of display_name on profiles
for each row when (new.display_name <> old.display_name) execute function private.announce_name();

-- Its argument is the column that holds the shop. PostgreSQL sends a transaction's equal events once.
create function private.announce_settings() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  shop uuid = to_jsonb(coalesce(new, old)) ->> tg_argv[0];
begin
  perform private.announce(private.members_of(shop), json_build_object('type', 'shop_changed', 'shopId', shop));
  return null;
end $$;
create trigger announce_settings
after update of address_text, lat, lng, photo_url, hours, phone, email, legal_name, registration_number on shops
for each row execute function private.announce_settings('id');
create trigger announce_settings after insert or delete on slot_templates
for each row execute function private.announce_settings('shop_id');
create trigger announce_settings after insert or delete on slot_closures
for each row execute function private.announce_settings('shop_id');

create function private.announce_reading() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.announce(
    case new.side when 'customer' then array[new.customer_id] else private.members_of(new.shop_id) end,
    '{"type": "notifications_read"}'
  );
  return null;
end $$;
create trigger announce_reading after update of read_at on notifications
for each row execute function private.announce_reading();

-- Finds a conversation's latest message, which stands for the others under the bell.
create index notifications_of_conversation on notifications (order_id, side, id) where event = 'new_message';
