import { getEvent } from '../api/events.js';
import { platform } from '../platform/current.js';
import { restored } from '../redux/store.js';
import { describeFailure } from '../utils/failures.js';
import { describeReply } from '../utils/replies.js';
import { currentWords } from './feedback.js';
import { dismissAbout, notify, notifyLater } from './notifications.js';

// A receipt is the notification that says what came of a press on Attend or Absent.

// By then a call has had its answer or timed out, unless the OS has stopped the app.
const OVERDUE_MS = 30_000;

const idOf = ({ message, tappedAt }, stage = '') =>
  `${message.id}.${tappedAt}.${stage}`;

const gistOf = response =>
  `${response?.answer} ${Boolean(response?.detailsMissing)}`;

function describe({ saved, refusal }) {
  const { t } = currentWords();
  if (saved) return describeReply(t, saved, 'events.replied');
  if (refusal?.status === 404) return t('notifications.replyOutdated');
  return refusal ? describeFailure(t, refusal) : t('notifications.replyKept');
}

function receiptFor(reply, stage, outcome = {}) {
  const { title, clubCode, eventId } = reply.message;
  return {
    id: idOf(reply, stage),
    title,
    body: describe(outcome),
    clubCode,
    eventId,
    isReceipt: true,
    ...(outcome.saved && { confirms: gistOf(outcome.saved) }),
  };
}

/** Takes the question away, once the OS holds a "Not sent yet" in case no receipt follows. */
export async function promiseReceipt(reply) {
  await restored;
  const warning = receiptFor(reply, 'overdue');
  await notifyLater(warning, OVERDUE_MS);
  await dismissAbout(warning.eventId, {
    except: ({ id }) => id.startsWith(idOf(reply)),
  });
}

export async function showReceipt(reply, outcome) {
  await restored;
  await notify(receiptFor(reply, 'outcome', outcome), {
    look: outcome?.saved ? 'success' : 'error',
  });
}

export const dropWarning = reply =>
  platform.notifications.dismissWhere(
    ({ id }) => id === idOf(reply, 'overdue'),
  );

/** Whether a "Saved" no longer holds, wherever the reply or the event was changed. */
export const isOutdatedReceipt = ({ confirms, clubCode, eventId }) =>
  Boolean(confirms) &&
  getEvent(eventId, { clubCode }).then(
    ({ status, myResponse }) =>
      status !== 'scheduled' || gistOf(myResponse) !== confirms,
    ({ status }) => status === 404,
  );
