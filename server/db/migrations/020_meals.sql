alter table responses
  -- Stored, since moving a deadline afterwards makes no reply late.
  add late boolean not null default false,
  add entered_by uuid,
  add foreign key (club_id, entered_by) references members (club_id, id) deferrable initially deferred;
create index on responses (entered_by) where entered_by is not null;

alter table members add usually_absent boolean not null default false;

-- What is noted of an event's meals by hand. The rest is counted.
create table meals (
  club_id uuid not null,
  event_id uuid primary key,
  extra int not null,
  ordered int,
  ordered_at timestamptz check ((ordered is null) = (ordered_at is null)),
  foreign key (club_id, event_id) references events (club_id, id) on delete cascade
);
