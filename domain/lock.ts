import { HOUR, SECOND } from './time';

export const PIN_LENGTH = 4;

/** Kept in the key store, beside the key that it guards, so neither a restart nor a bad disk resets the tries. */
export type LockSettings = { pin: string; biometrics: boolean; wrongTries: number; lastTryAt: number };

const FREE_TRIES = 5;

/** How long until the next try: 30 seconds after the fifth wrong one, doubling up to an hour. */
export const waitLeft = ({ wrongTries, lastTryAt }: LockSettings, now: number) => {
  if (wrongTries < FREE_TRIES) return 0;
  const wait = Math.min(30 * SECOND * 2 ** (wrongTries - FREE_TRIES), HOUR);
  return Math.min(wait, Math.max(0, lastTryAt + wait - now));
};
