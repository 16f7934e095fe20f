-- An erased member keeps a nameless row, so that past sheets and rates stay as they were.
alter table members add erased boolean not null default false check (not (erased and active));

-- What someone made for the club stays when they are deleted.
alter table events alter created_by drop not null;
alter table announcements alter sent_by drop not null;
