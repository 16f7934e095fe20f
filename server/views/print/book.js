import { markSigns, marksReader } from '../../../common/marks.js';
import { describePeriod } from '../../../common/periods.js';
import { rateCell } from '../../../common/reports/description.js';
import { gapNotes, unclosedSection } from '../../../common/reports/parts.js';
import { dateOf } from '../../../common/time.js';
import { sizes } from './measures.js';

// A quarter's weekly meetings fit across a page.
const MOST_ACROSS = 14;
const NAME_WIDTH = 146;
const RATE_WIDTH = 64;

function evenParts(meetings) {
  const length = Math.ceil(meetings.length / MOST_ACROSS);
  const cut = i => Math.ceil((i * meetings.length) / length);
  return Array.from({ length }, (_, i) => meetings.slice(cut(i), cut(i + 1)));
}

const MARK_CELLS = Object.fromEntries(
  Object.entries(markSigns).map(([mark, text]) => [
    mark,
    { text, look: `mark ${mark}` },
  ]),
);

function partOf(words, report, meetings) {
  const { t, format } = words;
  const marksOf = marksReader(report.marks, meetings);
  const across = (sizes.pageWidth - NAME_WIDTH - RATE_WIDTH) / meetings.length;
  return {
    key: 'book',
    title: describePeriod(words, {
      from: meetings[0].startsAt,
      to: meetings.at(-1).startsAt,
    }),
    startsPage: true,
    widths: [NAME_WIDTH, ...meetings.map(() => across), RATE_WIDTH],
    headings: [
      t('members.name'),
      ...meetings.map(
        ({ startsAt }) =>
          `${format.shortMonth(startsAt)}\n${Number(dateOf(startsAt).slice(-2))}`,
      ),
      t('paper.book.rate'),
    ],
    rows: report.members.map(({ memberId, name, rate }) => [
      name,
      ...marksOf(memberId).map(mark => MARK_CELLS[mark] ?? null),
      rateCell(words, rate),
    ]),
    totals: [
      [
        t('paper.book.clubRate'),
        ...meetings.map(({ rate }) => ({
          text: format.rate(rate).replace('%', ''),
          look: 'mark small',
        })),
        rateCell(words, report.clubRate),
      ],
    ],
  };
}

/** Each part of the meetings has all the names again, broken at the same rows. */
export function describeBook(words, club, report) {
  const { t } = words;
  const legend = Object.entries(markSigns)
    .map(([mark, sign]) => `${sign} ${t(`attendance.result.${mark}`)}`)
    .join('\u2003');
  return {
    title: t('attendance.book.title'),
    club: club.name,
    period: describePeriod(words, report),
    notes: [
      report.meetings.length > 0 ? legend : t('paper.book.empty'),
      ...gapNotes(words, report),
    ],
    sections: [
      ...evenParts(report.meetings).map(part => partOf(words, report, part)),
      unclosedSection(words, report),
    ],
  };
}
