import { mailTo } from '@/dev/run/mailCatcher';
import { makeMessage, makePost } from '@/dev/sample/making';
import { makeOwnRecords } from '@/dev/sample/ownRecords';
import { DAY } from '@/domain/time';
import { completeDueDeletions } from '@/functions/deletion';
import { auditLog, auth, db, deletionRequests, posts, users } from '@/functions/lib/db';

import { callFunction, requestIdToken } from '../support/callables';
import { clearEmulators } from '../support/emulators';
import { readDocument, readDocuments } from '../support/serverState';
import { createCounselor, createResident } from '../support/users';

let user, counselor, ownPost, otherPost;

const requestDeletion = () => callFunction(user, 'requestDeletion');
const completeDeletion = () => callFunction(counselor, 'completeDeletion', { memberId: user.id });

/** Recursively returns the path of each document whose path or data contains the user's uid or address. */
const findUserReferences = async (parent = db) => {
  const paths = [];
  for (const collection of await parent.listCollections())
    for (const reference of await collection.listDocuments()) {
      const text = reference.path + JSON.stringify(await readDocument(reference));
      if (text.includes(user.id) || text.includes(user.email)) paths.push(reference.path);
      paths.push(...(await findUserReferences(reference)));
    }
  return paths;
};

// Gives the user data in every collection that can refer to one.
beforeEach(async () => {
  await clearEmulators();
  counselor = await createCounselor();
  user = await createResident('Mina', { alias: 'quiet-otter-42' });
  ownPost = await makePost(user, 'The user’s own post.');
  otherPost = await makePost(await createResident('Other', { alias: 'warm-deer-11' }), 'Another user’s post.');

  await callFunction(counselor, 'setCase', { memberId: user.id, counselorId: counselor.id });
  await makeMessage(user, counselor, 'A reply', Date.now());
  await makeOwnRecords(user);
  await callFunction(user, 'setCheer', { postId: otherPost.id, on: true });
  await callFunction(user, 'reportPost', { postId: otherPost.id, reason: 'spam' });
  await callFunction(user, 'requestCallback', { phone: '010 0000 0142', bestTime: 'any', voicemail: false });
  await callFunction(user, 'sendConfirmationCode');
});

test('exportServerData returns each kind of server-held data', async () => {
  expect(await callFunction(user, 'exportServerData')).toMatchObject({
    messages: [{ body: 'A reply' }],
    posts: [{ id: ownPost.id }],
    cheers: [{ postId: otherPost.id }],
    reports: [{ reason: 'spam' }],
    callback: { phone: '010 0000 0142' }
  });
});

describe('after a deletion request', () => {
  beforeEach(requestDeletion);

  test('sign-in is blocked', async () => {
    await expect(requestIdToken(user)).rejects.toThrow('USER_DISABLED');
  });

  test('the user’s posts are withdrawn', async () => {
    expect(await readDocument(posts.doc(ownPost.id))).toMatchObject({ status: 'removed' });
  });

  test('completion leaves neither uid nor address in any collection', async () => {
    expect(await findUserReferences()).not.toEqual([]);
    await completeDeletion();
    expect(await findUserReferences()).toEqual([]);
  });

  test('completion deletes the Auth account', async () => {
    await completeDeletion();
    await expect(auth.getUser(user.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('completion subtracts the user’s cheers from the counts', async () => {
    await completeDeletion();
    expect(await readDocument(posts.doc(otherPost.id))).toMatchObject({ cheerCount: 0 });
  });

  test('completion anonymizes audit entries instead of deleting them', async () => {
    await completeDeletion();
    expect(await readDocuments(auditLog.where('action', '==', 'caseGranted'))).toMatchObject([{ subject: null }]);
  });

  test('completion sends a confirmation mail', async () => {
    await completeDeletion();
    expect(mailTo(user.email).at(-1).subject).toBe('Your Ondol account is deleted');
  });

  test('completion can be rerun after a partial deletion', async () => {
    await auth.deleteUser(user.id);
    await users.doc(user.id).delete();
    await completeDeletion();
    expect(await findUserReferences()).toEqual([]);
  });

  test.each([
    [2, 0],
    [10, 1]
  ])('with %i days left, the daily job leaves %i open requests', async (dayCount, expectedCount) => {
    await deletionRequests.doc(user.id).update({ dueAt: Date.now() + dayCount * DAY });
    await completeDueDeletions.run({});
    expect(await readDocuments(deletionRequests)).toHaveLength(expectedCount);
  });
});
