import {
  finishMessage,
  holdMessage,
  postponeMessage,
  saveMailFailure,
} from '../queries/deliveries.js';
import {
  addRefusal,
  clearFaults,
  findHold,
  lockMailFaults,
  noteGivenUp,
  reopenGivenUp,
  saveHold,
} from '../queries/unscoped/mailHold.js';
import { IN_A_ROW } from '../rules/mailFaults.js';
import { isHopeless, isWorthReporting, nextTry } from '../rules/retries.js';

/** Pauses the outbox of every server, or puts off its next probe. */
export async function holdMail(database, now) {
  const hold = await findHold(database);
  await saveHold(database, nextTry(hold?.since ?? now, now), now);
}

/** A mail begun then has got through, so the account works. */
export const resumeMail = (database, begunAt, message) =>
  clearFaults(database, { begunAt, createdAt: message?.createdAt ?? null });

/** Lets one message wait while the others go on. `email` is where its mail failed. */
export async function retryAlone(db, message, now) {
  const { id, email, pushed } = message;
  const failingSince = message.failingSince ?? now;
  if (email && isWorthReporting(failingSince, now))
    await saveMailFailure(db, { id, email, reason: 'undelivered' });
  if (isHopeless(failingSince, now)) return finishMessage(db, { id, pushed });
  const dueAt = nextTry(failingSince, now);
  return postponeMessage(db, { id, dueAt, failingSince, pushed });
}

/** Whose fault a refusal is, in the light of those just before it. */
async function blameFor(database, { id, email }, { kind, reply }, now) {
  if (!['bare', 'unclear'].includes(kind)) return kind;

  const row = await addRefusal(database, { id, email, reply }, now);
  if (kind === 'bare' && row.addresses < IN_A_ROW) {
    await noteGivenUp(database, id);
    return 'recipient';
  }
  await reopenGivenUp(database, { reply, dueAt: nextTry(now, now) });
  return row.unexpected < IN_A_ROW ? 'unclear' : 'account';
}

/** Gives up, holds or postpones a message whose mail was not taken. */
export const settleFault = (handle, message, fault, now) =>
  handle.transaction(async db => {
    const { id, email, pushed } = message;
    const database = db.forClub(null);
    await lockMailFaults(database);
    const blame = await blameFor(database, message, fault, now);

    if (blame === 'recipient') {
      await saveMailFailure(db, { id, email, reason: 'refused' });
      await finishMessage(db, { id, pushed });
    } else if (blame === 'account') {
      await holdMail(database, now);
      await holdMessage(db, { id, pushed, turnedAwayAt: now });
    } else {
      await retryAlone(db, message, now);
    }
  });
