import { fiscalYearOf } from '../../common/time.js';
import { findHistory, findReportCounts } from '../queries/rates.js';
import { clubToday } from '../rules/clubTime.js';
import { addCounts, ownRates, reportRates } from '../rules/rates.js';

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
