import { Failure } from '@/domain/failure';
import type { KeyValueStorage, Seal } from '@/types/services';

/** Leads every stored value. A release that changes what is stored raises it, and reads the older one too. */
const FORMAT = '1:';

export const ACCOUNT_KEYS = 'account/';

/** `unreadable` may work on another try; `damaged` was read but makes no sense. */
export type Fault = 'unreadable' | 'damaged';

export type Vault = ReturnType<typeof createVault>;

/** One person's corner of the device's storage: JSON values by name, each encrypted under a key of its own. */
export const createVault = (storage: KeyValueStorage, seal: Seal, uid: string) => {
  const prefix = `${ACCOUNT_KEYS}${uid}/`;
  const writing = new Set<Promise<void>>();
  let closed = false;

  const readRaw = async (keys: string[]): Promise<(readonly [string, string | null | Error])[]> => {
    try {
      return [...(await storage.multiGet(keys))];
    } catch (error) {
      // One bad row fails the whole batch.
      if (keys.length > 1) return (await Promise.all(keys.map((key) => readRaw([key])))).flat();
      return keys.map((key) => [key, new Failure('storageRead', error)]);
    }
  };

  const change = async (work: () => Promise<void>) => {
    if (closed) throw new Failure('signedOut');
    const write = work();
    writing.add(write);
    try {
      await write;
    } catch (error) {
      throw new Failure('storageWrite', error);
    } finally {
      writing.delete(write);
    }
  };

  return {
    names: async () =>
      (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length)),

    /** A name that is in neither map has nothing stored. */
    read: async <T>(names: string[]) => {
      const values = new Map<string, T>();
      const faults = new Map<string, Fault>();
      const rows = names.length > 0 ? await readRaw(names.map((name) => prefix + name)) : [];
      await Promise.all(
        rows.map(async ([key, raw]) => {
          const name = key.slice(prefix.length);
          if (raw === null) return;
          if (raw instanceof Error) return faults.set(name, 'unreadable');
          if (!raw.startsWith(FORMAT)) return faults.set(name, 'damaged');
          try {
            return values.set(name, JSON.parse(await seal.decrypt(raw.slice(FORMAT.length))) as T);
          } catch {
            return faults.set(name, 'damaged');
          }
        })
      );
      return { values, faults };
    },

    write: async (entries: [name: string, value: unknown][]) => {
      const pairs = await Promise.all(
        entries.map(async ([name, value]): Promise<[string, string]> => [
          prefix + name,
          FORMAT + (await seal.encrypt(JSON.stringify(value)))
        ])
      );
      await change(() => storage.multiSet(pairs));
    },

    remove: (names: string[]) => change(() => storage.multiRemove(names.map((name) => prefix + name))),

    /** Frees a name without destroying the bytes that were under it. */
    setAside: (name: string) =>
      change(async () => {
        const raw = (await storage.multiGet([prefix + name]))[0]?.[1];
        if (raw) await storage.multiSet([[`${prefix}damaged/${name}`, raw]]);
        await storage.multiRemove([prefix + name]);
      }),

    /** After this settles nothing more is written, so a wipe leaves nothing behind. */
    close: async () => {
      closed = true;
      await Promise.allSettled(writing);
    }
  };
};
