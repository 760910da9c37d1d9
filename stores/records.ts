import { createStore } from 'zustand/vanilla';

import { Failure } from '@/domain/failure';
import { type Contents, edited, type Kind, kinds, type StoredRecord } from '@/domain/records';
import { createTurns, pause } from '@/utils/async';
import { chunks } from '@/utils/lists';

import type { Fault, Vault } from './vault';

export type Shelf<K extends Kind = Kind> = ReadonlyMap<string, StoredRecord<K>>;
type RecordFault = { kind: Kind; id: string; fault: Fault };

export type RecordsState = { [K in Kind]: Shelf<K> } & {
  /** False while older records are still being read behind the first screen. */
  loaded: boolean;
  faults: RecordFault[];
};

/** How many of the newest records the first screens need. Kinds not named here are always read whole. */
const FIRST_READ: Partial<Record<Kind, number>> = { diary: 30, results: 8, doseLogs: 100 };
const LATER_READ = 100;

export type RecordStore = ReturnType<typeof createRecordStore>;

/** The person's own records. Memory changes only after the disk has, so what is shown as saved is saved. */
export const createRecordStore = (vault: Vault, now: () => number) => {
  const state = createStore<RecordsState>(() => ({
    diary: new Map(),
    results: new Map(),
    medications: new Map(),
    doseLogs: new Map(),
    safetyPlan: new Map(),
    outbox: new Map(),
    loaded: false,
    faults: []
  }));
  const inTurn = createTurns();
  /** On disk but not in memory. */
  const unopened = new Set<string>();

  const nameOf = (kind: Kind, id: string) => `${kind}/${id}`;
  const shelf = <K extends Kind>(kind: K) => state.getState()[kind] as Shelf<K>;

  const unopenedIds = (kind: Kind) =>
    [...unopened]
      .filter((name) => name.startsWith(`${kind}/`))
      .map((name) => name.slice(kind.length + 1))
      .sort()
      .reverse();

  const publish = (kind: Kind, records: StoredRecord[]) => {
    if (records.length === 0) return;
    const next = new Map(shelf(kind));
    for (const record of records) next.set(record.id, record);
    state.setState({ [kind]: next });
  };

  const read = async (kind: Kind, ids: string[]) => {
    const { values, faults } = await vault.read<StoredRecord>(ids.map((id) => nameOf(kind, id)));
    return ids.map((id) => ({ id, record: values.get(nameOf(kind, id)), fault: faults.get(nameOf(kind, id)) }));
  };

  const adopt = (kind: Kind, readings: Awaited<ReturnType<typeof read>>) => {
    // A record that was changed while it was being read is already in memory, and newer.
    const fresh = readings.filter(({ id }) => unopened.has(nameOf(kind, id)));
    for (const { id, fault } of fresh) if (!fault) unopened.delete(nameOf(kind, id));
    publish(
      kind,
      fresh.flatMap(({ record }) => record ?? [])
    );

    const before = state.getState().faults;
    const others = before.filter((old) => old.kind !== kind || !fresh.some(({ id }) => id === old.id));
    const found = fresh.flatMap(({ id, fault }) => (fault ? { kind, id, fault } : []));
    if (found.length > 0 || others.length < before.length) state.setState({ faults: [...others, ...found] });
    return found;
  };

  /** Nothing is ever written over a record that could not be read. */
  const openBeforeWriting = async (kind: Kind, ids: string[]) => {
    const closed = ids.filter((id) => unopened.has(nameOf(kind, id)));
    for (const { id, fault } of adopt(kind, await read(kind, closed))) {
      if (fault === 'unreadable') throw new Failure('storageRead');
      await vault.setAside(nameOf(kind, id));
      adopt(kind, [{ id, record: undefined, fault: undefined }]);
    }
  };

  /** The one way a record changes. `decide` sees the latest version, and returns it or nothing to leave it be. */
  const change = <K extends Kind>(
    kind: K,
    ids: string[],
    decide: (
      current: StoredRecord<K> | undefined,
      id: string
    ) => StoredRecord<K> | undefined | Promise<StoredRecord<K> | undefined>
  ) =>
    inTurn(async () => {
      await openBeforeWriting(kind, ids);
      const changed: StoredRecord<K>[] = [];
      for (const id of ids) {
        const current = shelf(kind).get(id);
        const next = await decide(current, id);
        if (next && next !== current) changed.push(next);
      }
      if (changed.length > 0) await vault.write(changed.map((record) => [nameOf(kind, record.id), record]));
      publish(kind, changed);
    });

  const put = <K extends Kind>(kind: K, ids: string[], content: Contents[K] | null) =>
    change(kind, ids, (current, id) => edited(current, { id, content, updatedAt: now() }));

  return {
    state,
    shelf,
    change,

    /** Reads what the first screen needs, given every name in the vault. */
    open: async (names: string[]) => {
      for (const name of names) unopened.add(name);
      await Promise.all(
        kinds.map(async (kind) => adopt(kind, await read(kind, unopenedIds(kind).slice(0, FIRST_READ[kind]))))
      );
    },

    /** Reads the rest, in pieces that leave the screen responsive. Called again, it retries what failed. */
    openRest: async () => {
      for (const kind of kinds) {
        const readings = [];
        for (const ids of chunks(unopenedIds(kind), LATER_READ)) {
          readings.push(...(await read(kind, ids)));
          await pause();
        }
        adopt(kind, readings);
      }
      state.setState({ loaded: true });
    },

    save: <K extends Kind>(kind: K, id: string, content: Contents[K]) => put(kind, [id], content),

    remove: (kind: Kind, ids: string[]) => put(kind, ids, null),

    /** Drops a record with no marker. Only for the outbox, which no other device mirrors. */
    forget: (kind: 'outbox', id: string) =>
      inTurn(async () => {
        await vault.remove([nameOf(kind, id)]);
        state.setState({ [kind]: new Map([...shelf(kind)].filter(([other]) => other !== id)) });
      })
  };
};
