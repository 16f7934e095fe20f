import { KIND_TO_CONFIRM } from './memberships.js';

export const HAS_MEMBERS =
  'exists (select from members where club_id = $club offset 1)';

const hasEvent = condition =>
  `exists (select from events where club_id = $club and (${condition}))`;

/** The steps of moving in, in order, and what shows that each has been taken. */
const IS_DONE = {
  account: `${KIND_TO_CONFIRM} is null`,
  settings: 'coalesce(c.office_email, c.office_phone) is not null',
  members: HAS_MEMBERS,
  // A meeting that was entered after it was held.
  book: hasEvent(`status = 'held' and invited_at is null`),
  meetings: hasEvent('starts_at > $now or invited_at is not null'),
  welcome: 'exists (select from welcomes where club_id = $club)',
};

const entryOf = ([
  step,
  isDone,
]) => `json_build_object('step', '${step}', 'state', case
  when ${isDone} then 'done'
  when '${step}' = any(c.skipped_steps) then 'skipped' else 'open' end)`;

export const FIRST_STEPS = `(
  select json_build_array(${Object.entries(IS_DONE).map(entryOf)})
  from clubs c where c.id = $club)`;

export const skipStep = (db, step) =>
  db.run(
    `update clubs set skipped_steps = array_append(skipped_steps, $step)
     where id = $club and $step <> all(skipped_steps)`,
    { step },
  );
