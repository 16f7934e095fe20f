alter table messages
  drop constraint messages_kind_check,
  add constraint messages_kind_check check (kind in ('invitation', 'reminder', 'change',
    'cancellation', 'restoration', 'withdrawal', 'announcement', 'poll', 'makeup', 'welcome'));

-- Each member's latest welcome. It counts while they still have that address.
create table welcomes (
  club_id uuid not null,
  member_id uuid not null,
  email text not null,
  sent_at timestamptz not null,
  primary key (club_id, member_id),
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade
);

-- Everyone who has ever signed in. Their sessions go when they sign out.
create table app_users (
  club_id uuid not null,
  member_id uuid not null,
  primary key (club_id, member_id),
  foreign key (club_id, member_id) references members (club_id, id) on delete cascade
);

-- Until now that was not kept, so it is told from what only a sign-in can leave behind.
insert into app_users (club_id, member_id)
select club_id, id from members
where not erased and (
  language is not null or mail_preference <> 'auto' or mute_reminders or mute_announcements
  or calendar_feed_hash is not null
  or id in (
    select member_id from sessions
    union select member_id from idempotency_keys
    union select member_id from responses where via = 'app'
    union select member_id from poll_answers
    union select member_id from announcement_reads
    union select member_id from makeups where status <> 'approved' or reviewed_at > created_at
    union select reviewed_by from makeups
    union select created_by from events
    union select sent_by from announcements));

alter table clubs add skipped_steps text[] not null default '{}';

-- A club that already runs here has no first steps left to take.
update clubs c set skipped_steps = '{settings,book,meetings,welcome}'
where exists (select from members where club_id = c.id offset 1)
  and exists (select from events where club_id = c.id);
