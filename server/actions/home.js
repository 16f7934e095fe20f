import { dateOf, fiscalYearOf } from '../../common/time.js';
import { findHome } from '../queries/home.js';
import { withRights } from '../rights.js';
import { clubTime } from '../rules/clubTime.js';
import { ownRates } from '../rules/rates.js';

const ofKind = (kind, items) => items.map(item => ({ kind, ...item }));

export async function readHome(db, member, instant) {
  const { club } = db;
  const now = clubTime(club, instant);
  const year = fiscalYearOf(dateOf(now), club.fiscalYearStartMonth);
  const { events, polls, months, ...home } = await findHome(
    db,
    member,
    year,
    instant,
  );
  return {
    ...home,
    ...ownRates(months),
    unanswered: [...ofKind('event', events), ...ofKind('poll', polls)],
    member: withRights(member),
    club,
    now,
  };
}
