import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { pickFile } from '../services/files.js';
import {
  downloadSpreadsheet,
  importRoster,
  previewRoster,
} from '../services/spreadsheets.js';

export const useExport = () =>
  useMutation({
    mutationFn: downloadSpreadsheet,
    meta: { changesNothing: true, failed: 'general.loadFailed' },
  });

/** The server keeps nothing between steps: each sends the file again, with the choices so far. */
export function useRosterImport() {
  const [{ file, options, preview }, setDraft] = useState({});
  const onSuccess = (answer, request) =>
    setDraft({ ...request, preview: answer });
  const reading = useMutation({
    mutationFn: previewRoster,
    onSuccess,
    meta: { changesNothing: true, failed: 'roster.readFailed' },
  });
  const saving = useMutation({ mutationFn: importRoster, onSuccess });
  const busy = reading.isPending || saving.isPending;

  return {
    file,
    options,
    preview,
    busy,
    importing: saving.isPending,
    error: reading.error,
    async choose() {
      // Any type: phones and browsers disagree on what a CSV file's is.
      const picked = await pickFile();
      if (!picked) return;
      setDraft({});
      reading.mutate({ file: picked, options: {} });
    },
    adjust(changes) {
      if (!busy) reading.mutate({ file, options: { ...options, ...changes } });
    },
    save: () => saving.mutate({ file, options }),
  };
}
