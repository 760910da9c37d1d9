import '../global.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { startRuntime } from '@/sync/runtime';
import type { Services } from '@/types/services';

import { App } from './App';

/** Starts the app on the services that an entry point hands in. Storage opens while the first screen is built. */
export const launch = (services: Services) => {
  void preventAutoHideAsync();
  const runtime = startRuntime(services);
  registerRootComponent(() => <App runtime={runtime} />);
};
