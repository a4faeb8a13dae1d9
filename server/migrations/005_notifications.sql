create table notifications (
  id uuid primary key default gen_random_uuid(),
  device_id uuid,
  topic text,
  feature text,
  title jsonb not null,
  body jsonb not null,
  link text not null,
  created_at timestamptz not null,
  check (num_nonnulls(device_id, topic) = 1)
);
create index on notifications (device_id, created_at, id);
