import { onDocumentUpdated } from 'firebase-functions/firestore';
import { object } from 'yup';

import { hasOrHadCase, type Profile, registrationSchema } from '@/domain/account';
import { idField } from '@/domain/fields';
import { searchTerms } from '@/domain/staff';

import { auth, dataOf, db, ifNoSuchLogin, threads, users } from './lib/db';
import { noInput, refusal, region, unguarded } from './lib/guard';
import { newProfile, setRoleClaim } from './lib/roles';

/** The second half of signing up. Repeating it changes nothing. */
export const register = unguarded(registrationSchema, async (registration, login) => {
  // Asks Auth and not the token, which would let an erased account come back within its last hour.
  const account = login && (await auth.getUser(login.uid).catch(ifNoSuchLogin));
  const email = account?.email?.toLowerCase();
  if (!account || !email || account.disabled) throw refusal('notAllowed');

  await db.runTransaction(async (transaction) => {
    const profile = await transaction.get(users.doc(account.uid));
    if (!profile.exists) transaction.create(profile.ref, newProfile(email, registration));
  });
});

export const claimRole = unguarded(noInput, async (_, login) => {
  if (!login) throw refusal('notAllowed');
  const profile = dataOf<Profile>(await users.doc(login.uid).get());
  if (!profile) throw refusal('unfinishedSignUp');
  if (profile.deletionRequestedAt) throw refusal('accountClosed');
  await setRoleClaim(profile.id, profile.role);
  return profile;
});

/** For a device that has lost its session and must decide whether to erase what it holds. */
export const isAccountGone = unguarded(object({ uid: idField() }), async ({ uid }) => {
  const profile = dataOf<Profile>(await users.doc(uid).get());
  return !profile || profile.deletionRequestedAt !== null;
});

export const serverTime = unguarded(noInput, (_, login) => {
  if (!login) throw refusal('notAllowed');
  return Date.now();
});

/** Carries what an owner changed in their profile to the lookup and the threads. */
export const followPreferences = onDocumentUpdated(
  { region, document: 'users/{uid}', retry: true },
  async ({ data, params }) => {
    if (['displayName', 'shareResults'].every((field) => data?.before.get(field) === data?.after.get(field))) return;

    await db.runTransaction(async (transaction) => {
      // Read afresh: events arrive more than once and out of order.
      const profile = dataOf<Profile>(await transaction.get(users.doc(params.uid)));
      if (!profile || profile.deletionRequestedAt) return;
      const { id, displayName, shareResults } = profile;
      const caseload = await transaction.get(threads.where('counselorId', '==', id));

      transaction.update(users.doc(id), { searchTerms: searchTerms(profile) });
      for (const { ref } of caseload.docs) transaction.update(ref, { counselorName: displayName });
      if (hasOrHadCase(profile))
        transaction.update(threads.doc(id), { memberName: displayName, sharesResults: shareResults });
    });
  }
);
