import { useMutation } from '@tanstack/react-query';
import { printPage } from '../services/prints.js';

export const usePrint = path =>
  useMutation({
    mutationFn: () => printPage(path),
    meta: { changesNothing: true, failed: 'paper.failed' },
  });
