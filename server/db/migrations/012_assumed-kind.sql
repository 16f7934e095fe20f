-- A new club's first account counts as a member until someone says whether it is one.
alter table members add kind_assumed boolean not null default false;
