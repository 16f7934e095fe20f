import { useRoute } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { showWarning } from '../services/feedback.js';
import { draftsOf } from '../services/queryClients.js';

/** Holds a form's input when its save fails after it was left, until it opens again. */
export function useKeptDraft(enabled) {
  const client = useQueryClient();
  const { name, params } = useRoute();
  const screen = JSON.stringify([name, params ?? {}]);
  const drafts = draftsOf(client);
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
