create table request_offers (
  id uuid primary key default gen_random_uuid(),
  feature text not null,
  name text not null,
  description text not null,
  place text not null,
  hours text not null,
  price text not null,
  instructions text not null,
  capacity integer check (capacity > 0),
  -- A deleted offer still names the requests that were made for it.
  deleted boolean not null default false
);
create index on request_offers (feature, name, id) where not deleted;
call watch_table('request_offers');

create table requests (
  id uuid primary key default gen_random_uuid(),
  ref text not null unique,
  feature text not null,
  offer_id uuid not null references request_offers,
  status text not null default 'pending' check (status in ('pending', 'accepted', 'declined', 'cancelled')),
  cancelled_by text check (cancelled_by in ('resident', 'town')),
  starts_at timestamptz not null,
  other_times text[] not null,
  -- Only a hire has an end.
  ends_at timestamptz check (ends_at > starts_at),
  attendees integer,
  answer text not null default '',
  language text not null,
  created_at timestamptz not null,
  decided_at timestamptz,
  closes_at timestamptz generated always as (
    case when status = 'accepted' then coalesce(ends_at, starts_at) else decided_at end
  ) stored,
  -- What anonymising removes, together with the answer.
  device_id uuid,
  name text,
  email text,
  phone text,
  note text not null,
  check ((status = 'cancelled') = (cancelled_by is not null)),
  check ((status = 'pending') = (decided_at is null)),
  constraint one_hire_at_a_time exclude using gist (offer_id with =, tstzrange(starts_at, ends_at) with &&)
    where (status = 'accepted' and ends_at is not null)
);
create index on requests (device_id, created_at, id);
create index on requests (feature, created_at, id);
create index on requests (feature, created_at, id) where status = 'pending';
create index on requests (closes_at);
