-- A month gets its row when one of its meetings is closed on a sheet. Imported and
-- earlier months have none, so To do never asks for their reports.
create table month_reports (
  club_id uuid not null references clubs on delete cascade,
  first_day date not null,
  sent_at timestamptz,
  primary key (club_id, first_day)
);
