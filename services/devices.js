import { Platform } from 'react-native';
import { platform } from '../platform/current.js';
import { selectMemberships } from '../redux/clubsSlice.js';
import { store } from '../redux/store.js';
import { http } from './http.js';

async function register({ club, member }) {
  const pushToken = await platform.pushGateway.register(member.id);
  await http.put(
    '/devices',
    { pushToken, platform: Platform.OS },
    { clubCode: club.code },
  );
}

const withdraw = ({ club }) => http.delete('/devices', { clubCode: club.code });

/**
 * Tells every club whether it can push to this device. With notifications denied
 * it cannot, and must go back to e-mail.
 */
export const reportDevice = permission =>
  Promise.all(
    selectMemberships(store.getState()).map(
      permission === 'denied' ? withdraw : register,
    ),
  );
