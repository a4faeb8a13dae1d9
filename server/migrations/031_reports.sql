create extension if not exists pg_trgm;

create table reports (
  id uuid primary key default gen_random_uuid(),
  ref text not null unique,
  kind text not null check (kind in ('problem', 'suggestion')),
  category text not null,
  text text not null,
  lat double precision,
  lng double precision,
  contact_email text,
  language text not null default 'en',
  device_id uuid,
  status text not null default 'received' check (status in ('received', 'in_progress', 'resolved', 'rejected')),
  staff_note text,
  -- The text and the address, in lower case and without accents.
  search_text text not null default '',
  created_at timestamptz not null,
  updated_at timestamptz not null,
  anonymised boolean not null generated always as (device_id is null) stored,
  is_open boolean not null
    generated always as (device_id is not null and status in ('received', 'in_progress')) stored,
  check ((lat is null) = (lng is null))
);
create index on reports (created_at, id);
create index on reports (created_at, id) where is_open;
create index on reports (status, created_at, id);
create index on reports (device_id, created_at, id);
create index on reports using gin ((lower(ref) || ' ' || search_text) gin_trgm_ops);

create table report_photos (
  report_id uuid not null references reports on delete cascade,
  rank integer not null check (rank between 1 and 3),
  file_id uuid not null references files,
  primary key (report_id, rank)
);
call owns_file('report_photos', 'file_id');
