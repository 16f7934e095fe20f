create table events (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs on delete cascade,
  series_id uuid,
  type text not null check (type in ('regular_meeting', 'event', 'committee')),
  committee_id uuid check ((committee_id is not null) = (type = 'committee')),
  title text not null,
  place text,
  agenda text,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  deadline_at timestamptz not null check (deadline_at <= starts_at),
  -- When the invitation is due; null once it has been dealt with.
  invite_at timestamptz,
  -- When it went. An event entered after its deadline never invites.
  invited_at timestamptz,
  counts_for_attendance boolean not null,
  reminder_offsets_hours int[] not null,
  status text not null default 'scheduled' check (status in ('scheduled', 'held', 'cancelled')),
  -- Rises with each edit, so that subscribed calendars take the newer one.
  revision int not null default 0,
  created_by uuid not null,
  updated_at timestamptz not null,
  unique (club_id, id),
  foreign key (club_id, committee_id) references committees (club_id, id) deferrable initially deferred,
  foreign key (club_id, created_by) references members (club_id, id) deferrable initially deferred
);
create index on events (club_id, starts_at);
create index on events (club_id, ends_at) where status = 'scheduled';
create index on events (invite_at) where invite_at is not null;

create table responses (
  club_id uuid not null,
  event_id uuid not null,
  member_id uuid not null,
  answer text not null check (answer in ('attend', 'absent')),
  comment text,
  guests int not null default 0,
  via text not null check (via in ('app', 'notification', 'secretariat')),
  answered_at timestamptz not null,
  primary key (event_id, member_id),
  foreign key (club_id, event_id) references events (club_id, id) on delete cascade,
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade
);
create index on responses (member_id);

create table reply_tokens (
  -- 21 URL-safe characters holding 120 random bits, made here so that one
  -- statement can invite a whole club.
  token text collate "C" primary key
    default translate(left(encode(uuid_send(gen_random_uuid()), 'base64'), 21), '+/', '-_'),
  club_id uuid not null,
  event_id uuid not null,
  member_id uuid not null,
  used_at timestamptz,
  unique (event_id, member_id),
  foreign key (club_id, event_id) references events (club_id, id) on delete cascade,
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade
);
create index on reply_tokens (member_id);
