import * as cloudFunctions from '@/functions/index';

export const functionsByName = { ...cloudFunctions };

/**
 * Runs a callable's handler in this process, against the Firestore emulator. Concurrency tests use it because the
 * Functions emulator starts one process per concurrent request, whereas a warm production instance serves them all.
 */
export const callInProcess = (user, name, data) =>
  functionsByName[name].run({ data, auth: user && { uid: user.id, token: { role: user.role } } });
