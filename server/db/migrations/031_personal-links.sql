-- A reply token becomes one kind of personal link, and keeps its text.
alter table reply_tokens rename to personal_links;

-- A link outlives its thing for a while, so that it can say what became of it.
alter table personal_links
  add kind text not null default 'reply' check (kind in ('reply', 'poll', 'file')),
  add issued_at timestamptz not null default now(),
  add poll_id uuid check (poll_id is null or kind = 'poll'),
  add announcement_id uuid check (announcement_id is null or kind = 'file'),
  add document_id uuid check (document_id is null or kind = 'file'),
  alter event_id drop not null,
  add check (event_id is null or kind = 'reply'),
  drop constraint reply_tokens_club_id_event_id_fkey,
  add foreign key (club_id, event_id) references events (club_id, id) on delete set null (event_id),
  add foreign key (club_id, poll_id) references polls (club_id, id) on delete set null (poll_id),
  add foreign key (club_id, announcement_id) references announcements (club_id, id)
    on delete set null (announcement_id),
  add foreign key (club_id, document_id) references documents (club_id, id)
    on delete set null (document_id);
alter table personal_links alter kind drop default, alter issued_at drop default;

create unique index on personal_links (poll_id, member_id) where poll_id is not null;
-- Each mailing of a file has links of its own, whose days count from it.
create unique index on personal_links (announcement_id, document_id, member_id, issued_at)
  where announcement_id is not null;
create index on personal_links (document_id) where document_id is not null;

alter table announcements add link_files boolean not null default false;
