import { Platform } from 'react-native';
import { platform } from '../platform/current.js';
import { selectMemberships } from '../redux/clubsSlice.js';
import { store } from '../redux/store.js';
import { deleteDevice, saveDevice } from '../api/messages.js';

async function register({ club, member }) {
  const pushToken = await platform.pushGateway.register(member.id);
  await saveDevice(club.code, { pushToken, platform: Platform.OS });
}

const withdraw = ({ club }) => deleteDevice(club.code);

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
