import { monthOf } from '../../common/periods.js';
import { nameOfFiscalYear } from '../../common/time.js';
import { writeHistory } from '../queries/history.js';
import {
  findMonth,
  markMonthSent,
  markMonthUnsent,
} from '../queries/monthReports.js';
import { findDrifting, listPastRuns } from '../queries/runs.js';
import { clubToday } from '../rules/clubTime.js';
import { movementsIn } from '../rules/movements.js';
import { perfectYearsBefore } from '../rules/perfectYears.js';
import { averageRate } from '../rules/rates.js';
import { clubYear } from '../rules/years.js';
import { toldApart } from './namesakes.js';
import { readReport } from './rates.js';
import { reportFor } from './reportReaders.js';

/** Years run only in the report of a fiscal year, or of one so far. */
async function withPerfectYears(db, { from, to, members }, now) {
  const { club } = db;
  const year = clubYear(
    club,
    now,
    nameOfFiscalYear(to, club.fiscalYearStartMonth),
  );
  const ids = members
    .filter(({ perfect }) => perfect && from === year.from)
    .map(({ memberId }) => memberId);
  const years = new Map(
    (await listPastRuns(db, ids, from)).map(run => [
      run.memberId,
      perfectYearsBefore(year.year, run, club) + 1,
    ]),
  );
  return members.map(member => ({
    ...member,
    perfectYears: years.get(member.memberId) ?? null,
  }));
}

/** The attendance report, with who was drifting at its end, or is today. */
export async function readPeriodReport(db, reader, period, now, options) {
  const whole = await readReport(db, period, options);
  const [lastDay] = [period.to, clubToday(db.club, now)].sort();
  return {
    ...(await reportFor(db, reader, whole, now)),
    ...(await findDrifting(db, lastDay)),
    members: await withPerfectYears(db, whole, now),
  };
}

/** What the attendance book is made from. */
export async function readMarkedReport(db, reader, period, now) {
  const whole = await readReport(db, period, { withMarks: true });
  return reportFor(db, reader, whole, now);
}

export async function readMonthReport(db, reader, month, now) {
  const period = monthOf(`${month}-01`);
  const { members, months, ...whole } = await readReport(db, period);
  const { people, sentAt } = await findMonth(db, period);
  return {
    month,
    ...movementsIn(period, people),
    ...(await reportFor(db, reader, whole, now)),
    averageRate: averageRate(whole.meetings),
    sentAt,
  };
}

export async function setMonthSent(db, { month, sent }, now) {
  const mark = sent ? markMonthSent : markMonthUnsent;
  if (await mark(db, `${month}-01`, now))
    await writeHistory(db, [
      { action: sent ? 'report.send' : 'report.unsend', about: { month } },
    ]);
}

const PEOPLE = ['members', 'drifting', 'joined', 'left', 'undatedLeavers'];

/** Either report as a file or a print names its people. */
export async function withNamesApart(db, reader, report, now) {
  const apart = await toldApart(db, reader, now);
  const lists = PEOPLE.filter(key => report[key]);
  return {
    ...report,
    ...Object.fromEntries(lists.map(key => [key, apart(report[key])])),
  };
}
