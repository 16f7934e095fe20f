import { pick } from '../../../common/pick.js';
import { answerLines } from '../../../common/questions.js';
import { results } from '../../../common/schemas/attendance.js';

const REPLY = ['answer', 'guests'];
const RECORD = ['result', 'exempt'];

const factsOf = (reply, questions) => ({
  ...pick(reply, REPLY),
  answers:
    reply.answers.length > 0 ? answerLines(questions, reply.answers) : null,
});

/** A comment is the member's own, so history says only that it was changed. */
export function replyEntered({ eventId, memberId, questions }, before, after) {
  const entry = {
    action: before ? 'reply.change' : 'reply.enter',
    eventId,
    memberId,
    before: before && factsOf(before, questions),
    after: factsOf(after, questions),
  };
  return (before?.comment ?? null) === after.comment
    ? [entry]
    : [entry, { action: 'reply.comment', eventId, memberId }];
}

export const sheetClosed = (sheet, records) => [
  {
    action: 'sheet.close',
    eventId: sheet.id,
    after: Object.fromEntries(
      results.map(wanted => [
        wanted,
        records.filter(({ result }) => result === wanted).length,
      ]),
    ),
  },
];

export function sheetCorrected(sheet, records) {
  const stored = new Map(
    sheet.people
      .filter(({ recorded }) => recorded)
      .map(({ memberId, recorded, exempt }) => [
        memberId,
        { result: recorded, exempt },
      ]),
  );
  return records.map(({ memberId, ...record }) => ({
    action: stored.has(memberId) ? 'sheet.correct' : 'sheet.add',
    eventId: sheet.id,
    memberId,
    before: stored.get(memberId),
    after: pick(record, RECORD),
  }));
}
