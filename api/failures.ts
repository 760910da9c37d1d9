import { Failure, type Reason } from '@/domain/failure';

const REASONS: Record<string, Reason> = {
  // Production gives the first for all three.
  'auth/invalid-credential': 'wrongPassword',
  'auth/wrong-password': 'wrongPassword',
  'auth/user-not-found': 'wrongPassword',
  'auth/invalid-email': 'badEmail',
  'auth/email-already-in-use': 'emailTaken',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/user-disabled': 'accountClosed',
  'auth/too-many-requests': 'tooOften',
  'auth/network-request-failed': 'unreachable',
  'permission-denied': 'notAllowed',
  'invalid-argument': 'invalid',
  'resource-exhausted': 'tooOften',
  unavailable: 'unreachable',
  // A callable reports a request that never arrived as internal.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'unreachable'
};

export const asFailure = (error: unknown) => {
  if (error instanceof Failure) return error;
  const { code = '', details } = error as { code?: string; details?: { reason?: Reason } };
  return new Failure(details?.reason ?? REASONS[code] ?? 'unknown', error);
};

/** For `.catch`, so that no Firebase error code leaves this folder. */
export const rethrow = (error: unknown): never => {
  throw asFailure(error);
};
