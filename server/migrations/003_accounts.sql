create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(btrim(email))),
  display_name text not null default '',
  role text not null default 'parent' check (role in ('parent', 'staff')),
  provider_subject text generated always as ('email:' || email) stored,
  mail_topics text[] not null default '{}',
  created_at timestamptz not null default now()
);
create index on users (email) where role = 'staff';

create table sign_in_codes (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  asked_at timestamptz not null,
  -- Null until its mail is about to leave.
  code_hash text,
  tries integer not null default 0,
  expires_at timestamptz not null,
  last_failed_at timestamptz,
  last_error text
);

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null
);
create index on sessions (user_id);
