import { delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyStore, KeyValueStorage } from '@/types/services';

/** IndexedDB, since AsyncStorage gets only 5 MB in a browser. */
export const storage: KeyValueStorage = {
  getAllKeys: () => keys<string>(),
  multiGet: async (names) => {
    const values = await getMany<string>(names);
    return names.map((name, index) => [name, values[index] ?? null] as const);
  },
  multiSet: (pairs) => setMany(pairs),
  multiRemove: (names) => delMany(names)
};

export const keyStore: KeyStore = {
  get: (name) => Promise.resolve(localStorage.getItem(`keyStore/${name}`)),
  set: (name, value) => Promise.resolve(localStorage.setItem(`keyStore/${name}`, value)),
  remove: (name) => Promise.resolve(localStorage.removeItem(`keyStore/${name}`))
};
