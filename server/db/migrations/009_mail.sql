alter table clubs
  add column office_email text,
  add column office_phone text;

-- While its one row is there, the mail account is at fault and the outbox is paused.
create table mail_hold (
  single boolean primary key default true check (single),
  since timestamptz not null,
  tried_at timestamptz not null,
  probe_at timestamptz not null
);

alter table messages
  -- Its push is done, and its mail waits for the hold to end.
  add column held boolean not null default false,
  -- It began or prolonged a hold, so it goes last, in case the fault is its own.
  add column turned_away boolean not null default false;
create index on messages (club_id, created_at) where held and due_at is not null;

-- Refusals that do not say whose fault they are, since a mail last got through.
create table mail_refusals (
  message_id uuid primary key references messages on delete cascade,
  email text not null,
  reply text not null,
  refused_at timestamptz not null,
  -- Whether the address, or this mail, had failed before.
  address_failed boolean not null,
  mail_failed boolean not null,
  given_up boolean not null default false
);

-- Only a phone that may show notifications catches up. Whether an older session
-- is one is not known until it next does.
alter table sessions add column caught_up_at timestamptz;
