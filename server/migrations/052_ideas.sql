create table ideas (
  id uuid primary key default gen_random_uuid(),
  device_id uuid not null,
  title text not null,
  body text not null,
  status text not null default 'pending' check (status in ('pending', 'published', 'rejected')),
  answer text not null default '',
  support_count integer not null default 0 check (support_count >= 0),
  created_at timestamptz not null
);
create index on ideas (device_id);
create index on ideas (created_at, id);
create index on ideas (status, created_at, id);
create index on ideas (support_count, created_at, id) where status = 'published';
call watch_table('ideas');

create table idea_supports (
  idea_id uuid references ideas on delete cascade,
  device_id uuid,
  primary key (idea_id, device_id)
);
create index on idea_supports (device_id, idea_id);

-- The count is kept on the idea so that an index can sort by it.
create function count_support() returns trigger language plpgsql as $$
begin
  update ideas set support_count = support_count + case tg_op when 'INSERT' then 1 else -1 end
  where id = coalesce(new.idea_id, old.idea_id);
  return null;
end $$;
create trigger count_support after insert or delete on idea_supports for each row execute function count_support();
