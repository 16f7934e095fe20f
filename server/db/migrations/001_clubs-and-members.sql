create table clubs (
  id uuid primary key default gen_random_uuid(),
  code text not null unique check (code ~ '^[a-z0-9]{4,20}$'),
  name text not null,
  timezone text not null,
  language text not null check (language in ('en', 'ja')),
  fiscal_year_start_month int not null check (fiscal_year_start_month between 1 and 12),
  -- Null means any time in the same fiscal year.
  makeup_window_days int default 14 check (makeup_window_days between 1 and 365),
  exempt_count_when_present boolean not null default false,
  is_demo boolean not null generated always as (code = 'demo') stored,
  created_at timestamptz not null
);

create table members (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs on delete cascade,
  auth_subject uuid not null unique default gen_random_uuid(),
  name text not null,
  kana text,
  -- The folded kana, or else the folded name.
  sort_key text collate "C" not null,
  position text,
  phone text,
  email text,
  role text not null check (role in ('member', 'secretariat')),
  active boolean not null,
  exempt_from_attendance boolean not null,
  joined_on date not null,
  -- Null follows the club.
  language text check (language in ('en', 'ja')),
  mail_preference text not null default 'auto' check (mail_preference in ('auto', 'always', 'never')),
  mute_reminders boolean not null default false,
  mute_announcements boolean not null default false,
  calendar_feed_hash bytea unique,
  -- Whether whoever made the feed had signed in through a shared address.
  feed_by_shared_contact boolean not null default false,
  unique (club_id, id)
);

create table leaves (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null,
  member_id uuid not null,
  from_date date not null,
  to_date date not null check (to_date >= from_date),
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade
);
create index on leaves (club_id, member_id);

create table committees (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs on delete cascade,
  name text not null,
  sort_order int not null,
  unique (club_id, id)
);

create table committee_memberships (
  club_id uuid not null,
  committee_id uuid not null,
  member_id uuid not null,
  role text not null check (role in ('chair', 'vice', 'member')),
  primary key (committee_id, member_id),
  foreign key (club_id, committee_id) references committees (club_id, id) on delete cascade,
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade
);
create index on committee_memberships (club_id, member_id);
