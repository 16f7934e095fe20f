import { useMutation } from '@tanstack/react-query';
import { getClubSettings, saveClubSettings } from '../api/club.js';
import { useRead } from './read.js';

export const useClubSettings = () =>
  useRead({ queryKey: ['club'], queryFn: getClubSettings });

export const useSaveClubSettings = () =>
  useMutation({
    mutationFn: saveClubSettings,
    meta: { done: 'general.saved' },
  });
