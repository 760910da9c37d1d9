import { useSyncExternalStore } from 'react';

import { dateAt, MINUTE, SECOND } from '@/domain/time';

const subscribe = (check: () => void) => {
  // A timer aimed at the next minute would be wrong after the phone has slept or its clock was changed.
  const timer = setInterval(check, SECOND);
  return () => clearInterval(timer);
};

/** The start of the current minute. */
export const useNow = () => useSyncExternalStore(subscribe, () => Math.floor(Date.now() / MINUTE) * MINUTE);

export const useToday = () => useSyncExternalStore(subscribe, () => dateAt(Date.now()));
