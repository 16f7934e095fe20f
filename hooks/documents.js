import { useMutation, useQuery } from '@tanstack/react-query';
import { describeAudience } from '../common/audienceWords.js';
import {
  deleteDocument,
  editDocument,
  getDocument,
  getDocumentCategories,
  getDocuments,
  previewDocumentEdit,
} from '../api/documents.js';
import {
  openDocument,
  pickDocument,
  uploadDocument,
} from '../services/documents.js';
import { isKept } from '../services/files.js';
import { useConfirmFirst } from './dialog.js';
import { itemsOf, usePages, useRead } from './read.js';
import { useWords } from './words.js';

export const useDocumentCategories = () =>
  useRead({
    queryKey: ['documentCategories'],
    queryFn: getDocumentCategories,
    select: itemsOf,
  });

export const useDocuments = category =>
  usePages({
    queryKey: ['documents', category],
    getPage: after => getDocuments({ category, after }),
  });

export const useDocument = id =>
  useRead({ queryKey: ['document', id], queryFn: () => getDocument(id) });

/** `open` shows a document in the system's viewer. A `kept` one opens offline too. */
export function useDocumentFile(document) {
  const { data: kept, refetch } = useQuery({
    queryKey: ['kept', document.id],
    queryFn: () => isKept(document),
    networkMode: 'always',
    gcTime: 0,
  });
  const { mutate, isPending, variables } = useMutation({
    mutationFn: openDocument,
    onSettled: () => refetch(),
    meta: { failed: 'documents.openFailed', changesNothing: true },
  });
  // A long list hands a row that is still opening to another document.
  const opening = isPending && variables.id === document.id;
  return { kept, opening, open: () => opening || mutate(document) };
}

export const usePickDocument = onPicked =>
  useMutation({
    mutationFn: pickDocument,
    onSuccess: file => file && onPicked(file),
    meta: { failed: 'documents.openFailed', changesNothing: true },
  });

export const useUploadDocument = () =>
  useMutation({
    mutationFn: ({ files: [file], place, ...fields }) =>
      uploadDocument(file, { ...fields, ...place }),
    meta: { done: 'documents.uploaded' },
  });

/** A move first says who can open the document now, and who will then. */
export function useEditDocument(id) {
  const words = useWords();
  const { t } = words;
  const confirm = useConfirmFirst();

  const readers = (when, audience) =>
    t(`documents.move.${when}`, {
      name: describeAudience(words, 'documents', audience),
      people: t('documents.move.people', { count: audience.members }),
    });
  const confirmMove = ({ before, after }) =>
    confirm({
      title: t('documents.move.question'),
      message: [
        readers('before', before),
        readers('after', after),
        t('documents.move.message'),
      ].join('\n\n'),
      action: t('documents.move.confirm'),
      look: 'solid',
    });

  return useMutation({
    async mutationFn(edit) {
      if (edit.place) await confirmMove(await previewDocumentEdit(id, edit));
      return editDocument(id, edit);
    },
    meta: { done: 'general.saved' },
  });
}

export const useDeleteDocument = () =>
  useMutation({
    mutationFn: deleteDocument,
    meta: { done: 'general.deleted' },
  });
