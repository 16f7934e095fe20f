-- What each sign-in's device last said of itself.
alter table sessions
  add language text check (language in ('en', 'ja')),
  add date_style text check (date_style in ('us12', 'us24'));

-- The latest of those, for mail. `language` stays what the member picked, if anything.
alter table members
  add device_language text check (device_language in ('en', 'ja')),
  add date_style text check (date_style in ('us12', 'us24'));

-- The demo is a club in each language, under one code.
alter table clubs drop constraint clubs_code_key;
create unique index clubs_code_key on clubs (code, (case when is_demo then language else '' end));
