import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { ApiError } from './ApiError.js';

// The state starts as undefined, which is not offline.
const note = ({ isConnected }) =>
  onlineManager.setOnline(isConnected !== false);

/** Asks the OS afresh, since its last event can be stale after a spell in the background. */
export async function checkOnline() {
  note(await getNetworkStateAsync());
  return onlineManager.isOnline();
}

export async function refuseIfOffline() {
  if (!(await checkOnline())) throw new ApiError({ code: 'offline' });
}

export function watchNetwork() {
  addNetworkStateListener(note);
  AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') checkOnline();
  });
  return checkOnline();
}
