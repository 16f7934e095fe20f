import { isWithin } from '../../common/periods.js';
import {
  dateOf,
  fiscalYearNamed,
  fiscalYearOf,
  nameOfFiscalYear,
} from '../../common/time.js';
import { findAttendance, findReportCounts } from '../queries/rates.js';
import { clubToday } from '../rules/clubTime.js';
import { addCounts, clubRates, ownRates, reportRates } from '../rules/rates.js';

/** One member's attendance. An end that is not `asked` for is the fiscal year's. */
export async function readAttendance(db, memberId, asked, now) {
  const year = fiscalYearOf(
    asked.from ?? asked.to ?? clubToday(db.club, now),
    db.club.fiscalYearStartMonth,
  );
  const period = { ...year, ...asked };
  const { months, ...attendance } = await findAttendance(db, memberId, period);
  return {
    ...period,
    ...attendance,
    ...addCounts(months),
    ...ownRates(months),
  };
}

export async function readReport(db, period, options) {
  const counts = await findReportCounts(db, period, options);
  return { ...period, ...counts, ...reportRates(counts, db.club) };
}

/** The club's `rate` in each fiscal year of these meetings, which come oldest first. */
async function readYearRates(db, meetings) {
  if (meetings.length === 0) return [];
  const month = db.club.fiscalYearStartMonth;
  const names = meetings.map(({ startsAt }) =>
    nameOfFiscalYear(startsAt, month),
  );
  const years = [...new Set(names)].map(name => fiscalYearNamed(name, month));
  const report = await readReport(db, {
    from: years[0].from,
    to: years.at(-1).to,
  });
  return years.map(year => ({
    ...year,
    rate: clubRates(
      report.meetings.filter(({ startsAt }) =>
        isWithin(year, dateOf(startsAt)),
      ),
    ).clubRate,
  }));
}

/**
 * Rehearses `work`, which answers with the closed `meetings` that it changed, and adds
 * the club's rate in their `years`, before and after.
 */
export async function rehearseAmendment(outside, work) {
  const [outcome, after] = await outside.rehearse(async db => {
    const done = await work(db);
    return [done, await readYearRates(db, done.meetings)];
  });
  const before = await readYearRates(outside, outcome.meetings);
  const years = before.map(({ rate, ...year }, i) => ({
    ...year,
    before: rate,
    after: after[i].rate,
  }));
  return { ...outcome, years };
}
