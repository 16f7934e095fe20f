import { Refusal } from '../../common/Refusal.js';
import { writeHistory } from '../queries/history.js';
import {
  inviteLacking,
  tryLock,
  withdrawFromDropped,
} from '../queries/invitations.js';
import { POLLS } from '../queries/invitationSubjects.js';
import { lockPoll } from '../queries/polls.js';
import { inviteWithheld } from '../queries/withheldInvitations.js';
import { sentTo } from '../rules/history/entries.js';

export const inviteToPoll = (db, id, now) =>
  inviteLacking(db, POLLS, [id], now);

/** Sends all that a poll is due to. If someone holds it, that waits for the next turn. */
export async function queueForPoll(db, id, now) {
  const poll = await tryLock(db, POLLS, id, now);
  if (!poll?.awaited) return;
  await withdrawFromDropped(db, POLLS, [id], now);
  await inviteToPoll(db, id, now);
}

/** The secretariat's word for invitations that an import withheld. Returns how many go. */
export async function sendWithheldToPoll(db, member, id, now) {
  const { status, title } = await lockPoll(db, member, id, now);
  if (status !== 'open') throw new Refusal('pollClosed');
  const count = await inviteWithheld(db, POLLS, [id], now);
  await writeHistory(
    db,
    sentTo(count, { action: 'poll.invite', about: { title } }),
  );
  return count;
}
