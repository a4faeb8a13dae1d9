create table useful_numbers (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  phone text not null,
  note text,
  category text,
  emergency boolean not null
);
call watch_table('useful_numbers');
