import {
  createUserWithEmailAndPassword,
  onIdTokenChanged,
  signInWithEmailAndPassword,
  signOut,
  updatePassword
} from 'firebase/auth';

import type { Credentials, Role } from '@/domain/account';

import type { Backend } from './backend';
import { rethrow } from './failures';

export const createLogin = ({ auth }: Backend, { email, password }: Credentials) =>
  createUserWithEmailAndPassword(auth, email, password).catch(rethrow);

export const logIn = ({ auth }: Backend, { email, password }: Credentials) =>
  signInWithEmailAndPassword(auth, email, password).catch(rethrow);

export const logOut = ({ auth }: Backend) => signOut(auth);

export const replacePassword = async (backend: Backend, input: Credentials & { newPassword: string }) => {
  const { user } = await logIn(backend, input);
  await updatePassword(user, input.newPassword).catch(rethrow);
};

/** Fires at sign-in, sign-out and each token refresh. */
export const watchLogin = ({ auth }: Backend, listener: (uid: string | undefined) => void) =>
  onIdTokenChanged(auth, (user) => listener(user?.uid));

export const claimedRole = async ({ auth }: Backend, { refresh }: { refresh: boolean }) =>
  (await auth.currentUser?.getIdTokenResult(refresh).catch(rethrow))?.claims.role as Role | undefined;
