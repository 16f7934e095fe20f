-- A person's periods never overlap. The last is open exactly while they are active.
create table memberships (
  club_id uuid not null,
  member_id uuid not null,
  kind text not null check (kind in ('member', 'honorary', 'staff')),
  from_date date not null,
  to_date date,
  -- Nobody has said when they left. `to_date` is then only how far they are counted.
  end_unknown boolean not null default false,
  primary key (member_id, from_date),
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade
);
create index on memberships (club_id, member_id);

insert into memberships (club_id, member_id, kind, from_date, to_date, end_unknown)
select m.club_id, m.id, 'member', m.joined_on,
  case when not m.active then (
    select coalesce(max((e.starts_at at time zone c.timezone)::date), '-infinity')
    from attendance_records r join events e on e.id = r.event_id
    where r.member_id = m.id) end,
  not m.active
from members m join clubs c on c.id = m.club_id;

-- Who sits on a committee, from one day until its next lineup starts.
create table lineups (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs on delete cascade,
  -- Null means the club's officers.
  committee_id uuid,
  starts_on date not null,
  unique (club_id, id),
  unique nulls not distinct (committee_id, starts_on, club_id),
  foreign key (club_id, committee_id) references committees (club_id, id) on delete cascade
);

create table seats (
  club_id uuid not null,
  lineup_id uuid not null,
  member_id uuid not null,
  -- On a committee: chair, vice or member. Among the officers: the office's title.
  role text not null,
  primary key (lineup_id, member_id),
  foreign key (club_id, lineup_id) references lineups (club_id, id) on delete cascade,
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade
);
create index on seats (member_id);

insert into lineups (club_id, committee_id, starts_on)
select club_id, id, date '-infinity' from committees
union all
select id, null, '-infinity' from clubs;

insert into seats (club_id, lineup_id, member_id, role)
select l.club_id, l.id, old.member_id, old.role
from committee_memberships old join lineups l using (committee_id)
union all
select l.club_id, l.id, m.id, m.position
from members m join lineups l on l.club_id = m.club_id and l.committee_id is null
where m.position is not null;

drop table committee_memberships;

create trigger audience_check after insert or update or delete on memberships
  for each row execute function request_audience_check();
create trigger audience_check after insert or update or delete on lineups
  for each row execute function request_audience_check();
create trigger audience_check after insert or update or delete on seats
  for each row execute function request_audience_check();

-- Someone who joins after a thing's day is no longer in its audience, and is not to be told so.
with outside as (
  select m.club_id, m.id as member_id, s.event_id, s.poll_id, s.title
  from (
    select club_id, id as event_id, null::uuid as poll_id, title, starts_at as at
    from events where status = 'scheduled'
    union all
    select club_id, null, id, title, closes_at from polls where fixed_candidate_id is null
  ) s
  join clubs c on c.id = s.club_id
  join members m on m.club_id = c.id and m.joined_on > (s.at at time zone c.timezone)::date
), invited as (
  update invitations i set state = 'withdrawn' from outside o
  where i.member_id = o.member_id and (i.event_id = o.event_id or i.poll_id = o.poll_id)
)
insert into invitations (club_id, member_id, event_id, state, title)
select o.club_id, member_id, event_id, 'withdrawn', title
from outside o join responses using (event_id, member_id)
on conflict do nothing;

alter table members
  drop joined_on,
  drop position,
  add duties text[] not null default '{}' check (duties <@ array['door', 'reports']),
  -- A foreign key could refer to a whole unique index, so changing its column waits
  -- for everyone who is writing a row about that member. A partial one does not.
  drop constraint members_calendar_feed_hash_key;
create unique index on members (calendar_feed_hash) where calendar_feed_hash is not null;

alter table clubs add chairs_manage boolean not null default false;

-- Like `exempt`, as it was when the sheet was closed.
alter table attendance_records add honorary boolean not null default false;

-- An entry outlives what it is about, so its ids are no foreign keys.
create table history (
  id uuid primary key default gen_random_uuid(),
  position bigint not null generated always as identity,
  club_id uuid not null references clubs on delete cascade,
  at timestamptz not null,
  -- Null means the server's operator.
  actor_id uuid,
  action text not null,
  member_id uuid,
  event_id uuid,
  -- What the thing was called. People are named by their ids alone, so that they can be erased.
  about jsonb,
  before jsonb,
  after jsonb
);
create index on history (club_id, position);
create index on history (member_id, position) where member_id is not null;
create index on history (event_id, position) where event_id is not null;
