import type { MessageServer } from '@/api/chat';
import type { OutgoingMessage } from '@/domain/chat';
import { reasonOf } from '@/domain/failure';
import { newId } from '@/domain/records';
import type { RecordStore } from '@/stores/records';
import { inState, savedOn } from '@/stores/recordViews';
import { sortedBy } from '@/utils/lists';

import { answered, markAs } from './push';

type Sending = { records: RecordStore; messages: MessageServer; isReady: () => boolean };

export const queueMessage = (records: RecordStore, message: Pick<OutgoingMessage, 'threadId' | 'body'>, now: number) =>
  records.change('outbox', [newId(now)], (_, id) => {
    const turn = Math.max(0, ...savedOn(records.shelf('outbox')).map((queued) => queued.turn)) + 1;
    return { id, updatedAt: now, state: 'waiting', content: { ...message, turn, writtenAt: now } };
  });

/** Makes the job that sends waiting messages one at a time, in order, and none twice. */
export const createSender = ({ records, messages, isReady }: Sending) => {
  // The app may have been killed after the server stored one of these, so the server is asked first.
  const maybeSent = new Set(records.shelf('outbox').keys());
  // Firestore keeps trying an unanswered write, so a retry waits on that one and starts no other.
  const underWay = new Map<string, Promise<void>>();

  const deliver = async (id: string, message: OutgoingMessage) => {
    if (!maybeSent.has(id) || !(await messages.has(id, message))) {
      maybeSent.add(id);
      await messages.send(id, message);
    }
    await records.forget('outbox', id);
  };

  const deliverOnce = (id: string, message: OutgoingMessage) => {
    // Behind any that is still under way, so that a slow message is not overtaken.
    const delivery =
      underWay.get(id) ??
      Promise.all(underWay.values())
        .then(() => deliver(id, message))
        .finally(() => underWay.delete(id));
    underWay.set(id, delivery);
    return delivery;
  };

  return async () => {
    for (const record of sortedBy(inState(records.shelf('outbox'), 'waiting'), ({ content }) => content?.turn ?? 0)) {
      if (!record.content || !isReady()) return;
      try {
        await answered(deliverOnce(record.id, record.content));
      } catch (error) {
        const silent = underWay.has(record.id) && isReady();
        const refused = !['unreachable', 'storageWrite'].includes(reasonOf(error));
        if (!silent && !refused) throw error;
        await markAs(records, 'outbox', record, 'failed');
      }
    }
  };
};
