import { codeSchema, emailSchema, passwordResetSchema, type Profile } from '@/domain/account';
import { SECOND } from '@/domain/time';
import { pause } from '@/utils/async';

import { issueCode, redeemCode } from './lib/codes';
import { auth, listOf, users } from './lib/db';
import { guarded, noInput, refusal, unguarded } from './lib/guard';
import { mailing, sendMail } from './lib/mail';

// Longer than a mail server normally takes, so that the wait doesn't tell whether a mail was sent.
const EVEN_WAIT = 2 * SECOND;

const profileAt = async (email: string) =>
  listOf<Profile>(await users.where('email', '==', email).get()).find((profile) => !profile.deletionRequestedAt);

export const sendConfirmationCode = guarded(
  'anyone',
  noInput,
  async (_, caller) => {
    if (!(await sendMail(caller, 'code', await issueCode('confirm', caller.email)))) throw refusal('mailFailed');
  },
  mailing
);

export const confirmEmail = guarded('anyone', codeSchema, async ({ code }, caller) => {
  await redeemCode('confirm', caller.email, code);
  await users.doc(caller.id).update({ emailConfirmedAt: Date.now() });
});

/** Answers the same, rate limit included, whether or not the address is known. */
export const sendResetCode = unguarded(
  emailSchema,
  async ({ email }) => {
    const code = await issueCode('reset', email);
    const profile = await profileAt(email);
    await Promise.all([pause(EVEN_WAIT), profile ? sendMail(profile, 'code', code) : Promise.resolve()]);
  },
  mailing
);

export const resetPassword = unguarded(passwordResetSchema, async ({ email, code, newPassword }) => {
  await redeemCode('reset', email, code);
  const profile = await profileAt(email);
  if (!profile) throw refusal('wrongCode');
  await auth.updateUser(profile.id, { password: newPassword });
  await auth.revokeRefreshTokens(profile.id);
  await users.doc(profile.id).update({ emailConfirmedAt: profile.emailConfirmedAt ?? Date.now() });
});
