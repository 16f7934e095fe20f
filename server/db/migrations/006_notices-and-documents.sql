create table announcements (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs on delete cascade,
  title text not null,
  body text not null,
  sent_at timestamptz not null,
  sent_by uuid not null,
  unique (club_id, id),
  foreign key (club_id, sent_by) references members (club_id, id) deferrable initially deferred
);
