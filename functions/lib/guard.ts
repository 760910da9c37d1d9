import type { Transaction } from 'firebase-admin/firestore';
import { type CallableOptions, type CallableRequest, HttpsError, onCall } from 'firebase-functions/https';
import { defineString } from 'firebase-functions/params';
import { mixed, object, type Schema } from 'yup';

import type { Profile } from '@/domain/account';
import type { Reason } from '@/domain/failure';
import { idField } from '@/domain/fields';

import { dataOf, users } from './db';

export const region = defineString('REGION');

export const noInput = mixed().nullable();
export const aboutMember = object({ memberId: idField() });

export const refusal = (reason: Reason) =>
  new HttpsError(reason === 'notAllowed' ? 'permission-denied' : 'failed-precondition', reason, { reason });

/** An account that is still in use. */
export const activeProfile = async (uid: string, transaction?: Transaction, otherwise: Reason = 'gone') => {
  const profile = dataOf<Profile>(await (transaction ? transaction.get(users.doc(uid)) : users.doc(uid).get()));
  if (!profile || profile.deletionRequestedAt) throw refusal(otherwise);
  return profile;
};

const parse = <Input>(schema: Schema<Input>, data: unknown) =>
  schema.validate(data, { stripUnknown: true }).catch(() => Promise.reject(refusal('invalid')));

/** A callable for people who have no role yet, or no session. */
export const unguarded = <Input, Output>(
  schema: Schema<Input>,
  handle: (input: Input, login: CallableRequest['auth']) => Output | Promise<Output>,
  options: CallableOptions = {}
) => onCall({ region, ...options }, async ({ data, auth }) => handle(await parse(schema, data), auth));

const ADMITS = {
  anyone: () => true,
  staff: (caller, claim) => caller.role === 'counselor' && claim === 'counselor',
  manager: (caller, claim) => caller.role === 'counselor' && claim === 'counselor' && caller.manager
} satisfies Record<string, (caller: Profile, claim: unknown) => boolean>;

/** A callable for signed-in people. A token outlives a revoked role by an hour, so the profile is asked too. */
export const guarded = <Input, Output>(
  audience: keyof typeof ADMITS,
  schema: Schema<Input>,
  handle: (input: Input, caller: Profile) => Promise<Output>,
  options: CallableOptions = {}
) =>
  onCall({ region, ...options }, async ({ data, auth }) => {
    if (!auth?.token.role) throw refusal('notAllowed');
    const caller = await activeProfile(auth.uid, undefined, 'notAllowed');
    if (!ADMITS[audience](caller, auth.token.role)) throw refusal('notAllowed');
    return handle(await parse(schema, data), caller);
  });
