-- A job that runs again would replace the code that its reader is typing.
alter table sign_in_codes add column mailed boolean not null default false;
