import { describeOrder } from '../../common/mealWords.js';
import { answerCells, totalRows } from './answerColumns.js';

const COLUMNS = ['name', 'answer', 'guests', 'questions', 'comment', 'arrived'];

const isAssumed = ({ assumption }) => assumption === 'expected';

function answerOf(t, group, entry) {
  if (isAssumed(entry)) return t('meals.sheet.assumed');
  if (entry.spared === 'notInvited') return t('tally.withheld.notInvited');
  const answer = t(`tally.${group}`);
  return entry.late ? t('tally.lateAnswer', { answer }) : answer;
}

/** A figure that the event makes no use of is left out. */
function totalsOf({ t, format }, { expectSilent, tally }) {
  const { headCount, meals } = tally;
  const { visitors, extra, total, ordered, orderedAt } = meals;
  return [
    [t('tally.attending'), tally.attending.length],
    expectSilent && [t('meals.sheet.assumed'), tally.assumed],
    [t('spreadsheets.replyHeadings.guests'), tally.guests],
    [t('spreadsheets.headCount'), headCount],
    visitors > 0 && [t('meals.sheet.visitors'), visitors],
    extra > 0 && [t('meals.extra'), extra],
    (total > headCount || orderedAt) && [t('meals.title'), total],
    orderedAt && [t('meals.ordered'), ordered],
    orderedAt && [
      t('meals.orderedAt', { time: format.dayTime(orderedAt) }),
      describeOrder(t, meals),
    ],
  ].filter(Boolean);
}

/** An event's replies for the door: who is coming first, and a column to tick. */
export function replyWorksheet(words, event, tellApart) {
  const { t, format } = words;
  const { startsAt, tally, can } = event;
  const columns = COLUMNS.filter(
    column => column !== 'comment' || can.includes('comments.read'),
  );
  const rowsOf = (group, wanted = () => true) =>
    tellApart(tally[group].filter(wanted)).map(entry => {
      const cells = {
        ...entry,
        answer: answerOf(t, group, entry),
        questions: answerCells(t, tally.questions, entry),
      };
      return columns.flatMap(column => cells[column] || null);
    });
  return {
    name: t('spreadsheets.replies'),
    title: `${format.fullDay(startsAt)} ${format.eventName(event)}`,
    rows: [
      columns.flatMap(column =>
        column === 'questions'
          ? tally.questions.map(({ label }) => label)
          : t(`spreadsheets.replyHeadings.${column}`),
      ),
      ...rowsOf('attending'),
      ...rowsOf('noReply', isAssumed),
      ...rowsOf('absent'),
      ...rowsOf('noReply', entry => !isAssumed(entry)),
      [],
      ...totalsOf(words, event),
      ...totalRows(t, tally.questions),
    ],
  };
}
