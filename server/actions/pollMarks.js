import { combine, isSame } from '../../common/edits.js';
import { markOn } from '../../common/polls.js';
import { answersSchema } from '../../common/schemas/polls.js';
import { noteLinkUsed } from '../queries/personalLinks.js';
import { replaceAnswers } from '../queries/pollAnswers.js';
import { holdPoll } from '../queries/polls.js';

const ANSWERS = answersSchema.fields.answers;

/**
 * Saves the marks that differ from those that the page had `shown`, so neither an old
 * page nor a mail scanner changes anything. Returns the `poll` as it found it, and
 * either why the marks were `refused` or whether any were `overtaken` by newer ones.
 */
export const markByLink = (link, { typed, shown }, now) =>
  link.db.transaction(async db => {
    const { pollId, memberId, token } = link;
    await holdPoll(db, pollId);
    const { thing: poll } = await link.readWith(db);
    if (poll.status !== 'open') return { poll, refused: { isLate: true } };

    const { mine, theirs, clash } = combine(ANSWERS, {
      was: shown,
      mine: typed,
      theirs: poll.myAnswers,
    });
    if (clash) {
      const clashes = poll.candidates.filter(
        date => markOn(mine, date) !== markOn(theirs, date),
      );
      return { poll, refused: { draft: mine, clashes } };
    }
    if (!isSame(ANSWERS, mine, poll.myAnswers)) {
      await replaceAnswers(db, { pollId, memberId, answers: mine });
      await noteLinkUsed(db, token, now);
    }
    return { poll, overtaken: !isSame(ANSWERS, mine, typed) };
  });
