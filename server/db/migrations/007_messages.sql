-- Each row is at once a member's inbox entry and a piece of the outbox. It holds
-- no words: those come from its subject, as that stands when it is read or sent.
create table messages (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null,
  member_id uuid not null,
  kind text not null check (kind in ('invitation', 'reminder', 'change', 'cancellation', 'announcement', 'poll', 'makeup')),
  event_id uuid,
  poll_id uuid,
  announcement_id uuid,
  makeup_id uuid,
  -- How many later meetings the same change or cancellation touched.
  later_events int not null default 0,
  created_at timestamptz not null,
  -- When a worker should next take it; null once it is finished.
  due_at timestamptz,
  failing_since timestamptz,
  -- So that another try at its mail does not push it again.
  pushed boolean not null default false,
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade,
  foreign key (club_id, event_id) references events (club_id, id) on delete cascade,
  foreign key (club_id, poll_id) references polls (club_id, id) on delete cascade,
  foreign key (club_id, announcement_id) references announcements (club_id, id) on delete cascade,
  foreign key (club_id, makeup_id) references makeups (club_id, id) on delete cascade
);
create index on messages (member_id, created_at);
create index on messages (created_at);
create index on messages (club_id, due_at) where due_at is not null;
create index on messages (event_id, member_id) where event_id is not null;
create index on messages (poll_id) where poll_id is not null;
create index on messages (announcement_id) where announcement_id is not null;
create index on messages (makeup_id) where makeup_id is not null;

create table reminder_jobs (
  club_id uuid not null,
  event_id uuid not null,
  offset_hours int not null,
  run_at timestamptz not null,
  state text not null check (state in ('queued', 'sent', 'skipped')),
  primary key (event_id, offset_hours),
  foreign key (club_id, event_id) references events (club_id, id) on delete cascade
);
create index on reminder_jobs (run_at) where state = 'queued';

-- Members whose last mail did not go. It counts while they still have that address.
create table mail_failures (
  club_id uuid not null,
  member_id uuid not null,
  email text not null,
  reason text not null check (reason in ('refused', 'undelivered')),
  primary key (club_id, member_id),
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade
);
