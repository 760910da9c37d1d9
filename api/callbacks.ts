import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';

import type { Callback, CallbackInput, CallOutcome } from '@/domain/callback';

import { callable } from './call';
import { watchDocument, watchList } from './watch';

export const watchOwnCallback = (uid: string) => watchDocument<Callback>((db) => doc(db, 'callbacks', uid));

export const watchOpenCallbacks = (count: number) =>
  watchList<Callback>((db) =>
    query(
      collection(db, 'callbacks'),
      where('status', 'in', ['waiting', 'tried']),
      orderBy('requestedAt'),
      limit(count)
    )
  );

export const requestCallback = callable<CallbackInput>('requestCallback');
export const cancelCallback = callable('cancelCallback');
export const recordCall = callable<{ memberId: string; outcome: CallOutcome }>('recordCall');
