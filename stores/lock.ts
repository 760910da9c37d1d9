import { createStore } from 'zustand/vanilla';

import { type LockSettings, waitLeft } from '@/domain/lock';
import type { KeyStore } from '@/types/services';
import { createTurns } from '@/utils/async';

export const LOCK_KEY = 'lock';

/** The app lock. If a PIN is set, it starts locked. */
export const openLock = async (keyStore: KeyStore) => {
  const stored = JSON.parse((await keyStore.get(LOCK_KEY)) ?? 'null') as LockSettings | null;
  const state = createStore(() => ({ settings: stored, locked: stored !== null }));
  const inTurn = createTurns();

  const store = async (settings: LockSettings | null) => {
    await (settings ? keyStore.set(LOCK_KEY, JSON.stringify(settings)) : keyStore.remove(LOCK_KEY));
    state.setState({ settings });
  };

  const amend = async (changes: Partial<LockSettings>) => {
    const { settings } = state.getState();
    if (settings) await store({ ...settings, ...changes });
  };

  const unlock = async () => {
    await amend({ wrongTries: 0 });
    state.setState({ locked: false });
  };

  return {
    state,
    unlock,
    engage: () => state.setState(({ settings }) => ({ locked: settings !== null })),
    setPin: (pin: string) =>
      store({ biometrics: false, ...state.getState().settings, pin, wrongTries: 0, lastTryAt: 0 }),
    allowBiometrics: (biometrics: boolean) => amend({ biometrics }),

    turnOff: async () => {
      await store(null);
      state.setState({ locked: false });
    },

    tryPin: (pin: string, now: number) =>
      inTurn(async () => {
        const { settings } = state.getState();
        if (!settings || waitLeft(settings, now) > 0) return false;
        const right = pin === settings.pin;
        await (right ? unlock() : amend({ wrongTries: settings.wrongTries + 1, lastTryAt: now }));
        return right;
      })
  };
};
