import { results } from '../../common/schemas/attendance.js';
import { may } from '../rights.js';
import { existsByKey, jsonRow, jsonRows } from './fragments.js';
import { nameOf } from './names.js';
import { makeupFor, fromMakeupFor } from './rates.js';
import { visitorsOf } from './visitors.js';

// What happened at the event `e`. A reopened one keeps its records, but has not happened.
const ITS_RECORD = `r.event_id = e.id and e.status = 'held'`;

export const VIEWERS_RECORD = jsonRow(`
  select r.result, ${makeupFor('e', 'r')} as makeup from attendance_records r
  where ${ITS_RECORD} and r.member_id = $viewerId`);

const countOf = result =>
  `count(*) filter (where r.result = '${result}') as ${result}`;

const COUNTS = jsonRow(
  `select ${results.map(countOf).join()}
   from attendance_records r where ${ITS_RECORD}`,
);

export const BRIEF_TURNOUT = jsonRow(
  `select ${COUNTS} as counts where e.status = 'held'`,
);

const RECORDS = jsonRows(`
  select m.id as "memberId", ${nameOf('m')} as name, m.kana, r.result,
    ${existsByKey(`select ${fromMakeupFor('e', 'r')}`)} as "madeUp"
  from attendance_records r join members m on m.club_id = $club and m.id = r.member_id
  where ${ITS_RECORD} order by m.sort_key, m.id`);

const TURNOUT = jsonRow(
  `select ${COUNTS} as counts, ${RECORDS} as records, ${visitorsOf('e')} as visitors`,
);

/** "Excused" would tell of leave, so a chair learns only who came and who did not. */
const onlyWhoCame = ({
  counts: { present, absent, excused },
  records,
  visitors,
}) => ({
  counts: { present, absent: absent + excused },
  records: records?.map(({ result, madeUp, ...person }) => ({
    ...person,
    result: result === 'present' ? result : 'absent',
  })),
  visitors: visitors?.map(({ paid, ...visitor }) => visitor),
});

/** An event with as much of its `turnout` as this member may read. */
export function withTurnoutFor(member, { turnout, ...event }) {
  if (!turnout || !may(member, 'tallies.read', event)) return event;
  return {
    ...event,
    turnout: may(member, 'exemptions.read') ? turnout : onlyWhoCame(turnout),
  };
}

/** A statement of its own, so that an open event and its live tally pay nothing for it. */
export async function withWhatHappened(db, member, event) {
  if (event.status !== 'held') return { ...event, myRecord: null };
  const happened = await db.one(
    `select ${VIEWERS_RECORD} as "myRecord",
       ${may(member, 'tallies.read', event) ? TURNOUT : 'null'} as turnout
     from events e where e.club_id = $club and e.id = $id`,
    { id: event.id, viewerId: member.id },
  );
  return withTurnoutFor(member, { ...event, ...happened });
}
