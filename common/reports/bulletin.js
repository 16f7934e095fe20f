import { PUBLISHED_PLACES, rateCell } from './description.js';

const say = ({ t }, key, values) => t(`attendance.bulletin.${key}`, values);

function sectionOf(words, key, meeting, values) {
  const { format } = words;
  return {
    key,
    title: say(words, `headings.${key}`, {
      day: format.day(meeting.startsAt),
      meeting: format.eventName(meeting),
    }),
    rows: Object.entries(values)
      .filter(([, value]) => value !== null)
      .map(([line, value]) => [say(words, `lines.${line}`), value]),
  };
}

const namesOf = (words, visitors) =>
  visitors
    .map(visitor =>
      visitor.club ? say(words, 'visitorOf', visitor) : visitor.name,
    )
    .join(words.t('attendance.report.text.separator'));

/** A meeting's figures as they stood on its day. */
export const onTheDay = (words, meeting) => ({
  members: meeting.members,
  counted: meeting.counted,
  attended: meeting.attended,
  alsoPresent: meeting.present - meeting.attended || null,
  rate: rateCell(words, meeting.rateOnTheDay, PUBLISHED_PLACES),
  visitors: meeting.visitors.length,
  visitorNames: namesOf(words, meeting.visitors) || null,
});

export const afterMakeups = (words, meeting) => ({
  counted: meeting.counted,
  attended: meeting.attended,
  // An exempt member's make-up is not in the club's rate.
  makeups: meeting.credited - meeting.attended,
  rateAfter: rateCell(words, meeting.rate, PUBLISHED_PLACES),
});

/** @returns {import('./description.js').Description} */
export const describeBulletin = (words, club, { meeting, corrected }) => ({
  title: say(words, 'title'),
  club: club.name,
  period: words.format.date(meeting.startsAt),
  notes: meeting.closed ? [] : [say(words, 'soFar')],
  sections: [
    sectionOf(words, 'meeting', meeting, onTheDay(words, meeting)),
    corrected &&
      sectionOf(words, 'corrected', corrected, afterMakeups(words, corrected)),
  ].filter(Boolean),
});
