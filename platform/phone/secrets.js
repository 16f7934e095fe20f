import * as SecureStore from 'expo-secure-store';

// The background catch-up reads the token while the phone is locked.
const options = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const read = key => SecureStore.getItemAsync(key, options);
export const write = (key, value) =>
  SecureStore.setItemAsync(key, value, options);
export const remove = key => SecureStore.deleteItemAsync(key, options);
