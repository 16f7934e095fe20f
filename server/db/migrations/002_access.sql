create table sign_in_attempts (
  key_hash bytea primary key,
  club_id uuid not null references clubs on delete cascade,
  contact text not null,
  -- Who the address belonged to when the code was sent; in the end, who signs in.
  member_ids uuid[] not null,
  code_challenge text not null,
  code_hash bytea not null,
  tries int not null default 0,
  verified boolean not null default false,
  grant_hash bytea unique,
  expires_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null,
  member_id uuid not null,
  token_hash bytea not null unique,
  subject uuid not null,
  by_phone boolean not null,
  by_shared_contact boolean not null,
  last_used_at timestamptz not null,
  unique (club_id, member_id, id),
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade
);

create table devices (
  session_id uuid primary key,
  club_id uuid not null,
  member_id uuid not null,
  push_token text not null,
  platform text not null,
  updated_at timestamptz not null,
  foreign key (club_id, member_id, session_id) references sessions (club_id, member_id, id) on delete cascade
);
create index on devices (club_id, member_id);

create table rate_counts (
  key_hash bytea primary key,
  hits int not null,
  resets_at timestamptz not null
);

create table idempotency_keys (
  club_id uuid not null,
  member_id uuid not null,
  key_hash bytea not null,
  result json,
  created_at timestamptz not null,
  primary key (member_id, key_hash),
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade
);
