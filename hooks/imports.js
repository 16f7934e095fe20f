import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { pickFile } from '../services/files.js';
import { previewImport, saveImport } from '../services/spreadsheets.js';

/**
 * An import through the route at `path`. The server keeps nothing between steps: each sends
 * the file again, with the `options` and `answers` so far. Those given while a preview is on
 * its way show at once, and go together in the next.
 */
export function useImport(path, firstOptions = {}) {
  const [request, setRequest] = useState(null);
  const [shown, setShown] = useState({ request: null });
  const onSuccess = (preview, sent) => setShown({ request: sent, preview });
  const {
    mutate: read,
    isPending: isReading,
    error,
  } = useMutation({
    mutationFn: previewImport,
    onSuccess,
    onError: () => setRequest(shown.request),
    meta: { changesNothing: true, failed: 'imports.readFailed' },
  });
  const saving = useMutation({
    mutationFn: ({ options, ...sent }) =>
      saveImport({
        ...sent,
        options: { ...options, digest: shown.preview.digest },
      }),
    onSuccess,
    onError({ code }) {
      if (code === 'previewOutdated') setRequest(old => ({ ...old }));
    },
  });

  const isBehind = request !== shown.request;
  useEffect(() => {
    if (isBehind && !isReading) read(request);
  }, [isBehind, isReading, read, request]);

  const change = revise => {
    if (!saving.isPending) setRequest(old => ({ ...old, ...revise(old) }));
  };

  return {
    ...request,
    preview: shown.preview,
    busy: isBehind || saving.isPending,
    importing: saving.isPending,
    error: error?.code === 'backedOut' ? null : error,
    async choose() {
      // Any type: phones and browsers disagree on what a CSV file's is.
      const file = await pickFile();
      if (!file) return;
      setShown({ request: null });
      setRequest({ path, file, options: firstOptions, answers: {} });
    },
    adjust: changes =>
      change(({ options }) => ({ options: { ...options, ...changes } })),
    answer: given =>
      change(({ answers }) => ({ answers: { ...answers, ...given } })),
    // Another sheet or encoding has other lines and headings, so what was said of them goes.
    reread: source =>
      change(({ options }) => ({
        options: { ...options, ...source },
        answers: {},
      })),
    save: () => saving.mutate(request),
  };
}
