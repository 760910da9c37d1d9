import { initializeApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore, setLogLevel } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

type FirebaseSettings = { apiKey: string; projectId: string; region: string };

export type Backend = ReturnType<typeof createBackend>;

export const createBackend = ({ region, ...options }: FirebaseSettings, persistence: Persistence) => {
  const app = initializeApp(options, { automaticDataCollectionEnabled: false });
  // Being offline is ordinary here, and the SDK's logs name document paths. Errors still reach their callers.
  setLogLevel('silent');
  return { auth: initializeAuth(app, { persistence }), db: getFirestore(app), functions: getFunctions(app, region) };
};

/** Left to itself, Firestore backs off for up to 21 seconds after an outage. Told, it reconnects at once. */
export const setConnected = ({ db }: Backend, online: boolean) => (online ? enableNetwork(db) : disableNetwork(db));
