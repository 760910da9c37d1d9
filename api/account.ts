import { doc, updateDoc } from 'firebase/firestore';

import type { PasswordReset, Preferences, Profile, Registration } from '@/domain/account';
import { Failure } from '@/domain/failure';
import { MINUTE, SECOND } from '@/domain/time';
import { within } from '@/utils/async';

import { type Call, callable } from './call';
import { rethrow } from './failures';
import { watchDocument } from './watch';

export const watchProfile = (uid: string) => watchDocument<Profile>((db) => doc(db, 'users', uid));

export const savePreferences =
  (uid: string): Call<Partial<Preferences>, void> =>
  ({ db }, changes) =>
    within(15 * SECOND, updateDoc(doc(db, 'users', uid), changes).catch(rethrow), () => new Failure('unreachable'));

export const register = callable<Registration>('register');
/** Returns the caller's profile, and makes their role claim match it. */
export const claimRole = callable<void, Profile>('claimRole');
export const isAccountGone = callable<{ uid: string }, boolean>('isAccountGone');

export const sendConfirmationCode = callable('sendConfirmationCode');
export const confirmEmail = callable<{ code: string }>('confirmEmail');
export const sendResetCode = callable<{ email: string }>('sendResetCode');
export const resetPassword = callable<PasswordReset>('resetPassword');

export const exportServerData = callable<void, Record<string, unknown>>('exportServerData', 2 * MINUTE);
export const requestDeletion = callable('requestDeletion');
