-- The latest revision is the town's configuration; the others are its history.
create table config_revisions (
  revision integer primary key,
  town jsonb not null,
  features jsonb not null,
  -- Keeps the crest's file for as long as a revision can be restored.
  crest_id uuid generated always as (file_id(town ->> 'crestUrl')) stored references files,
  author_id uuid references users on delete set null,
  published_at timestamptz not null,
  restored_from integer references config_revisions,
  town_only boolean not null default false
);
call watch_table('config_revisions');

insert into config_revisions (revision, town, features, published_at) values (
  0,
  '{"name": "", "timeZone": "Europe/Paris", "lat": null, "lng": null, "language": "en", "crestUrl": null,
    "colour": "#0B6FB8", "retentionMonths": 24, "closedWeekdays": [6, 7], "closedDays": [], "setUp": false}',
  '{}',
  now()
);

-- Here and not on the clerk's device, which holds no staff data.
create table config_drafts (
  user_id uuid primary key references users on delete cascade,
  draft jsonb not null,
  crest_id uuid generated always as (file_id(draft #>> '{town,crestUrl}')) stored references files
);

create table feature_opens (
  day date,
  feature text,
  opens integer not null,
  primary key (day, feature)
);
