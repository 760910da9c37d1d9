import {
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  onSnapshot,
  type Query,
  Timestamp
} from 'firebase/firestore';

import { Failure } from '@/domain/failure';

import type { Backend } from './backend';
import { asFailure } from './failures';

/**
 * Follows something on the server until stopped. Only what the server has confirmed is reported: offline, Firestore
 * would otherwise answer "nothing here". It goes on after `unreachable`, and ends on any other failure.
 */
export type Watch<T> = (
  backend: Backend,
  onData: (data: T) => void,
  onFailure: (failure: Failure) => void
) => () => void;

const plain = <T>(snapshot: DocumentSnapshot) => {
  const fields = Object.entries(snapshot.data() ?? {}) as [string, unknown][];
  const entries = fields.map(([name, value]) => [name, value instanceof Timestamp ? value.toMillis() : value]);
  return { ...Object.fromEntries(entries), id: snapshot.id } as T;
};

export const watchDocument =
  <T>(locate: (db: Firestore) => DocumentReference): Watch<T | null> =>
  ({ db }, onData, onFailure) =>
    onSnapshot(
      locate(db),
      { includeMetadataChanges: true },
      (snapshot) => {
        const { fromCache, hasPendingWrites } = snapshot.metadata;
        if (fromCache && !snapshot.exists()) onFailure(new Failure('unreachable'));
        else if (!fromCache && !hasPendingWrites) onData(snapshot.exists() ? plain<T>(snapshot) : null);
      },
      (error) => onFailure(asFailure(error))
    );

export const watchList =
  <T>(locate: (db: Firestore) => Query): Watch<T[]> =>
  ({ db }, onData, onFailure) =>
    onSnapshot(
      locate(db),
      { includeMetadataChanges: true },
      ({ metadata, docs }) => {
        const confirmed = docs.filter((document) => !document.metadata.hasPendingWrites);
        if (!metadata.fromCache) onData(confirmed.map(plain<T>));
        else if (confirmed.length === 0) onFailure(new Failure('unreachable'));
      },
      (error) => onFailure(asFailure(error))
    );
