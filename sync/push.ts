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

import { preserveConcurrentEdit } from './conflictDrafts';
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

/** Converts the `updatedAt` of each record in `edits` from the device clock to the server clock. */
const assignServerTimestamps = async (
  { records, notes, server, now }: Pushing,
  kind: SyncedKind,
  edits: StoredRecord[]
) => {
  const clock = { server: await answered(server.now()), phone: now() };
  if (kind === 'diary')
    for (const record of edits)
      await answered(preserveConcurrentEdit(notes, server, record, onServerClock(record, clock).updatedAt));

  // Persisted before the upload, so that a resend after a lost acknowledgement has the same timestamp.
  const ids = edits.map(({ id }) => id);
  await records.change(kind, ids, (record) =>
    record && edits.includes(record) ? onServerClock(record, clock) : record
  );
};

/** Uploads each record in the `waiting` state once. */
export const pushWaitingRecords = async (pushing: Pushing) => {
  for (const kind of syncedKinds) {
    const getWaitingRecords = () => inState(pushing.records.shelf(kind), 'waiting');

    const unstampedRecords = getWaitingRecords().filter(({ editedFrom }) => editedFrom !== undefined);
    if (unstampedRecords.length > 0) await assignServerTimestamps(pushing, kind, unstampedRecords);

    const stampedRecords = getWaitingRecords().filter(({ editedFrom }) => editedFrom === undefined);
    for (const batch of chunks(stampedRecords, AT_ONCE))
      if (pushing.isReady()) await Promise.all(batch.map((record) => pushOne(pushing, kind, record)));
  }
};
