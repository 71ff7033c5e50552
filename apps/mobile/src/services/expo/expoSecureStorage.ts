import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from '../keyValueStorage';

const OPTIONS: SecureStore.SecureStoreOptions = {
  // The background task reads the session token while the iPhone is locked.
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** A key may contain only letters, digits, `.`, `-` and `_`. A value must stay under 2 KB. */
export const expoSecureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
