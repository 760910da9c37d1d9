import type { en } from '../locales/en';

/** Why something could not be done. The server sends these words, and the locales put them to the person. */
export type Reason = keyof typeof en.failure;

export class Failure extends Error {
  constructor(
    readonly reason: Reason,
    cause?: unknown
  ) {
    super(reason, { cause });
  }
}

export const reasonOf = (error: unknown): Reason => (error instanceof Failure ? error.reason : 'unknown');
