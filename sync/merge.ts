import { replaceEqualDeep } from '@tanstack/react-query';

import { type SyncedKind, type Version, yieldsTo } from '@/domain/records';
import type { NoteStore } from '@/stores/notes';
import type { RecordStore } from '@/stores/records';

import { saveConflictDraft } from './conflictDrafts';

export type Stores = { records: RecordStore; notes: NoteStore };

/** Takes in versions from the server, each unless this device has a later one. */
export const mergeVersions = ({ records, notes }: Stores, kind: SyncedKind, versions: Version[]) => {
  const byId = new Map(versions.map((version) => [version.id, version]));

  return records.change(kind, [...byId.keys()], async (local, id) => {
    const remote = byId.get(id) as Version<SyncedKind>;
    if (local && !yieldsTo(local, remote)) return local;
    if (local && local.state !== 'synced' && kind === 'diary') await saveConflictDraft(notes, local, remote.content);
    const merged = { ...remote, state: 'synced' as const };
    // Our own write comes back from the server too, and needn't be stored twice.
    return replaceEqualDeep(local, merged);
  });
};
