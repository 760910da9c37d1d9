import type { OutgoingMessage } from './chat';
import type { DiaryEntry } from './diary';
import type { DoseLog, Medication } from './medication';
import type { PlanStep } from './safetyPlan';
import type { CheckupResult } from './scoring';

/** A person's own records, which live on the device first. */
export type Contents = {
  diary: DiaryEntry;
  results: CheckupResult;
  medications: Medication;
  doseLogs: DoseLog;
  safetyPlan: PlanStep;
  outbox: OutgoingMessage;
};
export type Kind = keyof Contents;

/** Each is mirrored in `users/{uid}/{kind}`. The outbox is not: its messages leave it once they are sent. */
export const syncedKinds = ['diary', 'results', 'medications', 'doseLogs', 'safetyPlan'] as const;
export type SyncedKind = (typeof syncedKinds)[number];
export const kinds = [...syncedKinds, 'outbox'] as const;

/** A deletion is a version with no content. Without it, an offline device would bring the record back. */
export type Version<K extends Kind = Kind> = { id: string; updatedAt: number; content: Contents[K] | null };

export type SyncState = 'waiting' | 'failed' | 'synced';

export type StoredRecord<K extends Kind = Kind> = Version<K> & {
  state: SyncState;
  /** Present while `updatedAt` is still by this phone's clock: the stamp of the version that was edited. */
  editedFrom?: number;
};

/** A record as screens see it. */
export type Saved<K extends Kind> = Contents[K] & { id: string; state: SyncState };

/** Ids sort by time, so the newest records can be found without opening any. */
export const newId = (now: number) => `${now.toString(36).padStart(9, '0')}-${Math.random().toString(36).slice(2, 12)}`;

export const edited = <K extends Kind>(before: StoredRecord<K> | undefined, next: Version<K>): StoredRecord<K> => ({
  ...next,
  state: 'waiting',
  editedFrom: before?.editedFrom ?? before?.updatedAt ?? 0
});

export type ClockReading = { server: number; phone: number };

/** Restamps an edit by the server's clock: never in its future, and always after the version that was edited. */
export const onServerClock = <K extends Kind>(record: StoredRecord<K>, clock: ClockReading): StoredRecord<K> => {
  const { editedFrom, ...rest } = record;
  if (editedFrom === undefined) return record;
  const age = Math.max(0, clock.phone - record.updatedAt);
  return { ...rest, updatedAt: Math.max(clock.server - age, editedFrom + 1) };
};

/** Last write wins. An edit that is not yet on the server's clock can't be compared, and is settled when pushed. */
export const yieldsTo = (local: StoredRecord, remote: Version) =>
  local.editedFrom === undefined && remote.updatedAt >= local.updatedAt;
