import { describePeriod } from '../common/periods.js';

const NAMED = 5;

/** The days of one of `statedPeriods`. */
export function describeDays(words, { from, to, endUnknown }) {
  const since = key => words.t(key, { from: words.format.date(from) });
  if (!to)
    return since(endUnknown ? 'membership.untilUnknown' : 'membership.since');
  return to < from
    ? since('membership.withdrew')
    : describePeriod(words, { from, to });
}

/** Enough about someone on the roster to know them by. */
export function describePerson(
  words,
  { name, active, joinedOn, leftOn, email, phone },
) {
  const days = { from: joinedOn, to: leftOn, endUnknown: !active };
  const standing = words.t(active ? 'members.active' : 'members.deactivated');
  return [`${name} · ${standing}`, describeDays(words, days), email ?? phone]
    .filter(Boolean)
    .join('\n');
}

export const describeRateChanges = (words, years) =>
  years.map(year =>
    words.t('membership.rateChange', {
      year: describePeriod(words, year),
      before: words.format.rate(year.before),
      after: words.format.rate(year.after),
    }),
  );

/** What a preview says would become of closed sheets, and of the club's rates. */
export function describeAmendment(words, { meetings, years }) {
  const { t, format } = words;
  if (meetings.length === 0) return t('membership.noSheetChanges');

  const sheets = meetings.slice(0, NAMED).map(({ startsAt, result, change }) =>
    t(`membership.change.${change}`, {
      day: format.date(startsAt),
      result: t(`attendance.result.${result}`),
    }),
  );
  if (meetings.length > NAMED)
    sheets.push(t('series.andMore', { count: meetings.length - NAMED }));
  const rates = describeRateChanges(words, years);
  const heading = t('membership.sheetChanges', { count: meetings.length });
  return [heading, ...sheets, '', ...rates].join('\n');
}

/** What was typed for a new member, as the return of a former one. A blank erases nothing. */
export const asReturn = ({ joinedOn, ...facts }) => ({
  ...Object.fromEntries(
    Object.entries(facts).filter(([, value]) => value !== null),
  ),
  active: true,
  rejoinedOn: joinedOn,
});

/** Someone's kind in words, unless it is the usual one. */
export const unusualKind = (t, { kind = 'member' }) =>
  kind !== 'member' && t(`members.kind.${kind}`);
