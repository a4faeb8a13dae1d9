-- One address in one conversation. Revoking it stops its reply address and all its links.
create table participants (
  id uuid primary key default gen_random_uuid(),
  conversation_id uuid not null references conversations,
  role text not null check (role in ('resident', 'official')),
  email text not null,
  -- The official's, with which their answers are signed.
  name text,
  revoked boolean not null default false
);
create index on participants (conversation_id);
create unique index on participants (conversation_id, role) where not revoked;

create table participant_tokens (
  token_hash text primary key,
  participant_id uuid not null references participants,
  purpose text not null check (purpose in ('reply', 'answer', 'open', 'not_me')),
  issued_at timestamptz not null
);

-- What we wrote to a participant, without its links: the only text that is ever cut from their replies.
create table sent_letters (
  participant_id uuid references participants,
  number bigint generated always as identity,
  subject text not null,
  text text not null,
  primary key (participant_id, number)
);

create table incoming_mail (
  id uuid primary key default gen_random_uuid(),
  participant_id uuid not null references participants,
  -- Stays after the mail itself is gone, so that each mail is taken once.
  fingerprint text not null,
  outcome text not null default 'stored',
  raw bytea,
  -- What the person who decides on a held mail is shown.
  held jsonb,
  received_at timestamptz not null,
  unique (participant_id, fingerprint),
  check ((raw is not null) = (outcome in ('stored', 'held'))),
  check ((held is not null) = (outcome = 'held'))
);
create index on incoming_mail (received_at, id) where outcome = 'held';
