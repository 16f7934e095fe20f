-- Why a sign-in ended, for whoever still holds its token. It names no member.
create table ended_sessions (
  token_hash bytea primary key,
  club_id uuid not null references clubs on delete cascade,
  reason text not null,
  ended_at timestamptz not null
);
