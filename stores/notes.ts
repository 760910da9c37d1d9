import { createStore } from 'zustand/vanilla';

import { createTurns } from '@/utils/async';

import type { Vault } from './vault';

const PREFIX = 'note/';

export type NoteStore = ReturnType<typeof createNoteStore>;

/** Small values that stay on this device and never sync: drafts, sync cursors, reminder choices. */
export const createNoteStore = (vault: Vault) => {
  const state = createStore<Record<string, unknown>>(() => ({}));
  const inTurn = createTurns();
  const queued = new Map<string, { value: unknown; written: Promise<void> }>();
  const unread = new Set<string>();

  const write = async (key: string) => {
    const value = queued.get(key)?.value;
    const name = PREFIX + key;
    queued.delete(key);
    if (unread.has(name)) await vault.setAside(name).then(() => unread.delete(name));
    if (value === undefined && !(key in state.getState())) return;

    await (value === undefined ? vault.remove([name]) : vault.write([[name, value]]));
    const { [key]: _old, ...others } = state.getState();
    state.setState(value === undefined ? others : { ...others, [key]: value }, true);
  };

  return {
    state,

    open: async (names: string[]) => {
      const { values, faults } = await vault.read(names.filter((name) => name.startsWith(PREFIX)));
      for (const name of faults.keys()) unread.add(name);
      state.setState(Object.fromEntries([...values].map(([name, value]) => [name.slice(PREFIX.length), value])));
    },

    get: <T>(key: string) => state.getState()[key] as T | undefined,

    /** `undefined` removes the note. Keystrokes that come faster than the disk share one write, of the latest. */
    put: (key: string, value: unknown) => {
      const written = queued.get(key)?.written ?? inTurn(() => write(key));
      queued.set(key, { value, written });
      return written;
    }
  };
};
