create table alerts (
  -- Also the id of its notification.
  id uuid primary key,
  topic text not null check (topic in ('weather', 'roadworks', 'events')),
  title text not null,
  body text not null,
  link text not null,
  feature text,
  sent_at timestamptz not null,
  sent_by uuid references users on delete set null,
  ends_at timestamptz not null,
  withdrawn boolean not null default false
);
create index on alerts (sent_at, id);
create index on alerts (ends_at) where not withdrawn;
call watch_table('alerts');
