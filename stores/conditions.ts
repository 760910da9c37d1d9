import { createStore, type StoreApi } from 'zustand/vanilla';

type ConditionsState = {
  online: boolean;
  foreground: boolean;
  /** Whether Firebase still knows who is signed in. The app works from its own stored session either way. */
  link: 'unknown' | 'live' | 'lost';
};

export type Conditions = StoreApi<ConditionsState>;

export const createConditions = (): Conditions =>
  createStore<ConditionsState>(() => ({ online: true, foreground: true, link: 'unknown' }));

export const canSync = ({ online, link }: ConditionsState) => online && link === 'live';
