-- A row is still one code, but the codes of one visit now share their key.
alter table sign_in_attempts drop constraint sign_in_attempts_pkey;
alter table sign_in_attempts rename code_challenge to challenge_hash;
alter table sign_in_attempts
  add id uuid primary key default gen_random_uuid(),
  alter challenge_hash type bytea using sha256(convert_to(challenge_hash, 'UTF8')),
  -- The forms that this code was typed into.
  add proven_by bytea[] not null default '{}',
  -- Whom the grant signs in, for as long as they are among member_ids.
  add granted_to uuid,
  add grant_expires_at timestamptz,
  -- What asking for it took from rate_counts, to be given back at a sign-in.
  add hits jsonb not null default '[]';

update sign_in_attempts set proven_by = array[key_hash] where verified;
update sign_in_attempts set granted_to = member_ids[1], grant_expires_at = expires_at
where grant_hash is not null;

alter table sign_in_attempts drop verified;
create index on sign_in_attempts (key_hash);
