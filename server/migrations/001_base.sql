create extension if not exists unaccent;
create extension if not exists btree_gist;

-- Every server process listens on this channel and drops what it cached from the table.
create function announce_change() returns trigger language plpgsql as $$
begin
  perform pg_notify('table_changed', tg_table_name);
  return null;
end $$;

create procedure watch_table(watched regclass) language plpgsql as $$
begin
  execute format(
    'create trigger announce_change after insert or update or delete or truncate on %s
     for each statement execute function announce_change()', watched);
end $$;

-- R-2027-0042. A sequence per prefix and year, so that concurrent senders never wait for each other.
create function next_reference(prefix text, year int) returns text language plpgsql as $$
declare
  counter text := format('reference_%s_%s', lower(prefix), year);
  number text;
begin
  if to_regclass(counter) is null then
    begin
      execute format('create sequence %I', counter);
    exception when unique_violation or duplicate_table then
      null; -- Another sender opened the year first.
    end;
  end if;
  number := nextval(counter)::text;
  return format('%s-%s-%s', prefix, year, lpad(number, greatest(4, length(number)), '0'));
end $$;

-- Whether a text holds what staff typed in a search box, whatever its case and accents. No search matches all.
create function contains_search(haystack text, search text) returns boolean language sql stable
  return search is null or strpos(lower(unaccent(haystack)), lower(unaccent(search))) > 0;

-- Times are in milliseconds since 1970.
create unlogged table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

-- Counts a request against its limits in one round trip. It stops at the first that is used up, and gives that one.
create function count_request(keys text[], mosts integer[], periods bigint[], at bigint) returns setof rate_limits
language plpgsql as $$
declare
  counter rate_limits;
begin
  for n in 1..cardinality(keys) loop
    insert into rate_limits as known values (keys[n], 1, at + periods[n])
    on conflict (key) do update set
      points = case when known.expire > at then known.points + 1 else 1 end,
      expire = case when known.expire > at then known.expire else excluded.expire end
    returning * into counter;
    if counter.points > mosts[n] then
      return next counter;
      return;
    end if;
  end loop;
end $$;

create table idempotent_results (
  request_hash text primary key,
  device_id uuid,
  result jsonb not null,
  created_at timestamptz not null
);
create index on idempotent_results (device_id);

create table job_runners (
  id text primary key,
  seen_at timestamptz not null
);

create table outgoing_mail (
  id uuid primary key,
  about text,
  mail jsonb not null,
  outcome_job jsonb,
  queued_at timestamptz not null,
  last_failed_at timestamptz,
  last_error text
);
create index on outgoing_mail (about);
