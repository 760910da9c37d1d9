import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from './useRuntime';

export const useNote = <T>(key: string) => useStore(useAccount().notes.state, (notes) => notes[key] as T | undefined);

export type Draft<T> = ReturnType<typeof useDraft<T>>;

/** Unfinished work, kept on the device at every change so that neither Back nor a killed app loses it. */
export const useDraft = <T>(key: string | null) => {
  const { notes } = useAccount();
  const [found] = useState(() => (key ? notes.get<T>(key) : undefined));
  const [failure, setFailure] = useState<unknown>();
  const closed = useRef(false);

  const keep = (value: T | undefined) => {
    if (key && !closed.current) notes.put(key, value).then(() => setFailure(undefined), setFailure);
  };

  /** The work is saved or given up. A change that is reported late won't bring the draft back. */
  const close = () => {
    keep(undefined);
    closed.current = true;
  };
  return { found, failure, keep, close };
};

export const useKeptAsDraft = <T>(draft: Draft<T>, { values, dirty }: { values: T; dirty: boolean }) => {
  const keep = useEffectEvent(draft.keep);
  const worthKeeping = dirty || draft.found !== undefined;
  useEffect(() => keep(worthKeeping ? values : undefined), [values, worthKeeping]);
};
