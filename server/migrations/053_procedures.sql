create table procedures (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  situation text not null,
  description text not null,
  checklist text not null,
  place text not null,
  url text,
  by_appointment boolean not null
);
create index on procedures (title, id);
call watch_table('procedures');
