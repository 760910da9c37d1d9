import type { RecordServer } from '@/api/records';
import { Failure, reasonOf } from '@/domain/failure';
import {
  type Kind,
  onServerClock,
  type StoredRecord,
  type SyncedKind,
  syncedKinds,
  type SyncState
} from '@/domain/records';
import { MINUTE } from '@/domain/time';
import type { RecordStore } from '@/stores/records';
import { inState } from '@/stores/recordViews';
import { within } from '@/utils/async';
import { chunks } from '@/utils/lists';

import { mergeVersions, type Stores } from './merge';

const AT_ONCE = 50;

/** Firestore retries some refusals, such as quota, for ever. Online, a minute of silence counts as one. */
export const answered = <T>(request: Promise<T>) => within(MINUTE, request, () => new Failure('unreachable'));

/** Leaves alone a record that has changed since it was sent. */
export const markAs = (records: RecordStore, kind: Kind, sent: StoredRecord, state: SyncState) =>
  records.change(kind, [sent.id], (current) => (current === sent ? { ...sent, state } : current));

type Pushing = Stores & { server: RecordServer; now: () => number; isReady: () => boolean };

const pushOne = async (pushing: Pushing, kind: SyncedKind, record: StoredRecord) => {
  const { records, server, isReady } = pushing;
  const refusal = await answered(server.put(kind, record)).then(() => undefined, reasonOf);
  if (!refusal) return markAs(records, kind, record, 'synced');
  if (!isReady()) return;

  // The rules refuse a write that is older than the server's version. That is a lost conflict and not a failure.
  const remote = refusal === 'notAllowed' && (await answered(server.get(kind, record.id)).catch(() => undefined));
  if (remote) await mergeVersions(pushing, kind, [remote]);
  return markAs(records, kind, record, 'failed');
};

/** Sends every waiting record once. */
export const pushWaiting = async (pushing: Pushing) => {
  const { records, server, now, isReady } = pushing;

  for (const kind of syncedKinds) {
    const waiting = (stamped: boolean) =>
      inState(records.shelf(kind), 'waiting').filter(({ editedFrom }) => (editedFrom === undefined) === stamped);

    const unstamped = new Set(waiting(false));
    if (unstamped.size > 0) {
      const clock = { server: await answered(server.now()), phone: now() };
      const ids = [...unstamped].map(({ id }) => id);
      // Stored before it is sent, so that a repeat after a lost answer carries the same stamp.
      await records.change(kind, ids, (record) =>
        record && unstamped.has(record) ? onServerClock(record, clock) : record
      );
    }

    for (const batch of chunks(waiting(true), AT_ONCE))
      if (isReady()) await Promise.all(batch.map((record) => pushOne(pushing, kind, record)));
  }
};
