create table defibrillators (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  address text not null default '',
  access_hours text not null default '',
  location_note text not null default '',
  status text not null default 'working' check (status in ('working', 'out_of_order', 'under_check')),
  -- Once staff or a resident has set the status, no import changes it.
  status_set_here boolean not null default false,
  updated_at timestamptz not null
);
create index on defibrillators (lower(name), id);
create index on defibrillators ((status <> 'under_check'), lower(name), id);
call watch_table('defibrillators');

create table defibrillator_issues (
  id uuid primary key default gen_random_uuid(),
  defibrillator_id uuid not null references defibrillators on delete cascade,
  device_id uuid,
  problem text not null check (problem in ('missing', 'damaged', 'battery', 'inaccessible', 'other')),
  comment text,
  handled boolean not null default false,
  created_at timestamptz not null,
  repeatable_at timestamptz not null,
  exclude using gist (device_id with =, defibrillator_id with =, tstzrange(created_at, repeatable_at) with &&)
);
create index on defibrillator_issues (defibrillator_id, created_at);
