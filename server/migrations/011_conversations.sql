create table conversations (
  id uuid primary key default gen_random_uuid(),
  ref text not null unique,
  official_id uuid not null references officials,
  -- As its sender was shown it, or agreed to since. The official's own may have changed.
  handling handling not null,
  -- Where the official reads it. A personal one does not follow them to a new address: it becomes null.
  reader_email text,
  with_team boolean not null default false,
  assignee_id uuid references users on delete set null,

  device_id uuid,
  other_devices uuid[],
  subject text not null,
  sender_name text,
  reply_email text not null,
  language text not null,
  address_state text not null default 'unconfirmed'
    check (address_state in ('unconfirmed', 'confirmed', 'stopped')),
  code_hash text,
  code_tries integer not null default 0,

  status text not null default 'received' check (status in ('received', 'passed_on', 'answered', 'closed')),
  waiting boolean generated always as (status in ('received', 'passed_on')) stored,
  version integer not null default 1,
  due_on date not null,
  reminded_on date,
  announced boolean not null default false,
  unread boolean not null default false,
  awaits_rating boolean not null default false,
  helpful boolean,
  bounced boolean not null default false,
  sender_bounced boolean not null default false,
  abusive boolean not null default false,
  erased boolean not null default false,

  created_at timestamptz not null,
  passed_on_at timestamptz,
  answered_at timestamptz,
  first_answered_at timestamptz,
  updated_at timestamptz not null,
  check (not erased or (subject = '' and reply_email = '' and num_nonnulls(sender_name, device_id, other_devices) = 0))
);
create index on conversations (created_at, id);
create index on conversations (official_id, created_at, id);
create index on conversations (due_on, created_at, id) where waiting;
create index on conversations (official_id, due_on, created_at, id) where waiting;
create index on conversations (assignee_id, due_on, created_at, id) where waiting and assignee_id is not null;
create index on conversations (device_id);
create index on conversations using gin (other_devices) where other_devices is not null;

create table conversation_entries (
  id uuid primary key default gen_random_uuid(),
  conversation_id uuid not null references conversations,
  number bigint generated always as identity,
  kind text not null check (kind in ('message', 'answer', 'phone', 'note')),
  author text not null check (author in ('resident', 'official', 'staff')),
  author_name text,
  body text not null,
  created_at timestamptz not null
);
create index on conversation_entries (conversation_id, number);

create table conversation_files (
  entry_id uuid references conversation_entries on delete cascade,
  position integer,
  file_id uuid not null references files,
  primary key (entry_id, position)
);
call owns_file('conversation_files', 'file_id');

create table conversation_trail (
  conversation_id uuid references conversations,
  id bigint generated always as identity,
  kind text not null,
  actor_name text,
  target_name text,
  created_at timestamptz not null,
  primary key (conversation_id, id)
);

create table conversation_drafts (
  conversation_id uuid references conversations,
  user_id uuid references users on delete cascade,
  body text not null,
  primary key (conversation_id, user_id)
);

-- The new reader that a personal conversation's sender is being asked about.
create table handovers (
  conversation_id uuid primary key references conversations,
  id uuid not null default gen_random_uuid(),
  reason text not null,
  official_id uuid not null references officials,
  handling handling not null
);

-- These two outlive an erasure, or erasing would lift them. They hold hashes only, and expire.
create table blocked_senders (
  conversation_id uuid primary key references conversations,
  device_id uuid not null,
  email_hash text,
  -- Null blocks them from writing to anyone.
  official_id uuid references officials on delete cascade,
  actor_name text not null,
  created_at timestamptz not null
);
create index on blocked_senders (device_id);
create index on blocked_senders (email_hash);

create table stopped_addresses (
  device_id uuid,
  email_hash text,
  created_at timestamptz not null,
  primary key (device_id, email_hash)
);

-- What staff can search. Of a personal conversation, only the reference ever gets here.
create table conversation_words (
  conversation_id uuid primary key references conversations,
  words tsvector not null
);
-- Every search reads the whole pending list, so it is kept short.
create index on conversation_words using gin (words) with (gin_pending_list_limit = 256);

create function search_words(text text) returns tsvector language sql stable
  return strip(to_tsvector('simple', regexp_replace(unaccent(text), '[[:punct:]]', ' ', 'g')));

-- All the words, those of three letters or more as beginnings: "lamp" finds "lamps".
create function search_query(text text) returns tsquery language sql stable return (
  select string_agg(quote_literal(word) || case when word ~ '^\D{3}' then ':*' else '' end, ' & ')::tsquery
  from unnest(tsvector_to_array(search_words(text))) as word
);

create function index_conversation() returns trigger language plpgsql as $$
declare
  changed uuid;
begin
  if tg_table_name = 'conversations' then changed := new.id; else changed := new.conversation_id; end if;
  insert into conversation_words
  select id, search_words(case when handling = 'personal' then ref else
    -- A tsvector holds a megabyte at most.
    left(concat_ws(' ', ref, subject, sender_name, reply_email,
      (select string_agg(body, ' ') from conversation_entries where conversation_id = changed)), 150000)
  end)
  from conversations where id = changed
  on conflict (conversation_id) do update set words = excluded.words;
  return null;
end $$;

create trigger index_conversation after insert on conversation_entries
  for each row execute function index_conversation();
create trigger index_conversation after update of handling, reply_email on conversations
  for each row execute function index_conversation();
