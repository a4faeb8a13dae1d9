create table polls (
  id uuid primary key default gen_random_uuid(),
  question text not null,
  max_choices integer not null check (max_choices > 0),
  opens_at timestamptz not null,
  closes_at timestamptz not null,
  -- Totals are kept as votes come, so that results cost the same in a city as in a village.
  voters integer not null default 0,
  check (opens_at < closes_at)
);
create index on polls (closes_at, id);
-- Options change only together with their poll's row.
call watch_table('polls');

create table poll_options (
  id uuid primary key default gen_random_uuid(),
  poll_id uuid not null references polls on delete cascade,
  position integer not null,
  label text not null,
  votes integer not null default 0,
  unique (poll_id, position)
);

create table votes (
  poll_id uuid not null references polls on delete cascade,
  device_id uuid not null,
  option_ids uuid[] not null,
  created_at timestamptz not null,
  primary key (poll_id, device_id)
);
create index on votes (device_id);
