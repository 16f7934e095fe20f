import { isWithin } from '../../common/periods.js';
import {
  dateOf,
  fiscalYearNamed,
  fiscalYearOf,
  nameOfFiscalYear,
} from '../../common/time.js';
import { findHistory, findReportCounts } from '../queries/rates.js';
import { clubToday } from '../rules/clubTime.js';
import { addCounts, clubRates, ownRates, reportRates } from '../rules/rates.js';

/** One member's attendance. An end that is not `asked` for is the fiscal year's. */
export async function readHistory(db, memberId, asked, now) {
  const year = fiscalYearOf(
    asked.from ?? asked.to ?? clubToday(db.club, now),
    db.club.fiscalYearStartMonth,
  );
  const period = { ...year, ...asked };
  const { months, ...history } = await findHistory(db, memberId, period);
  return { ...period, ...history, ...addCounts(months), ...ownRates(months) };
}

export async function readReport(db, period, options) {
  const counts = await findReportCounts(db, period, options);
  return { ...period, ...counts, ...reportRates(counts, db.club) };
}

/** The club's `rate` in each fiscal year of these meetings, which come oldest first. */
export async function readYearRates(db, meetings) {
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
