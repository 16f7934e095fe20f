const HEADINGS = ['name', 'answer', 'guests', 'comment', 'arrived'];
const GROUPS = ['attending', 'absent', 'noReply'];

/** An event's replies for the door: who is coming first, and a column to tick. */
export function replySheet({ t, format }, { title, startsAt, tally }) {
  const rowsOf = group => {
    const answer = t(`tally.${group}`);
    return tally[group].map(({ name, guests, comment, spared }) => [
      name,
      spared === 'notInvited' ? t('tally.withheld.notInvited') : answer,
      guests || null,
      comment,
      null,
    ]);
  };
  return {
    name: t('spreadsheets.replies'),
    title: `${format.fullDay(startsAt)} ${title}`,
    rows: [
      HEADINGS.map(heading => t(`spreadsheets.replyHeadings.${heading}`)),
      ...GROUPS.flatMap(rowsOf),
      [],
      [t('tally.attending'), tally.attending.length],
      [t('spreadsheets.replyHeadings.guests'), tally.guests],
      [t('spreadsheets.headCount'), tally.headCount],
    ],
  };
}
