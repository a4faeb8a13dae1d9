create table places (
  id uuid primary key default gen_random_uuid(),
  feature text not null,
  name text not null,
  description text,
  address text,
  lat double precision,
  lng double precision,
  phone text,
  email text,
  website text,
  hours jsonb not null default '[]',
  closures jsonb not null default '[]',
  hours_note text,
  -- The fields that the feature's manifest declares, so that a new feature needs no migration.
  attributes jsonb not null default '{}',
  -- Its identifier in the file that it came from.
  source_id text,
  check ((lat is null) = (lng is null))
);
create index on places (feature, name, id);
call watch_table('places');
