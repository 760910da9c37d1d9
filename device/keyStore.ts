import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { KeyStore } from '@/types/services';

// Never in a backup, so a copy of the phone's storage can't be read anywhere else.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keyStore: KeyStore = {
  get: (name) => getItemAsync(name, options),
  set: (name, value) => setItemAsync(name, value, options),
  remove: (name) => deleteItemAsync(name, options)
};
