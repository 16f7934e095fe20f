create table messages (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null,
  member_id uuid not null,
  kind text not null check (kind in ('invitation', 'reminder', 'change', 'cancellation', 'announcement', 'poll', 'makeup')),
  event_id uuid,
  poll_id uuid,
  announcement_id uuid,
  makeup_id uuid,
  created_at timestamptz not null,
  -- When a worker should next take it; null once it is finished.
  due_at timestamptz,
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade,
  foreign key (club_id, event_id) references events (club_id, id) on delete cascade,
  foreign key (club_id, poll_id) references polls (club_id, id) on delete cascade,
  foreign key (club_id, announcement_id) references announcements (club_id, id) on delete cascade,
  foreign key (club_id, makeup_id) references makeups (club_id, id) on delete cascade
);
create index on messages (member_id, created_at);
create index on messages (due_at) where due_at is not null;
