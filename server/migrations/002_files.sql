create table files (
  id uuid primary key default gen_random_uuid(),
  -- A public file is served to all while its feature is available; a private one, only by its feature's routes.
  public boolean not null,
  feature text,
  uploader_id uuid,
  name text not null,
  media_type text not null,
  size integer not null,
  bytes bytea not null,
  thumbnail bytea,
  created_at timestamptz not null
);
create index on files (uploader_id);
-- Pictures and PDFs are compressed already.
alter table files alter bytes set storage external, alter thumbnail set storage external;

create function file_url(id uuid) returns text language sql immutable return '/api/v1/files/' || id::text;
create function file_id(url text) returns uuid language sql immutable return right(url, 36)::uuid;

create function release_file() returns trigger language plpgsql as $$
declare
  released uuid := to_jsonb(old) ->> tg_argv[0];
begin
  if released is distinct from (to_jsonb(new) ->> tg_argv[0])::uuid then
    delete from files where id = released;
  end if;
  return null;
exception when foreign_key_violation then
  return null; -- Something else still shows it.
end $$;

-- Deletes a row's file together with the row, or when the row takes another one.
create procedure owns_file(owner regclass, file_column name) language plpgsql as $$
begin
  execute format('create index on %s (%2$I) where %2$I is not null', owner, file_column);
  execute format(
    'create trigger %1$I after delete or update of %2$I on %3$s
     for each row when (old.%2$I is not null) execute function release_file(%2$L)',
    'release_' || file_column, file_column, owner);
end $$;
