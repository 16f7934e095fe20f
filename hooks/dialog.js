import { createContext, useContext } from 'react';
import { backedOut } from '../api/ApiError.js';

export const DialogContext = createContext(null);

/**
 * `ask({title, message?, choices: [{value, label, look?}]})` resolves to the
 * chosen value, or to undefined if the member backs out or a `signal` withdraws it.
 */
export const useAsk = () => useContext(DialogContext);

/** `confirm({title, message?, action, look?})` resolves to true on `action`. */
export function useConfirm() {
  const ask = useAsk();
  return ({ action, look = 'absent', ...question }) =>
    ask({ ...question, choices: [{ value: true, label: action, look }] });
}

const orBackOut = put => async question => {
  const answer = await put(question);
  if (answer === undefined) throw backedOut();
  return answer;
};

// The same two, for a question in the middle of a write. Backing out ends it, quietly.

export const useAskFirst = () => orBackOut(useAsk());
export const useConfirmFirst = () => orBackOut(useConfirm());
