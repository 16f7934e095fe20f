import { showFailure, showSuccess } from './feedback.js';
import { anonymously, http } from './http.js';

/** Takes Attend or Absent from a notification. It needs no sign-in and no screen. */
export async function takeReplyAction({ message, answer }) {
  try {
    const saved = await http.post(
      '/reply',
      { token: message.replyToken, answer },
      anonymously,
    );
    showSuccess(`events.replied.${saved.answer}`);
  } catch (error) {
    showFailure(error);
  }
}
