import { createHash } from 'node:crypto';
import { fiscalYearOf } from '../../common/time.js';
import { countsOf, periodOf } from '../rules/book/plan.js';
import { addCounts } from '../rules/rates.js';
import { excerpt } from '../rules/tables/cells.js';
import { importProblems } from './importProblems.js';

const MOST_RECORDS_LISTED = 2000;

/** Stands for the records that a plan would replace. */
export function digestOf({ replaced }) {
  const hash = createHash('sha256');
  for (const { eventId, memberId, was, mark } of replaced)
    hash.update(`${eventId} ${memberId} ${was} ${mark}\n`);
  return hash.digest('base64url');
}

function outcomeOf({ meeting, why = 'leftOut' }) {
  if (!meeting) return why;
  if (meeting.isNew) return 'created';
  return meeting.status === 'held' ? 'joined' : 'closed';
}

function dateRow(day) {
  const { date, nth, meeting, marks } = day;
  const counts = { present: 0, absent: 0, excused: 0, madeUp: 0 };
  for (const mark of meeting ? marks.values() : []) counts[mark] += 1;
  const { id, title, number, countsForAttendance } = meeting ?? {};
  return {
    date,
    nth,
    outcome: outcomeOf(day),
    meeting: title ? { id, title, number, countsForAttendance } : null,
    ...counts,
  };
}

/** The answer of `POST /attendance/import`. Only a rehearsal has a `report` and `years`. */
export function bookPreview(
  book,
  { plan, saved = false, report, years = [] },
  club,
) {
  const rates = new Map(
    report?.members.map(({ memberId, rate }) => [memberId, rate]),
  );
  const names = new Map(
    plan.people.map(({ memberId, member, name }) => [
      memberId,
      member?.name ?? name,
    ]),
  );
  const listed = entries =>
    entries
      .slice(0, MOST_RECORDS_LISTED)
      .map(({ eventId, memberId, date, was, mark }) => ({
        eventId,
        memberId,
        name: names.get(memberId),
        date,
        before: was,
        after: mark,
      }));
  const { to } = periodOf(plan);
  const dates = plan.days.map(dateRow);

  return {
    saved,
    ...importProblems(plan),
    encoding: book.encoding,
    encodingSample: book.encodingSample,
    changes: countsOf(plan),
    totals: addCounts(dates),
    people: plan.people.map(
      ({ key, line, name, member, memberId, isNew = false }) => ({
        key,
        line,
        name: excerpt(name),
        member: member ? { id: member.id, name: member.name } : null,
        isNew,
        exempt: member?.exemptFromAttendance ?? false,
        rate: rates.get(memberId) ?? null,
      }),
    ),
    dates,
    replaced: listed(plan.replaced),
    kept: listed(plan.kept),
    skipped: plan.skipped.map(({ line, sheet, name }) => ({
      line,
      text: [sheet, excerpt(name)].filter(Boolean).join(': '),
    })),
    unreadSheets: book.unreadSheets,
    years,
    lastYear: to ? fiscalYearOf(to, club.fiscalYearStartMonth) : null,
    digest: digestOf(plan),
  };
}
