-- Who holds an invitation to an event or a poll. `withheld` waits for the
-- secretariat's word, and `withdrawn` marks someone who has left the audience.
create table invitations (
  club_id uuid not null,
  member_id uuid not null,
  event_id uuid,
  poll_id uuid check ((poll_id is null) <> (event_id is null)),
  state text not null check (state in ('sent', 'withheld', 'withdrawn')),
  -- The address it went to.
  email text,
  -- What the member was last told, which is all that a withdrawal may show them.
  title text not null,
  starts_at timestamptz,
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade,
  foreign key (club_id, event_id) references events (club_id, id) on delete cascade,
  foreign key (club_id, poll_id) references polls (club_id, id) on delete cascade
);
create unique index on invitations (event_id, member_id) where event_id is not null;
create unique index on invitations (poll_id, member_id) where poll_id is not null;
create index on invitations (member_id);
create index on invitations (club_id) where state = 'withheld';

-- Whoever is now in an invited audience counts as invited, and whoever replied and
-- has left it as told, so that this upgrade sends nothing.
with subjects as (
  select club_id, id as event_id, null::uuid as poll_id, committee_id, title, starts_at,
    invited_at is not null as invited
  from events
  where ends_at > (select max(updated_at) from events) - interval '90 days'
  union all
  select club_id, null, id, committee_id, title, null, true
  from polls where fixed_candidate_id is null
), pairs as (
  select s.*, m.id as member_id, m.email,
    m.active and (s.committee_id is null or exists (
      select from committee_memberships
      where committee_id = s.committee_id and member_id = m.id)) as inside,
    exists (select from responses where event_id = s.event_id and member_id = m.id)
      or exists (select from poll_answers where poll_id = s.poll_id and member_id = m.id) as replied
  from subjects s join members m using (club_id)
)
insert into invitations (club_id, member_id, event_id, poll_id, state, email, title, starts_at)
select club_id, member_id, event_id, poll_id,
  case when inside then 'sent' else 'withdrawn' end, email, title, starts_at
from pairs where case when inside then invited else replied end;

alter table messages
  drop constraint messages_kind_check,
  add constraint messages_kind_check check (kind in (
    'invitation', 'reminder', 'change', 'cancellation', 'withdrawal', 'announcement', 'poll', 'makeup')),
  -- A list of what its subject was before a change or a withdrawal, oldest first.
  add column earlier jsonb,
  -- The other meetings that it can be about, if its own stops mattering before it is sent.
  add column fallbacks jsonb;

-- When a club's invitations are next compared with its audiences. Writers only
-- add rows, so that none of them waits for another.
create table audience_checks (
  club_id uuid not null references clubs on delete cascade,
  due_at timestamptz not null default '-infinity'
);
create index on audience_checks (club_id);
create index on audience_checks (due_at);
insert into audience_checks (club_id) select id from clubs where not is_demo;

create function request_audience_check() returns trigger language plpgsql as $$
declare
  written jsonb := coalesce(to_jsonb(new), to_jsonb(old));
begin
  insert into audience_checks (club_id)
  select id from clubs
  where id = coalesce(written ->> 'club_id', written ->> 'id')::uuid and not is_demo
    and to_jsonb(new) is distinct from to_jsonb(old);
  return null;
end $$;

-- Every table that an audience is read from needs this trigger. A test sees to it.
create trigger audience_check after insert or update on clubs
  for each row execute function request_audience_check();
create trigger audience_check after insert or update or delete on members
  for each row execute function request_audience_check();
create trigger audience_check after insert or update or delete on committee_memberships
  for each row execute function request_audience_check();
create trigger audience_check after insert or update on events
  for each row execute function request_audience_check();
create trigger audience_check after insert or update on polls
  for each row execute function request_audience_check();
