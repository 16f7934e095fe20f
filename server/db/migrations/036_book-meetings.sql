-- An imported book has said which of its absences were made up.
alter table events add in_book boolean not null default false;
update events set in_book = true where id in (select book_event_id from makeups);
