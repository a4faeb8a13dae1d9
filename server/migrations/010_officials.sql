create domain handling as text check (value in ('team', 'personal'));

create table officials (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  role text not null,
  portfolio text not null default '',
  photo_id uuid references files,
  active boolean not null default true,
  email text,
  handling handling not null default 'team',
  keywords text not null default '',
  neighbourhoods text[] not null default '{}',
  meets_residents text,
  away_from date,
  away_until date,
  cover_id uuid references officials on delete set null,
  first_contact boolean not null default false,
  -- The council's order: the place that staff gave, or else the role's; among equals, the order of entry.
  position integer,
  role_rank integer not null,
  entry_number integer generated always as identity,
  check (handling = 'team' or email is not null)
);
create unique index on officials (first_contact) where first_contact;
call owns_file('officials', 'photo_id');
call watch_table('officials');

create table official_changes (
  id uuid primary key default gen_random_uuid(),
  official_id uuid not null references officials on delete cascade,
  field text not null,
  before text,
  after text,
  actor_name text not null,
  created_at timestamptz not null
);
create index on official_changes (official_id, created_at, id);

create table saved_answers (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  body text not null
);
create index on saved_answers (title, id);
