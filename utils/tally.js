import { dateOf } from '../common/time.js';

const answerOf = { noReply: undefined, absent: 'absent', attending: 'attend' };
const groups = Object.keys(answerOf);

/** One of a tally's lists, with each person's `answer`. */
export const peopleIn = (tally, group) =>
  tally[group].map(entry => ({ ...entry, answer: answerOf[group] }));

const timeOf = ({ answeredAt }) =>
  answeredAt ? Date.parse(answeredAt) : Number.MAX_SAFE_INTEGER;

/** Everyone in a tally: the silent, then the latest replies. */
export const everyoneIn = tally =>
  groups
    .flatMap(group => peopleIn(tally, group))
    .map(entry => ({ entry, time: timeOf(entry) }))
    .sort((a, b) => b.time - a.time)
    .map(({ entry }) => entry);

/** A tally with someone moved to the list of their new answer. */
export function withReply(tally, entry) {
  const listOf = group => {
    const others = tally[group].filter(one => one.memberId !== entry.memberId);
    if (answerOf[group] !== entry.answer) return others;
    return others.length < tally[group].length
      ? tally[group]
      : [...others, entry];
  };
  return {
    ...tally,
    ...Object.fromEntries(groups.map(group => [group, listOf(group)])),
  };
}

export const briefTime = (format, time, today) =>
  dateOf(time) === today ? format.time(time) : format.day(time);
