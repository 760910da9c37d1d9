import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createBackend } from '@/api/backend';

import { ports, project } from './project';

export const emulatedBackend = (host: string, persistence: Persistence) => {
  const backend = createBackend(project, persistence);
  connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.db, host, ports.firestore);
  connectFunctionsEmulator(backend.functions, host, ports.functions);
  return backend;
};
