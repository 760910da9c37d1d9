import { type Kind, kinds, type Saved, type StoredRecord, type SyncState } from '@/domain/records';

import type { RecordsState, Shelf } from './records';

const lists = new WeakMap<Shelf, unknown>();
const items = new WeakMap<StoredRecord, unknown>();

/** A record that has not changed stays the same object, so its list row is not drawn again. */
export const savedFrom = <K extends Kind>(record: StoredRecord<K> | undefined) => {
  if (!record?.content) return undefined;
  if (!items.has(record)) items.set(record, { ...record.content, id: record.id, state: record.state });
  return items.get(record) as Saved<K>;
};

/** The records that are not deleted. */
export const savedOn = <K extends Kind>(shelf: Shelf<K>) => {
  if (!lists.has(shelf)) lists.set(shelf, Array.from(shelf.values(), savedFrom).filter(Boolean));
  return lists.get(shelf) as Saved<K>[];
};

export const inState = <K extends Kind>(shelf: Shelf<K>, state: SyncState) =>
  [...shelf.values()].filter((record) => record.state === state);

export const countInState = (records: RecordsState, state: SyncState, among: readonly Kind[] = kinds) =>
  among.reduce((count, kind) => count + inState<Kind>(records[kind], state).length, 0);
