-- The devices that take push. The others leave no row.
create table devices (
  id uuid primary key,
  push_token text not null unique,
  platform text not null check (platform in ('ios', 'android')),
  topics text[] not null,
  language text not null,
  app_version text,
  user_id uuid references users on delete set null,
  last_seen timestamptz not null
);
create index on devices (user_id) where user_id is not null;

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
create index on notifications (created_at, id) where topic is not null;

-- A notification on its way out. Devices are taken in the order of their ids, a batch at a time.
create table outgoing_pushes (
  id uuid primary key references notifications on delete cascade,
  batch integer not null default 0,
  last_device_id uuid,
  expires_at timestamptz not null
);

-- One row: how the push relay last behaved.
create table push_health (
  only_row boolean primary key default true check (only_row),
  failing boolean not null default false,
  last_failed_at timestamptz,
  last_error text
);
insert into push_health default values;
