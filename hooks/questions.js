import { useState } from 'react';
import { backedOut } from '../api/ApiError.js';
import { editEvent } from '../api/events.js';

/**
 * `editEvent(id, changes)` saves an event. If that affects members' answers, it first
 * has the `effects` `asked`, and waits for `decide(decisions)` or `back()`.
 */
export function useEditMindingAnswers() {
  const [asked, setAsked] = useState(null);

  const edit = (id, changes, answerDecisions = []) =>
    editEvent(id, { ...changes, answerDecisions }).catch(async error => {
      if (error.code !== 'answersAffected') throw error;
      const decisions = await new Promise((decide, reject) => {
        setAsked({ ...error.values, decide, back: () => reject(backedOut()) });
      }).finally(() => setAsked(null));
      return edit(id, changes, decisions);
    });

  return { editEvent: edit, asked };
}
