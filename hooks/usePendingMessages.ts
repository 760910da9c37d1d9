import { useMemo, useState } from 'react';

import type { Message } from '@/domain/chat';
import type { Saved } from '@/domain/records';

import { useRecords } from './useRecords';

/**
 * Returns the thread's outgoing messages that may be missing from `storedMessages`. A message leaves the outbox when
 * its write is acknowledged, which can be earlier than the listener delivers it.
 */
export const usePendingMessages = (threadId: string, storedMessages: Message[] = []) => {
  const outbox = useRecords('outbox');
  const [previousOutbox, setPreviousOutbox] = useState(outbox);
  const [acknowledged, setAcknowledged] = useState<Saved<'outbox'>[]>([]);

  // A removed `failed` message was deleted by the user, not acknowledged.
  const newlyAcknowledged = previousOutbox.filter(
    ({ id, state }) => state === 'waiting' && !outbox.some((queued) => queued.id === id)
  );
  const undelivered = [...acknowledged, ...newlyAcknowledged].filter(
    ({ id }) => !storedMessages.some(({ clientId }) => clientId === id)
  );
  if (outbox !== previousOutbox || undelivered.length !== acknowledged.length) {
    setPreviousOutbox(outbox);
    setAcknowledged(undelivered);
  }

  return useMemo(() => {
    // A `turn` of 0 sorts acknowledged messages before queued ones.
    const messages = [...acknowledged.map((message) => ({ ...message, turn: 0 })), ...outbox];
    return messages.filter((message) => message.threadId === threadId);
  }, [acknowledged, outbox, threadId]);
};
