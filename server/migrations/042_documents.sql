create function document_age(day date) returns integer language sql immutable return date '2200-01-01' - day;

create table documents (
  id uuid primary key default gen_random_uuid(),
  feature text not null,
  title text not null,
  kind text,
  reference text,
  -- The meeting, the publication or the start of display.
  day date not null,
  last_day date check (last_day >= day),
  link text,
  file_id uuid references files,
  cover_id uuid references files,
  -- A list's keys all run one way: the latest day first, then within a day by reference, 9 before 10.
  age integer not null generated always as (document_age(day)) stored,
  place text collate "C" not null generated always as (lpad(coalesce(reference, ''), 60) || coalesce(kind, '')) stored
);
create index on documents (feature, age, place, id);
call watch_table('documents');
call owns_file('documents', 'file_id');
call owns_file('documents', 'cover_id');
