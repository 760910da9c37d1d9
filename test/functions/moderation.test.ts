import { makePost } from '@/dev/sample/making';
import { auditLog, posts, reviews } from '@/functions/lib/db';

import { callFunction } from '../support/callables';
import { resetCenter } from '../support/emulators';
import { readDocument, readDocuments } from '../support/serverState';
import { createCounselor, createResident } from '../support/users';

const POST_TEXT = 'A walk by the stream helps me.';
const EDITED_TEXT = 'This is the edited text.';

let author, counselor, postId;

const reportPost = (user) => callFunction(user, 'reportPost', { postId, reason: 'spam' });
const reviewPost = (verdict) => callFunction(counselor, 'reviewPost', { postId, verdict, text: POST_TEXT });
const savePost = (id) => callFunction(author, 'savePost', { id, category: 'rest', text: EDITED_TEXT });
const readStatus = async () => (await readDocument(posts.doc(postId))).status;

const addReports = async (...reporterNames) => {
  for (const name of reporterNames) await reportPost(await createResident(name));
};

beforeEach(async () => {
  await resetCenter();
  author = await createResident('Author', { alias: 'warm-deer-11' });
  counselor = await createCounselor();
  postId = (await makePost(author, POST_TEXT)).id;
});

test('three reports from one user do not hide a post', async () => {
  const reporter = await createResident();
  for (let count = 0; count < 3; count++) await reportPost(reporter);
  expect(await readStatus()).toBe('visible');
});

test('an author cannot report their own post', async () => {
  await expect(reportPost(author)).rejects.toThrow('notAllowed');
});

test('a restored post is hidden again only by three new reports', async () => {
  await addReports('A', 'B', 'C');
  await reviewPost('restore');
  await addReports('D', 'E');
  expect(await readStatus()).toBe('visible');
  await addReports('F');
  expect(await readStatus()).toBe('hidden');
});

test('the review keeps the reported text after an edit', async () => {
  await addReports('A');
  await savePost(postId);
  expect(await readDocuments(reviews)).toMatchObject([{ text: EDITED_TEXT, reports: [{ text: POST_TEXT }] }]);
});

test('restoring is rejected if the text changed after the moderator read it', async () => {
  await addReports('A');
  await savePost(postId);
  await expect(reviewPost('restore')).rejects.toThrow('postChanged');
});

test('a barred author cannot post', async () => {
  await addReports('A');
  await reviewPost('bar');
  await expect(savePost('new-post')).rejects.toThrow('barred');
});

test('the audit entry for a bar names the post and not its author', async () => {
  await addReports('A');
  await reviewPost('bar');
  const entries = await readDocuments(auditLog);
  expect(entries).toMatchObject([{ action: 'authorBarred', itemId: postId, actor: { id: counselor.id } }]);
  expect(JSON.stringify(entries)).not.toContain(author.id);
});
