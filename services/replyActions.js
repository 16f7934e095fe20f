import AsyncStorage from '@react-native-async-storage/async-storage';
import { replyByToken } from '../api/messages.js';
import { isRefusal } from '../utils/failures.js';
import { parseStored } from '../utils/json.js';
import { refreshReads } from './queryClients.js';
import { dropWarning, promiseReceipt, showReceipt } from './receipts.js';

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

// Another try may have concluded it meanwhile, or a later tap replaced it.
const isWaiting = async reply =>
  (await AsyncStorage.getItem(rowOf(reply))) === JSON.stringify(reply);

async function conclude(reply, outcome) {
  // Said before it is forgotten, in case the app is stopped in between.
  if (await isWaiting(reply)) await showReceipt(reply, outcome);
  await dropWarning(reply);
  if (!outcome) return;
  if (await isWaiting(reply)) await AsyncStorage.removeItem(rowOf(reply));
  refreshReads(reply.message.clubCode);
}

/** Takes Attend or Absent from a notification. It needs no sign-in and no screen. */
export async function takeReplyAction({
  message,
  answer,
  tappedAt = Date.now(),
}) {
  const reply = { message, answer, tappedAt };
  // First of all, since neither OS promises the app time to finish.
  await AsyncStorage.setItem(rowOf(reply), JSON.stringify(reply));
  const [outcome] = await Promise.all([post(reply), promiseReceipt(reply)]);
  await conclude(reply, outcome);
}

/** Says nothing of those that fail again: the member has been told that they wait. */
export async function retryReplyActions() {
  const rows = (await AsyncStorage.getAllKeys()).filter(key =>
    key.startsWith(UNSENT),
  );
  await Promise.all(
    rows.map(async row => {
      const reply = parseStored(await AsyncStorage.getItem(row));
      const outcome = reply && (await post(reply));
      if (outcome) await conclude(reply, outcome);
    }),
  );
}
