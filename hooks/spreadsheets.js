import { useMutation } from '@tanstack/react-query';
import { downloadSpreadsheet } from '../services/spreadsheets.js';

export const useExport = () =>
  useMutation({
    mutationFn: downloadSpreadsheet,
    meta: { changesNothing: true, failed: 'general.loadFailed' },
  });
