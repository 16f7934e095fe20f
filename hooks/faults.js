import { createContext, useEffect, useRef, useState } from 'react';
import { platform } from '../platform/current.js';

/** The `noteFault` of the form around, if there is one. */
export const FaultContext = createContext(null);

/** A function that gives the scroll view around. */
export const ScrollerContext = createContext(null);

/**
 * Goes to a form's first fault, once for each try. Returns `noteFault(fault)`, which
 * returns what takes the note back.
 */
export function useFirstFault({ submitCount, isSubmitting, values }) {
  const [faults] = useState(() => new Set());
  const [latest, setLatest] = useState(null);
  const [noteFault] = useState(() => fault => {
    faults.add(fault);
    setLatest(fault);
    return () => faults.delete(fault);
  });

  // A fault may show only with the read that follows a refusal. Typing ends the wait.
  const tried = useRef({ submitCount });
  useEffect(() => {
    if (tried.current.submitCount !== submitCount)
      tried.current = { submitCount, values };
    if (isSubmitting || faults.size === 0 || tried.current.values !== values)
      return;
    tried.current = { submitCount };
    platform.showFirstFault([...faults]);
  }, [submitCount, isSubmitting, values, faults, latest]);

  return noteFault;
}
