create table news_items (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  body text not null,
  image_id uuid references files,
  published_at timestamptz not null,
  author_id uuid references users on delete set null
);
create index on news_items (published_at, id);
call owns_file('news_items', 'image_id');
call watch_table('news_items');
