import { setImmediate } from 'node:timers/promises';

/** Resolves after all pending promise callbacks have run. `node:timers/promises` is unaffected by fake timers. */
export const flushPromises = () => setImmediate();
