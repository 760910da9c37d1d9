import { onSchedule } from 'firebase-functions/scheduler';

import { DELETION_PERIOD, type DeletionRequest } from '@/domain/account';
import { DAY } from '@/domain/time';

import { audit } from './lib/audit';
import { auth, callbacks, dataOf, db, deletionRequests, listOf, posts, reviews, users } from './lib/db';
import { erasePerson } from './lib/erasing';
import { aboutMember, activeProfile, guarded, noInput, refusal, region } from './lib/guard';
import { mailing, sendMail } from './lib/mail';
import { assignCase } from './lib/roles';

// The daily run starts on a request this early, so that it can fail twice and still be in time.
const MARGIN = 3 * DAY;
const erasing = { ...mailing, timeoutSeconds: 540 };

export const requestDeletion = guarded('anyone', noInput, async (_, { id }) => {
  await db.runTransaction(async (transaction) => {
    const profile = await activeProfile(id, transaction);
    const { role, alias, displayName, email, language } = profile;
    // Otherwise a center could lose its last manager, or members their counselor.
    if (role === 'counselor') throw refusal('stillStaff');
    const written = await transaction.get(posts.where('authorAlias', '==', alias));

    for (const post of written.docs) transaction.update(post.ref, { status: 'removed' }).delete(reviews.doc(post.id));
    if (role === 'case_member') assignCase(transaction, profile, null);
    const request = { displayName, email, language, dueAt: Date.now() + DELETION_PERIOD, progress: 0 };
    transaction
      .delete(callbacks.doc(id))
      .update(users.doc(id), { deletionRequestedAt: Date.now() })
      .set(deletionRequests.doc(id), request satisfies Omit<DeletionRequest, 'id'>);
  });
  await auth.updateUser(id, { disabled: true });
  await auth.revokeRefreshTokens(id);
});

/** The request goes last, so that it stays in the queue if anything before it fails. */
const complete = async (request: DeletionRequest) => {
  await erasePerson(request);
  const mailed = await sendMail(request, 'deleted');
  await deletionRequests.doc(request.id).delete();
  return { mailed };
};

export const completeDeletion = guarded(
  'staff',
  aboutMember,
  async ({ memberId }, caller) => {
    const request = dataOf<DeletionRequest>(await deletionRequests.doc(memberId).get());
    if (!request) throw refusal('gone');
    const outcome = await complete(request);
    const batch = db.batch();
    audit(batch, caller, 'accountErased');
    await batch.commit();
    return outcome;
  },
  erasing
);

export const completeDueDeletions = onSchedule({ region, schedule: 'every 24 hours', ...erasing }, async () => {
  const due = listOf<DeletionRequest>(await deletionRequests.where('dueAt', '<=', Date.now() + MARGIN).get());
  const errors: unknown[] = [];
  for (const request of due) await complete(request).catch((error: unknown) => errors.push(error));
  if (errors.length > 0) throw new AggregateError(errors, 'Some deletion requests were not completed.');
});
