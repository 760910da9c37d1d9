import type { MessageServer } from '@/api/chat';
import type { OutgoingMessage } from '@/domain/chat';
import { reasonOf } from '@/domain/failure';
import { newId, type StoredRecord } from '@/domain/records';
import type { RecordStore } from '@/stores/records';
import { savedOn } from '@/stores/recordViews';
import { sortedBy } from '@/utils/lists';

import { answered, markAs } from './push';

type SenderDependencies = { records: RecordStore; messages: MessageServer; isReady: () => boolean };

const getUnloadedIds = (records: RecordStore) =>
  records.state
    .getState()
    .faults.filter(({ kind }) => kind === 'outbox')
    .map(({ id }) => id);

/** Retries failed outbox reads, so that no message overtakes one that is only on disk. Rejects with `storageRead`. */
const loadWholeOutbox = (records: RecordStore) =>
  records.change('outbox', getUnloadedIds(records), (record) => record && { ...record, state: 'waiting' });

export const queueMessage = async (
  records: RecordStore,
  message: Pick<OutgoingMessage, 'threadId' | 'body'>,
  now: number
) => {
  await loadWholeOutbox(records);
  await records.change('outbox', [newId(now)], (_, id) => {
    const turn = Math.max(0, ...savedOn(records.shelf('outbox')).map((queued) => queued.turn)) + 1;
    return { id, updatedAt: now, state: 'waiting', content: { ...message, turn, writtenAt: now } };
  });
};

/** Returns a job that sends the `waiting` messages sequentially, in `turn` order, each at most once. */
export const createSender = ({ records, messages, isReady }: SenderDependencies) => {
  // A previous process may have sent these without receiving the acknowledgement, so the server is queried first.
  const possiblySentIds = new Set([...records.shelf('outbox').keys(), ...getUnloadedIds(records)]);
  // Firestore resends an unacknowledged write by itself, so a retry awaits the existing promise.
  const inFlightById = new Map<string, Promise<void>>();

  // Shown as `failed`, but not rejected by the server, so they keep their position in the queue.
  const timedOutIds = new Set<string>();

  const isSendable = ({ id, state }: StoredRecord) =>
    state === 'waiting' || (timedOutIds.has(id) && !inFlightById.has(id));

  const deliverMessage = async (id: string, message: OutgoingMessage) => {
    // The user may have deleted a timed-out message while it awaited earlier deliveries.
    if (!records.shelf('outbox').has(id)) return;
    if (!possiblySentIds.has(id) || !(await messages.has(id, message))) {
      possiblySentIds.add(id);
      await messages.send(id, message);
    }
    await records.forget('outbox', id);
  };

  const getOrStartDelivery = (id: string, message: OutgoingMessage) => {
    // Awaits earlier deliveries, so that a message that timed out is not overtaken.
    const delivery =
      inFlightById.get(id) ??
      Promise.all(inFlightById.values())
        .then(() => deliverMessage(id, message))
        .finally(() => inFlightById.delete(id));
    inFlightById.set(id, delivery);
    return delivery;
  };

  return async () => {
    if (records.shelf('outbox').size === 0) return;
    await loadWholeOutbox(records);
    const sendableRecords = [...records.shelf('outbox').values()].filter(isSendable);
    for (const record of sortedBy(sendableRecords, ({ content }) => content?.turn ?? 0)) {
      if (!record.content || !isReady()) return;
      try {
        await answered(getOrStartDelivery(record.id, record.content));
      } catch (error) {
        const isTimeout = inFlightById.has(record.id) && isReady();
        const isRejected = !['unreachable', 'storageWrite'].includes(reasonOf(error));
        if (!isTimeout && !isRejected) throw error;
        if (isTimeout) timedOutIds.add(record.id);
        else timedOutIds.delete(record.id);
        await markAs(records, 'outbox', record, 'failed');
      }
    }
  };
};
