import japan from '@holiday-jp/holiday_jp';

const ZONES_OF_JAPAN = ['Asia/Tokyo', 'Japan'];

// Enough for a club that enters its past years too.
const YEARS_BACK = 5;

const TABLE = Object.values(japan.holidays);

const yearOf = date => Number(date.slice(0, 4));

/** A club's public holidays, and the days for which they are `known`. Only Japan's are. */
export function publicHolidays(club, today, language) {
  if (!ZONES_OF_JAPAN.includes(club.timezone)) return { known: null, days: [] };
  const known = {
    from: `${yearOf(today) - YEARS_BACK}-01-01`,
    to: `${yearOf(TABLE.at(-1).date)}-12-31`,
  };
  const days = TABLE.filter(({ date }) => date >= known.from).map(holiday => ({
    date: holiday.date,
    name: language === 'ja' ? holiday.name : holiday.name_en,
  }));
  return { known, days };
}
