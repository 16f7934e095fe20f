const COLUMNS = ['name', 'answer', 'guests', 'comment', 'arrived'];
const GROUPS = ['attending', 'absent', 'noReply'];

/** An event's replies for the door: who is coming first, and a column to tick. */
export function replySheet(
  { t, format },
  { title, startsAt, tally, can },
  tellApart,
) {
  const columns = COLUMNS.filter(
    column => column !== 'comment' || can.includes('comments.read'),
  );
  const rowsOf = group => {
    const answer = t(`tally.${group}`);
    return tellApart(tally[group]).map(({ name, guests, comment, spared }) => {
      const cells = {
        name,
        answer:
          spared === 'notInvited' ? t('tally.withheld.notInvited') : answer,
        guests,
        comment,
      };
      return columns.map(column => cells[column] || null);
    });
  };
  return {
    name: t('spreadsheets.replies'),
    title: `${format.fullDay(startsAt)} ${title}`,
    rows: [
      columns.map(column => t(`spreadsheets.replyHeadings.${column}`)),
      ...GROUPS.flatMap(rowsOf),
      [],
      [t('tally.attending'), tally.attending.length],
      [t('spreadsheets.replyHeadings.guests'), tally.guests],
      [t('spreadsheets.headCount'), tally.headCount],
    ],
  };
}
