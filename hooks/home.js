import { getHome } from '../api/me.js';
import { useRead } from './read.js';

export const useHome = select =>
  useRead({ queryKey: ['home'], queryFn: getHome, select });

const unreadOf = home => home.unreadCount;

export const useUnreadCount = () => useHome(unreadOf).data;
