/** The emulated project. Firebase never lets a `demo-` project reach a real service. */
export const project = { apiKey: 'sample-key', projectId: 'demo-ondol', region: 'asia-northeast3' };

export const HOST = '127.0.0.1';

/** The emulators' ports are also in firebase.json. */
export const ports = { auth: 9099, firestore: 8080, functions: 5001, mail: 2525, app: 8081 };
