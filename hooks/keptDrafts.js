import { useRoute } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { showWarning } from '../services/feedback.js';

// By query cache, so that each club has its own, which go when it is signed out of.
const draftsOf = new WeakMap();

/** Holds a form's input when its save fails after it was left, until it opens again. */
export function useKeptDraft(enabled) {
  const client = useQueryClient();
  const { name, params } = useRoute();
  const screen = JSON.stringify([name, params ?? {}]);
  if (!draftsOf.has(client)) draftsOf.set(client, new Map());
  const drafts = draftsOf.get(client);
  const [earlier] = useState(() => (enabled ? drafts.get(screen) : undefined));
  const isOpen = useRef(false);

  useEffect(() => {
    isOpen.current = true;
    if (earlier && drafts.delete(screen)) showWarning('forms.draftBack');
    return () => {
      isOpen.current = false;
    };
  }, [drafts, earlier, screen]);

  return {
    earlier,
    keepIfLeft(draft) {
      if (enabled && !isOpen.current) drafts.set(screen, draft);
    },
  };
}
