alter table clubs
  add column office_email text,
  add column office_phone text;
