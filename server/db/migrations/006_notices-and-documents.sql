create table announcements (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs on delete cascade,
  title text not null,
  body text not null,
  sent_at timestamptz not null,
  sent_by uuid not null,
  corrected_at timestamptz,
  unique (club_id, id),
  foreign key (club_id, sent_by) references members (club_id, id) deferrable initially deferred
);
create index on announcements (club_id, sent_at, id);

create table announcement_reads (
  club_id uuid not null,
  announcement_id uuid not null,
  member_id uuid not null,
  read_at timestamptz not null,
  primary key (announcement_id, member_id),
  foreign key (club_id, announcement_id) references announcements (club_id, id) on delete cascade,
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade
);
create index on announcement_reads (club_id, member_id);

create table documents (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs on delete cascade,
  category text not null check (category in ('newsletter', 'material', 'other')),
  title text not null,
  file_name text not null,
  mime_type text not null,
  bytes bytea not null,
  event_id uuid,
  -- Uploaded for a notice, and seen only while a notice carries it.
  for_notice boolean not null default false,
  uploaded_at timestamptz not null,
  unique (club_id, id),
  foreign key (club_id, event_id) references events (club_id, id) on delete cascade
);
-- Uncompressed, so that a slice is read without the bytes before it.
alter table documents alter bytes set storage external;
create index on documents (club_id, uploaded_at, id);
create index on documents (club_id, category, uploaded_at, id);
create index on documents (event_id) where event_id is not null;

create table announcement_attachments (
  club_id uuid not null,
  announcement_id uuid not null,
  document_id uuid not null,
  position int not null,
  primary key (announcement_id, document_id),
  foreign key (club_id, announcement_id) references announcements (club_id, id) on delete cascade,
  foreign key (club_id, document_id) references documents (club_id, id) on delete cascade
);
create index on announcement_attachments (document_id);
