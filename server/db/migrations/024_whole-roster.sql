-- What else a club keeps of its members, such as a company or a birthday.
create table club_fields (
  id uuid primary key,
  club_id uuid not null references clubs on delete cascade,
  name text not null,
  sort_order int not null
);
create index on club_fields (club_id);

alter table members
  add member_number text,
  -- The fiscal year in which their run of perfect attendance began.
  add perfect_since int,
  -- `[{fieldId, value}]`, for the club's fields that are filled.
  add field_values jsonb not null default '[]';
