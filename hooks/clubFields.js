import { useMutation } from '@tanstack/react-query';
import {
  createClubField,
  deleteClubField,
  editClubField,
  getClubFields,
} from '../api/clubFields.js';
import { createOrEdit } from '../utils/forms.js';
import { itemsOf, useRead } from './read.js';

export const useClubFields = () =>
  useRead({
    queryKey: ['clubFields'],
    queryFn: getClubFields,
    select: itemsOf,
  });

export const useSaveClubField = id =>
  useMutation({
    mutationFn: createOrEdit(id, createClubField, editClubField),
    meta: { done: 'general.saved', quiet: true },
  });

export const useRemoveClubField = () =>
  useMutation({
    mutationFn: deleteClubField,
    meta: { done: 'general.deleted' },
  });
