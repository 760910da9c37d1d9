import { replaceEqualDeep } from '@tanstack/react-query';

import { DIARY_DRAFTS, type DiaryDraft, type DiaryEntry } from '@/domain/diary';
import { type StoredRecord, type SyncedKind, type Version, yieldsTo } from '@/domain/records';
import type { NoteStore } from '@/stores/notes';
import type { RecordStore } from '@/stores/records';

export type Stores = { records: RecordStore; notes: NoteStore };

/** Diary words that lose to a later write, and never reached the server, stay here as a draft. */
const keepLosingWords = async (notes: NoteStore, loser: StoredRecord, winner: Version) => {
  const lost = loser.content as DiaryEntry | null;
  if (!lost?.body || lost.body === (winner.content as DiaryEntry | null)?.body) return;
  const draft: DiaryDraft = { date: lost.date, mood: lost.mood, body: lost.body, overruled: true };
  await notes.put(`${DIARY_DRAFTS}${loser.id}-${loser.updatedAt.toString(36)}`, draft);
};

/** Takes in versions from the server, each unless this device has a later one. */
export const mergeVersions = ({ records, notes }: Stores, kind: SyncedKind, versions: Version[]) => {
  const byId = new Map(versions.map((version) => [version.id, version]));

  return records.change(kind, [...byId.keys()], async (local, id) => {
    const remote = byId.get(id) as Version<SyncedKind>;
    if (local && !yieldsTo(local, remote)) return local;
    if (local && local.state !== 'synced' && kind === 'diary') await keepLosingWords(notes, local, remote);
    const merged = { ...remote, state: 'synced' as const };
    // Our own write comes back from the server too, and needn't be stored twice.
    return replaceEqualDeep(local, merged);
  });
};
