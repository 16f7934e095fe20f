-- `audience` outlives a deleted event, so that its notices never become the whole club's.
alter table announcements
  add audience text not null default 'club' check (audience in ('club', 'committee', 'event')),
  add committee_id uuid check ((committee_id is not null) = (audience = 'committee')),
  add event_id uuid check (event_id is null or audience = 'event'),
  add foreign key (club_id, committee_id) references committees (club_id, id) deferrable initially deferred,
  add foreign key (club_id, event_id) references events (club_id, id) on delete set null (event_id);
create index on announcements (committee_id) where committee_id is not null;
create index on announcements (event_id) where event_id is not null;

-- Whom a notice was for when its event was deleted.
create table announcement_attenders (
  club_id uuid not null,
  announcement_id uuid not null,
  member_id uuid not null,
  primary key (announcement_id, member_id),
  foreign key (club_id, announcement_id) references announcements (club_id, id) on delete cascade,
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade
);
create index on announcement_attenders (club_id, member_id);

alter table documents
  add committee_id uuid check (committee_id is null or event_id is null),
  add uploaded_by uuid,
  add foreign key (club_id, committee_id) references committees (club_id, id) deferrable initially deferred,
  add foreign key (club_id, uploaded_by) references members (club_id, id) on delete set null (uploaded_by);
create index on documents (committee_id) where committee_id is not null;

alter table members
  add hide_phone boolean not null default false,
  add hide_email boolean not null default false;
