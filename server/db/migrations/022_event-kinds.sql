-- Whether those who do not reply are expected, in clubs where only absentees call.
alter table events add expect_silent boolean not null default false;

alter table events
  -- Its place in the count of such meetings. A cancelled one holds its place, and has no number.
  add ordinal int,
  add number int generated always as (case when status <> 'cancelled' then ordinal end) stored,
  add counts_as_makeup boolean not null default false,
  add check (not (counts_as_makeup and counts_for_attendance));
create index on events (club_id) where counts_as_makeup;

alter table makeups
  -- The club's own event that it is for.
  add source_event_id uuid,
  -- That event's sheet gave it. Otherwise somebody had entered it by hand.
  add from_sheet boolean not null default false,
  add check (not from_sheet or status = 'approved' and source_event_id is not null),
  add foreign key (club_id, source_event_id) references events (club_id, id)
    deferrable initially deferred;
create unique index on makeups (club_id, source_event_id, member_id, from_sheet)
  where source_event_id is not null;
