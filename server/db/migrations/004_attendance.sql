create table attendance_records (
  club_id uuid not null,
  event_id uuid not null,
  member_id uuid not null,
  result text not null check (result in ('present', 'absent', 'excused')),
  -- The member's exemption when the sheet was closed.
  exempt boolean not null,
  primary key (event_id, member_id),
  foreign key (club_id, event_id) references events (club_id, id) on delete cascade,
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade
);
create index on attendance_records (member_id, result);

create table makeups (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null,
  member_id uuid not null,
  visited_club text not null,
  date date not null,
  meeting_type text,
  note text,
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected')),
  reviewed_by uuid,
  reviewed_at timestamptz,
  reject_reason text check ((reject_reason is not null) = (status = 'rejected')),
  -- Worked out by rules/credits.js, again whenever anything it rests on changes.
  credited_event_id uuid check (credited_event_id is null or status = 'approved'),
  created_at timestamptz not null,
  unique (club_id, id),
  -- Deferrable, so that one statement can pass a meeting from one make-up to another.
  unique (credited_event_id, member_id) deferrable,
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade,
  foreign key (club_id, reviewed_by) references members (club_id, id) deferrable initially deferred,
  foreign key (club_id, credited_event_id) references events (club_id, id) deferrable initially deferred
);
create index on makeups (member_id, date);
create index on makeups (club_id, date);
create index on makeups (club_id, status, date);
create index on makeups (reviewed_by);
