alter table makeups
  -- The meeting at which an imported book says "made up". Nothing else is known of the visit.
  add book_event_id uuid,
  -- The same, for a visit that the club had already, and that the mark was taken for.
  add tied_event_id uuid,
  add foreign key (club_id, book_event_id) references events (club_id, id) on delete cascade,
  add foreign key (club_id, tied_event_id) references events (club_id, id)
    on delete set null (tied_event_id);
create unique index on makeups (book_event_id, member_id) where book_event_id is not null;
create index on makeups (tied_event_id) where tied_event_id is not null;

-- A book's make-up has its meeting's date, and so repeats no visit of that day.
drop trigger shared_day on makeups;
create trigger shared_day before insert or update of member_id, date on makeups
  for each row when (new.book_event_id is null) execute function note_shared_day();
