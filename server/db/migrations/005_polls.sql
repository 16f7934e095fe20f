-- A poll's status is not stored: it follows from `closes_at` and the fixed date.
create table polls (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs on delete cascade,
  -- Null means the whole club.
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
create index on polls (club_id, closes_at);

create table poll_candidates (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null,
  poll_id uuid not null,
  starts_at timestamptz not null,
  unique (poll_id, starts_at),
  unique (club_id, poll_id, id),
  foreign key (club_id, poll_id) references polls (club_id, id) on delete cascade
);

alter table polls add foreign key (club_id, id, fixed_candidate_id)
  references poll_candidates (club_id, poll_id, id) deferrable initially deferred;

-- A date that a member left blank has no row.
create table poll_answers (
  club_id uuid not null,
  poll_id uuid not null,
  candidate_id uuid not null,
  member_id uuid not null,
  mark text not null check (mark in ('yes', 'maybe', 'no')),
  primary key (candidate_id, member_id),
  foreign key (club_id, poll_id, candidate_id) references poll_candidates (club_id, poll_id, id) on delete cascade,
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade
);
create index on poll_answers (member_id, poll_id);
create index on poll_answers (poll_id);
