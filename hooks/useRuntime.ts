import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Runtime } from '@/sync/runtime';
import type { Account } from '@/sync/session';

export const RuntimeContext = createContext<Runtime | null>(null);
export const AccountContext = createContext<Account | null>(null);

export const useRuntime = () => {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('This must be rendered inside the app.');
  return runtime;
};

/** For what also shows with nobody signed in. */
export const useAccountIfAny = () => use(AccountContext);

export const useAccount = () => {
  const account = useAccountIfAny();
  if (!account) throw new Error('This needs someone to be signed in.');
  return account;
};

export const useServices = () => useRuntime().services;

export const useProfile = () => useStore(useAccount().profile);

export const useOnline = () => useStore(useRuntime().conditions, ({ online }) => online);

export const useForeground = () => useStore(useRuntime().conditions, ({ foreground }) => foreground);

export const useSessionLost = () => useStore(useRuntime().conditions, ({ link }) => link === 'lost');
