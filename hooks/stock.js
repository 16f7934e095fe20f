import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { keepStocked } from '../services/stock.js';
import { useClub } from './account.js';

export function useOfflineStock() {
  const client = useQueryClient();
  const { code } = useClub();
  useEffect(() => keepStocked(client, code), [client, code]);
}
