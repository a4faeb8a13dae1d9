create table rota_zones (
  id uuid primary key default gen_random_uuid(),
  feature text not null,
  name text not null,
  streets text,
  -- Its name in the calendar that it came from, which the next import finds it by even once renamed.
  source_name text,
  unique (feature, id),
  unique (feature, name)
);
call watch_table('rota_zones');

create table rotas (
  id uuid primary key default gen_random_uuid(),
  feature text not null,
  -- Null for the whole town.
  zone_id uuid,
  name text not null,
  source_name text,
  note text,
  colour text not null default 'grey',
  start_time text not null default '00:00',
  end_time text not null default '00:00',
  address text,
  phone text,
  lat double precision,
  lng double precision,
  repeats text not null check (repeats in ('weekly', 'cycle', 'oddWeeks', 'evenWeeks', 'monthly', 'dates')),
  weekdays smallint[] not null default '{}',
  every_weeks smallint not null default 2 check (every_weeks > 1),
  month_weeks smallint[] not null default '{}',
  first_day date check (repeats <> 'cycle' or first_day is not null),
  last_day date,
  dates date[] not null default '{}',
  check ((lat is null) = (lng is null)),
  unique (feature, id),
  foreign key (feature, zone_id) references rota_zones (feature, id) on delete cascade
);
create index on rotas (feature, zone_id);
call watch_table('rotas');

create table rota_changes (
  id uuid primary key default gen_random_uuid(),
  feature text not null,
  -- Null for every rota of the feature.
  rota_id uuid,
  day date not null,
  -- Null when the day is cancelled.
  moved_to date check (moved_to <> day),
  reason text,
  foreign key (feature, rota_id) references rotas (feature, id) on delete cascade
);
create unique index on rota_changes (feature, day, coalesce(rota_id::text, ''));
call watch_table('rota_changes');
