-- A cancelled event keeps the time of its unsent invitation, in case it is restored.
drop index events_invite_at_idx;
create index on events (invite_at) where invite_at is not null and status = 'scheduled';

-- Those cancelled so far have lost it. They take their series' lead, or else a week's,
-- so that restoring a year of meetings does not invite to all of them at once.
with leads as (
  select series_id, max(deadline_at - invite_at) as planned, max(deadline_at - invited_at) as sent
  from events where series_id is not null group by series_id
)
update events e set invite_at = e.deadline_at - coalesce(planned, greatest(sent, '7 days'))
from events same left join leads using (series_id)
where same.id = e.id and e.status = 'cancelled' and e.invited_at is null;

-- A reopened meeting keeps its attendance records, which count again once it is closed.
alter table events add reopened_at timestamptz;

alter table messages
  drop constraint messages_kind_check,
  add constraint messages_kind_check check (kind in ('invitation', 'reminder', 'change',
    'cancellation', 'restoration', 'withdrawal', 'announcement', 'poll', 'makeup')),
  -- Its event's last row, in place of `event_id`, if it has outlived the event.
  add deleted_event jsonb;

alter table makeups
  -- Its member had another on that date. Only such days are searched for doubles.
  add shares_day boolean not null default false,
  -- The secretariat has seen that it is a double, and let it keep its credit.
  add kept_double boolean not null default false;
create index on makeups (club_id, member_id, date) where shares_day;

update makeups set shares_day = true
where (member_id, date) in (select member_id, date from makeups group by 1, 2 having count(*) > 1);

create function note_shared_day() returns trigger language plpgsql as $$
begin
  new.shares_day := exists (
    select from makeups where member_id = new.member_id and date = new.date and id <> new.id);
  return new;
end $$;

create trigger shared_day before insert or update of member_id, date on makeups
  for each row execute function note_shared_day();
