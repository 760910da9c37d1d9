import {
  collection,
  doc,
  documentId,
  type DocumentSnapshot,
  getDocFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp
} from 'firebase/firestore';

import { Failure } from '@/domain/failure';
import type { SyncedKind, Version } from '@/domain/records';

import type { Backend } from './backend';
import { callable } from './call';
import { rethrow } from './failures';

const PAGE = 200;

/** How far a device has read, in the order in which the server received the changes. */
export type Cursor = { seconds: number; nanoseconds: number; id: string };

/** After a `full` page the listener sees nothing more, and must be started again from the cursor. */
export type Changes = { versions: Version[]; cursor: Cursor | undefined; full: boolean };

export type RecordServer = {
  now: () => Promise<number>;
  /** Rejects if the server refuses. With no network it stays pending. */
  put: (kind: SyncedKind, version: Version) => Promise<void>;
  get: (kind: SyncedKind, id: string) => Promise<Version | undefined>;
  follow: (
    kind: SyncedKind,
    from: Cursor | undefined,
    onChanges: (changes: Changes) => void,
    onEnd: () => void
  ) => () => void;
};

const serverTime = callable<void, number>('serverTime');

const versionOf = (snapshot: DocumentSnapshot): Version => {
  const { content, updatedAt } = snapshot.data() as Version;
  return { id: snapshot.id, content, updatedAt };
};

const syncedAt = (snapshot: DocumentSnapshot) => snapshot.get('syncedAt') as Timestamp;

const cursorAt = (snapshot: DocumentSnapshot): Cursor => {
  const { seconds, nanoseconds } = syncedAt(snapshot);
  return { seconds, nanoseconds, id: snapshot.id };
};

export const recordServer = (backend: Backend, uid: string): RecordServer => {
  const folder = (kind: SyncedKind) => collection(backend.db, 'users', uid, kind);

  return {
    now: () => serverTime(backend),

    put: async (kind, { id, content, updatedAt }) =>
      setDoc(doc(folder(kind), id), { content, updatedAt, syncedAt: serverTimestamp() }).catch(rethrow),

    get: async (kind, id) => {
      const snapshot = await getDocFromServer(doc(folder(kind), id)).catch(rethrow);
      // An unanswered write of our own is laid over the server's version and hides it.
      if (snapshot.metadata.hasPendingWrites) throw new Failure('unreachable');
      return snapshot.exists() ? versionOf(snapshot) : undefined;
    },

    follow: (kind, from, onChanges, onEnd) => {
      const start = from ? [startAfter(new Timestamp(from.seconds, from.nanoseconds), from.id)] : [];
      const reported = new Map<string, Timestamp>();
      return onSnapshot(
        query(folder(kind), orderBy('syncedAt'), orderBy(documentId()), ...start, limit(PAGE)),
        { includeMetadataChanges: true },
        ({ docs, metadata }) => {
          if (metadata.fromCache) return;
          const confirmed = docs.filter((each) => !each.metadata.hasPendingWrites);
          const news = confirmed.filter((each) => !reported.get(each.id)?.isEqual(syncedAt(each)));
          for (const each of news) reported.set(each.id, syncedAt(each));
          const last = confirmed.at(-1);
          onChanges({ versions: news.map(versionOf), cursor: last && cursorAt(last), full: confirmed.length === PAGE });
        },
        onEnd
      );
    }
  };
};
