import {
  addDoc,
  collection,
  doc,
  type FirestoreError,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  updateDoc,
  where
} from 'firebase/firestore';

import { type Message, type OutgoingMessage, previewOf, type Thread } from '@/domain/chat';

import type { Backend } from './backend';
import { callable } from './call';
import { rethrow } from './failures';
import { watchDocument, watchList } from './watch';

export const watchThread = (memberId: string) => watchDocument<Thread>((db) => doc(db, 'threads', memberId));

export const watchMessages = (memberId: string, count: number) =>
  watchList<Message>((db) =>
    query(collection(db, 'threads', memberId, 'messages'), orderBy('sentAt', 'desc'), limit(count))
  );

export const watchInbox = (counselorId: string) =>
  watchList<Thread>((db) => query(collection(db, 'threads'), where('counselorId', '==', counselorId)));

export const markRead = callable<{ memberId: string }>('markRead');
export const settleThread = callable<{ memberId: string; upTo: number }>('settleThread');

export type MessageServer = {
  has: (id: string, message: OutgoingMessage) => Promise<boolean>;
  /** Rejects if the server refuses. With no network it stays pending. */
  send: (id: string, message: OutgoingMessage) => Promise<void>;
};

export const messageServer = ({ db }: Backend, uid: string): MessageServer => ({
  has: async (id, { threadId }) => {
    const matching = query(collection(db, 'threads', threadId, 'messages'), where('clientId', '==', id), limit(1));
    return !(await getDocsFromServer(matching).catch(rethrow)).empty;
  },

  send: async (clientId, { threadId, body }) => {
    const thread = doc(db, 'threads', threadId);
    const fromMember = threadId === uid;
    const message = { clientId, senderId: uid, fromMember, body, sentAt: serverTimestamp(), readAt: null };
    const sent = addDoc(collection(thread, 'messages'), message);
    // Right behind the message, so that the inbox needn't wait for a cold trigger. The trigger repairs a missed one.
    if (fromMember) updateDoc(thread, { askedAt: serverTimestamp(), askedPreview: previewOf(body) }).catch(() => {});
    // The SDK sends a write again if its answer was lost, and is then told that the document exists.
    await sent.catch((error: FirestoreError) => error.code === 'already-exists' || rethrow(error));
  }
});
