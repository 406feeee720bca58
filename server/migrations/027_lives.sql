-- For the job that deletes rows at the end of their life.
create index on notifications (created_at);
create index on messages (created_at);
create index on payment_steps (created_at) where status = 'failed';
create index on order_amendments (decided_at) where decision = 'declined';
create index on conversation_reports (order_id);

create function private.release_chat_photo() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.photos set may_be_unused = true where url = old.image_url;
  return null;
end $$;
create trigger release_photo after delete on messages
for each row when (old.image_url is not null) execute function private.release_chat_photo();
