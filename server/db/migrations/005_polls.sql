create table polls (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs on delete cascade,
  committee_id uuid,
  title text not null,
  description text,
  closes_at timestamptz not null,
  fixed_candidate_id uuid,
  event_id uuid unique,
  created_at timestamptz not null,
  unique (club_id, id),
  foreign key (club_id, committee_id) references committees (club_id, id) deferrable initially deferred,
  foreign key (club_id, event_id) references events (club_id, id) deferrable initially deferred
);
