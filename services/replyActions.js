import AsyncStorage from '@react-native-async-storage/async-storage';
import { platform } from '../platform/current.js';
import { restored } from '../redux/store.js';
import { describeFailure, isRefusal } from '../utils/failures.js';
import { describeReply } from '../utils/replies.js';
import { currentWords } from './feedback.js';
import { replyByToken } from '../api/messages.js';
import { notify } from './notifications.js';
import { refreshReads } from './queryClients.js';

// One row for each reply token, so that a later tap replaces an earlier one.
const UNSENT = 'unsentReply.';

const rowOf = ({ message }) => UNSENT + message.replyToken;

/** Resolves to `{saved}` or `{refusal}`, or to nothing without a definite answer. */
const post = ({ message, answer, tappedAt }) =>
  replyByToken({
    token: message.replyToken,
    answer,
    // The phone's clock may have been put back since.
    tappedMsAgo: Math.max(0, Date.now() - tappedAt),
  }).then(
    saved => ({ saved }),
    error => (isRefusal(error) ? { refusal: error } : undefined),
  );

function describeOutcome({ saved, refusal } = {}) {
  const { t } = currentWords();
  if (saved) return describeReply(t, saved, 'events.replied');
  return refusal ? describeFailure(t, refusal) : t('notifications.replyKept');
}

async function showOutcome({ id, title, clubCode, eventId }, outcome) {
  await restored;
  const body = describeOutcome(outcome);
  await notify(
    { id: `${id}.outcome`, title, body, clubCode, eventId },
    outcome?.saved ? 'success' : 'error',
  );
}

async function conclude(reply, outcome) {
  // Another try may have concluded it meanwhile, or a later tap replaced it.
  const row = rowOf(reply);
  if ((await AsyncStorage.getItem(row)) !== JSON.stringify(reply)) return;
  if (outcome) {
    await AsyncStorage.removeItem(row);
    refreshReads(reply.message.clubCode);
  }
  await showOutcome(reply.message, outcome);
}

/** Takes Attend or Absent from a notification. It needs no sign-in and no screen. */
export async function takeReplyAction({ message, answer }) {
  const reply = { message, answer, tappedAt: Date.now() };
  // First of all, since iOS promises the app no time to finish.
  await AsyncStorage.setItem(rowOf(reply), JSON.stringify(reply));
  const [outcome] = await Promise.all([
    post(reply),
    // Android leaves a notification in place when its button is pressed.
    platform.notifications.dismissWhere(
      shown => shown.replyToken === message.replyToken,
    ),
  ]);
  await conclude(reply, outcome);
}

/** Says nothing of those that fail again: the member has been told that they wait. */
export async function retryReplyActions() {
  const rows = (await AsyncStorage.getAllKeys()).filter(key =>
    key.startsWith(UNSENT),
  );
  await Promise.all(
    rows.map(async row => {
      const reply = JSON.parse(await AsyncStorage.getItem(row));
      const outcome = reply && (await post(reply));
      if (outcome) await conclude(reply, outcome);
    }),
  );
}
