import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';

import type { KeyValueStorage } from '@/types/services';
import { createTurns } from '@/utils/async';

import type { NoteStore } from './notes';
import type { Vault } from './vault';

const MOST_CHARACTERS = 20_000_000;
const MOST_COPIES = 200;
const SIZES = 'copySizes';

export type OfflineCopies = ReturnType<typeof experimental_createQueryPersister<string>>;

/** Encrypted copies of what the server owns. None expires by age; the ones refreshed longest ago make room. */
export const createPrivateCopies = (vault: Vault, notes: NoteStore): OfflineCopies => {
  const inTurn = createTurns();

  const setItem = async (name: string, json: string) => {
    const others = (notes.get<[string, number][]>(SIZES) ?? []).filter(([other]) => other !== name);
    let total = json.length;
    const kept = others.filter(([, size], index) => (total += size) <= MOST_CHARACTERS && index < MOST_COPIES - 1);
    if (kept.length < others.length) await vault.remove(others.slice(kept.length).map(([old]) => old));
    await notes.put(SIZES, [[name, json.length], ...kept]);
    await vault.write([[name, json]]);
  };

  return experimental_createQueryPersister({
    prefix: 'copy',
    maxAge: Infinity,
    storage: {
      getItem: async (name) => (await vault.read<string>([name])).values.get(name),
      setItem: (name, json) => inTurn(() => setItem(name, json)),
      removeItem: (name) => vault.remove([name])
    }
  });
};

/** For the center's settings, which are public and are needed with nobody signed in. */
export const createPublicCopies = (storage: KeyValueStorage): OfflineCopies =>
  experimental_createQueryPersister({
    prefix: 'public',
    maxAge: Infinity,
    storage: {
      getItem: async (key) => (await storage.multiGet([key]))[0]?.[1],
      setItem: (key, json) => storage.multiSet([[key, json]]),
      removeItem: (key) => storage.multiRemove([key])
    }
  });
