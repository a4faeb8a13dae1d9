create table notices (
  id uuid primary key default gen_random_uuid(),
  feature text not null,
  title text not null,
  body text not null default '',
  place text not null default '',
  starts_on date not null,
  ends_on date not null check (starts_on <= ends_on),
  lat double precision,
  lng double precision,
  photo_id uuid references files,
  link text,
  email text,
  attributes jsonb not null default '{}',
  alerted_at timestamptz,
  check ((lat is null) = (lng is null))
);
create index on notices (feature, ends_on, id);
call owns_file('notices', 'photo_id');
call watch_table('notices');
