import { hashKey, type QueryKey, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Watch } from '@/api/watch';
import { Failure } from '@/domain/failure';

import { useAccountIfAny, useOnline, useRuntime, useSessionLost } from './useRuntime';

/** Something the server owns. With both `data` and `failure`, the data is a copy that may be out of date. */
export type Remote<T> = { data: T | undefined; failure: Error | undefined; retry: () => void };

export type Paged<T> = Remote<T[]> & { more?: () => void };

type Options = {
  /** Keeps a copy on the device for offline use: encrypted with the account, or in the clear. */
  keep?: 'private' | 'public' | false;
  /** Never changes, so a copy on the device needn't be fetched again. */
  fixed?: boolean;
  /** Listens again when this changes, and shows the old data meanwhile. */
  reach?: number;
};

/** Feeds a Firestore listener into the query cache. Without a `watch` it stays idle. */
export const useLive = <T>(queryKey: QueryKey, watch: Watch<T> | null, options: Options = {}): Remote<T> => {
  const { services, queries, publicCopies } = useRuntime();
  const account = useAccountIfAny();
  const online = useOnline();
  const sessionLost = useSessionLost();
  const [attempt, setAttempt] = useState(0);
  const [failed, setFailed] = useState<{ listener: string; failure: Failure }>();
  const { keep, fixed, reach } = options;
  const { data } = useQuery<T>({ queryKey, queryFn: skipToken, gcTime: keep ? undefined : 0 });

  // A refused listener stays dead, so anything that could change the answer starts a new one.
  const listener = hashKey([queryKey, reach, attempt, sessionLost, watch !== null]);

  const listen = useEffectEvent(() => {
    if (!watch) return undefined;
    const copies = keep ? { private: account?.copies, public: publicCopies }[keep] : undefined;
    const current = () => queries.getQueryData<T>(queryKey);
    let live = true;
    let hangUp = () => {};

    const onData = (next: T) => {
      const before = current();
      queries.setQueryData<T>(queryKey, next);
      setFailed(undefined);
      // A copy that can't be stored costs only offline reading.
      if (current() !== before) copies?.persistQueryByKey(queryKey, queries).catch(() => {});
    };
    const onFailure = (failure: Failure) => setFailed({ listener, failure });

    void (async () => {
      if (copies && current() === undefined) {
        const copy = await copies.retrieveQuery<T>(hashKey(queryKey)).catch(() => undefined);
        if (live && current() === undefined) queries.setQueryData<T>(queryKey, copy);
      }
      if (live && !(fixed && current())) hangUp = watch(services.backend, onData, onFailure);
    })();

    return () => {
      live = false;
      hangUp();
    };
  });
  useEffect(() => listen(), [listener]);

  const failure = failed?.listener === listener ? failed.failure : undefined;
  const refused = failure?.reason === 'notAllowed';
  const retry = () => setAttempt(attempt + 1);
  if (refused)
    return sessionLost ? { data, failure: new Failure('signedOut'), retry } : { data: undefined, failure, retry };
  return { data, failure: online ? failure : new Failure('offline'), retry };
};

/** A live list that grows by a page each time `more` is called. */
export const useLivePages = <T>(
  queryKey: QueryKey,
  watch: ((count: number) => Watch<T[]>) | null,
  { keep, pageSize = 20 }: Pick<Options, 'keep'> & { pageSize?: number } = {}
): Paged<T> => {
  const hash = hashKey(queryKey);
  const [grown, setGrown] = useState({ hash, count: pageSize });
  const count = grown.hash === hash ? grown.count : pageSize;
  // Only the first page is kept, which bounds the copy's size.
  const remote = useLive(queryKey, watch && watch(count), { keep: count === pageSize && keep, reach: count });
  const full = (remote.data?.length ?? 0) >= count;
  return { ...remote, more: full ? () => setGrown({ hash, count: count + pageSize }) : undefined };
};
