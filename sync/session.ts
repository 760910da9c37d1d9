import type { QueryClient } from '@tanstack/react-query';
import type { i18n as Translator } from 'i18next';
import { createStore } from 'zustand/vanilla';

import { claimRole, register } from '@/api/account';
import { claimedRole, createLogin, logIn, logOut } from '@/api/auth';
import { messageServer } from '@/api/chat';
import { recordServer } from '@/api/records';
import type { Credentials, Registration } from '@/domain/account';
import { Failure, reasonOf } from '@/domain/failure';
import { type AccountStores, beginAccount, eraseAccount, resumeAccount } from '@/stores/account';
import type { Conditions } from '@/stores/conditions';
import type { Services } from '@/types/services';
import { createTurns } from '@/utils/async';

import { followProfile } from './profile';
import { startRecordSync } from './recordSync';
import { startReminders } from './reminders';

type Surroundings = { services: Services; conditions: Conditions; queries: QueryClient; i18n: Translator };

/** Why Welcome is showing, when the person did not simply sign out. */
export type Farewell = 'deleted' | 'sealed';

export type Account = ReturnType<typeof runAccount>;

type SessionState =
  | { phase: 'opening' | 'failed' }
  | { phase: 'signedOut'; farewell?: Farewell }
  | { phase: 'signedIn'; account: Account };

/** Starts all that runs from sign-in to sign-out. */
const runAccount = ({ services, conditions, i18n }: Surroundings, stores: AccountStores, onGone: () => void) => {
  const { backend, notifier } = services;
  const sync = startRecordSync({
    ...stores,
    conditions,
    server: recordServer(backend, stores.uid),
    messages: messageServer(backend, stores.uid),
    now: () => Date.now()
  });
  const reminders = startReminders({ account: stores, notifier, conditions, i18n });
  const subscriptions = [
    sync.stop,
    followProfile(backend, stores, conditions, onGone),
    conditions.subscribe(({ foreground }) => foreground || stores.lock.engage()),
    services.coverPreview()
  ];

  const stop = async () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    conditions.setState({ link: 'unknown' });
    await Promise.all([reminders.stop(), stores.close()]);
  };
  return { ...stores, sync, reminders, stop };
};

export const createSession = (surroundings: Surroundings) => {
  const { services, queries } = surroundings;
  const { backend } = services;
  const state = createStore<SessionState>(() => ({ phase: 'opening' }));
  const become = (next: SessionState) => state.setState(next, true);
  const inTurn = createTurns();

  const current = () => {
    const session = state.getState();
    return session.phase === 'signedIn' ? session.account : undefined;
  };

  const enter = (stores: AccountStores) => {
    const account: Account = runAccount(surroundings, stores, () => current() === account && void wipe('deleted'));
    become({ phase: 'signedIn', account });
  };

  const showWelcome = async (farewell?: Farewell) => {
    await services.notifier.clear();
    // Not awaited: on a hanging network Auth is busy for a minute. It runs before any later sign-in.
    void logOut(backend);
    become({ phase: 'signedOut', farewell });
  };

  const orFail = (step: () => Promise<void>) => inTurn(step).catch(() => become({ phase: 'failed' }));

  /** The only thing that takes a person's data off this device. */
  const wipe = (farewell?: Farewell) =>
    orFail(async () => {
      const account = current();
      become({ phase: 'opening' });
      await account?.stop();
      await eraseAccount(services);
      services.clearSharedFiles();
      queries.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'center' });
      queries.getMutationCache().clear();
      await showWelcome(farewell);
    });

  const arrive = async () => {
    const profile = await claimRole(backend);
    await claimedRole(backend, { refresh: true });
    await inTurn(async () => current() ?? enter(await beginAccount(services, profile)));
  };

  return {
    state,
    wipe,
    stop: async () => current()?.stop(),

    /** Opens from what the device has stored, without waiting for Firebase. */
    open: () =>
      orFail(async () => {
        if (current()) return;
        services.clearSharedFiles();
        const found = await resumeAccount(services);
        if (typeof found === 'object') enter(found);
        else await showWelcome(found === 'sealed' ? 'sealed' : undefined);
      }),

    signIn: async (credentials: Credentials) => {
      await logIn(backend, credentials);
      await arrive();
    },

    signUp: async ({ email, password, ...registration }: Credentials & Registration) => {
      await createLogin(backend, { email, password }).catch(async (error: unknown) => {
        if (reasonOf(error) !== 'emailTaken') throw error;
        // An earlier try may have got this far before the network dropped.
        await logIn(backend, { email, password }).catch((cause: unknown) => {
          throw reasonOf(cause) === 'wrongPassword' ? new Failure('emailTaken') : cause;
        });
      });
      await register(backend, registration);
      await arrive();
    }
  };
};
