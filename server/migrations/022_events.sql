create table events (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  description text not null,
  place text not null,
  lat double precision,
  lng double precision,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  category text not null,
  -- Its name in the iCalendar file that it came from, so that a moved event keeps its id and its reminders.
  calendar_key text,
  check (starts_at <= ends_at),
  check ((lat is null) = (lng is null))
);
create index on events (starts_at, id);
create index on events (ends_at);
call watch_table('events');
