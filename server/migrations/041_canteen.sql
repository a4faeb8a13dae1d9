create table canteen_menus (
  id uuid primary key default gen_random_uuid(),
  day date not null,
  -- Null for every school that has no menu of its own that day.
  school text,
  dishes jsonb not null check (jsonb_array_length(dishes) > 0),
  note text
);
create unique index on canteen_menus (day, coalesce(school, ''));
call watch_table('canteen_menus');
