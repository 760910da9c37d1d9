import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Kind } from '@/domain/records';
import type { Shelf } from '@/stores/records';
import { countInState, savedFrom, savedOn } from '@/stores/recordViews';

import { useAction } from './useAction';
import { useAccount, useOnline } from './useRuntime';
import { useWords } from './useWords';

export const useRecords = <K extends Kind>(kind: K) =>
  savedOn(useStore(useAccount().records.state, (state) => state[kind] as Shelf<K>));

export const useRecord = <K extends Kind>(kind: K, id = '') =>
  savedFrom(useStore(useAccount().records.state, (state) => (state[kind] as Shelf<K>).get(id)));

/** Loads the remaining records after the first render, so that decrypting them does not delay launch. */
export const useBackgroundRecordLoad = () => {
  const { records } = useAccount();
  useEffect(() => void records.openRest(), [records]);
};

/** False while older records are still being read, when a total or an empty list could be wrong. */
export const useAllRead = () => useStore(useAccount().records.state, ({ loaded }) => loaded);

export const useUnreadable = () => {
  const { records, sync } = useAccount();
  const { t } = useWords();
  const count = useStore(records.state, ({ faults }) => faults.length);
  return { count, repair: useAction(sync.repair, { done: t('sync.repaired') }) };
};

export const useUnsynced = (kinds: readonly Kind[]) => {
  const { records, sync } = useAccount();
  return {
    count: useStore(records.state, (state) => countInState(state, 'failed', kinds)),
    retry: useAction(sync.retry)
  };
};

/** How many records a new device has fetched so far, while it is still fetching. */
export const useRestoredCount = () => {
  const online = useOnline();
  return useStore(useAccount().sync.firstSync, ({ behind, received }) => (online && behind.length > 0 ? received : 0));
};
