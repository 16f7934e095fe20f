-- The last tap for each person. One that undoes an arrival is kept too, so that an
-- earlier tap which was held up on its way cannot overtake it.
create table arrivals (
  club_id uuid not null,
  event_id uuid not null,
  member_id uuid not null,
  arrived boolean not null,
  via text not null check (via in ('door', 'self')),
  tapped_at timestamptz not null,
  tapped_by uuid,
  -- The device's own name for the tap, by which it can take it back.
  tap_id uuid,
  primary key (event_id, member_id),
  foreign key (club_id, event_id) references events (club_id, id) on delete cascade,
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade,
  foreign key (club_id, tapped_by) references members (club_id, id) on delete set null (tapped_by)
);
create index on arrivals (member_id);
create index on arrivals (tapped_by);

create table visitors (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null,
  event_id uuid not null,
  position bigint generated always as identity,
  name text not null,
  home_club text,
  paid boolean not null default false,
  foreign key (club_id, event_id) references events (club_id, id) on delete cascade
);
create index on visitors (event_id, position);
