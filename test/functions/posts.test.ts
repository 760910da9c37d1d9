import { postSchema } from '@/domain/challenge';
import { cheers, posts, reviews } from '@/functions/lib/db';

import { callFunction } from '../support/callables';
import { resetCenter } from '../support/emulators';
import { callInProcess } from '../support/inProcessCalls';
import { readDocument, readDocuments } from '../support/serverState';
import { createResident } from '../support/users';

const POST = { id: 'post', category: 'rest', text: 'A walk by the stream helps me.' };

let author;

const savePost = (changes = {}, user = author) => callFunction(user, 'savePost', { ...POST, ...changes });
const readPost = () => readDocument(posts.doc(POST.id));

beforeEach(async () => {
  await resetCenter();
  author = await createResident('Author', { alias: 'warm-deer-11' });
});

test.each([
  ['ten spaces', ' '.repeat(10)],
  ['9 letters', 'a'.repeat(9)],
  ['501 letters', 'a'.repeat(501)],
  ['9 emoji', '😊'.repeat(9)],
  ['9 decomposed Hangul syllables', '한'.normalize('NFD').repeat(9)]
])('the form schema and the server both reject %s', async (_label, text) => {
  expect(postSchema.isValidSync({ ...POST, text })).toBe(false);
  await expect(savePost({ text })).rejects.toThrow('invalid');
});

test.each([
  ['10 Hangul syllables', '한'.repeat(10)],
  ['500 emoji', '😊'.repeat(500)]
])('the form schema and the server both accept %s', async (_label, text) => {
  expect(postSchema.isValidSync({ ...POST, text })).toBe(true);
  expect(await savePost({ text })).toBe('visible');
});

test('a public post contains no account identifier', async () => {
  await savePost();
  expect(JSON.stringify(await readPost())).not.toMatch(
    new RegExp(`${author.id}|${author.email}|${author.displayName}`)
  );
});

test('posting requires accepting the community rules', async () => {
  await expect(savePost({}, await createResident())).rejects.toThrow('rulesFirst');
});

test('a post with a listed word is held for review', async () => {
  expect(await savePost({ text: 'Some days I want to die.' })).toBe('hidden');
  expect(await readDocuments(reviews)).toMatchObject([{ id: POST.id, heldFor: 'word' }]);
});

test('an edit does not unhide a post', async () => {
  await savePost({ text: 'See www.example.com for more' });
  expect(await savePost()).toBe('hidden');
});

test.each(['savePost', 'deletePost'])('%s rejects a user who is not the author', async (name) => {
  await savePost();
  const otherUser = await createResident('Other', { alias: 'kind-bear-22' });
  await expect(callFunction(otherUser, name, { ...POST, postId: POST.id })).rejects.toThrow('notAllowed');
});

test('the 21st post within an hour is rate-limited', async () => {
  for (let index = 0; index < 20; index++) await savePost({ id: `post-${index}` });
  await expect(savePost()).rejects.toThrow('tooOften');
});

describe('cheers', () => {
  beforeEach(() => savePost());

  test('50 concurrent cheers give a count of 50', async () => {
    const residents = await Promise.all(Array.from({ length: 50 }, (_, index) => createResident(`User${index}`)));
    await Promise.all(residents.map((user) => callInProcess(user, 'setCheer', { postId: POST.id, on: true })));
    expect(await readPost()).toMatchObject({ cheerCount: 50 });
  });

  test.each([
    [[true, true], 1],
    [[true, false, false], 0]
  ])('setCheer is idempotent: %j gives a count of %i', async (values, cheerCount) => {
    const user = await createResident();
    for (const on of values) await callFunction(user, 'setCheer', { postId: POST.id, on });
    expect(await readPost()).toMatchObject({ cheerCount });
  });

  test('deleting a post deletes its cheers', async () => {
    await callFunction(await createResident(), 'setCheer', { postId: POST.id, on: true });
    await callFunction(author, 'deletePost', { postId: POST.id });
    expect(await readDocuments(cheers)).toEqual([]);
  });
});
