import { render, screen } from '@testing-library/react-native';
import { inMemoryPersistence } from 'firebase/auth';

import { App } from '@/app/App';
import { emulatedBackend } from '@/dev/emulatedBackend';
import { HOST } from '@/dev/project';
import builtInCenter from '@/dev/sample/center.json';
import { phoneServices } from '@/device/phone';
import { startRuntime } from '@/sync/runtime';

import { createMemoryNotifier } from './memoryServices';

const backend = emulatedBackend(HOST, inMemoryPersistence);

const reportOffline = (listener) => {
  listener(false);
  return () => {};
};

let runtime;

afterEach(() => runtime?.stop());

/** Renders the whole app, offline, on the phone's services. `overrides` must include storage, keyStore and cipher. */
export const renderApp = async (overrides) => {
  runtime = startRuntime({
    ...phoneServices,
    backend,
    builtInCenter,
    notifier: createMemoryNotifier(),
    watchNetwork: reportOffline,
    biometrics: { available: async () => true },
    ...overrides
  });
  render(<App runtime={runtime} />);
  await screen.findByText(/Get help now|24-hour crisis line/);
  return runtime;
};
