import { periodicals } from '@/functions/lib/db';

import { callFunction } from '../support/callables';
import { clearEmulators } from '../support/emulators';
import { readDocuments } from '../support/serverState';
import { createCounselor } from '../support/users';

const ISSUE = { id: 'issue', title: 'Title', issueDate: '2027-01-01', published: true, body: 'Text' };
const JPEG_BASE64 = '/9j/4AAQ';

let counselor;

const addImage = (imageId, data = JPEG_BASE64) =>
  callFunction(counselor, 'addIssueImage', { issueId: ISSUE.id, imageId, picture: { data, width: 1, height: 1 } });
const readImages = () => readDocuments(periodicals.doc(ISSUE.id).collection('images'));

beforeEach(async () => {
  await clearEmulators();
  counselor = await createCounselor();
});

test('an issue without a body cannot be published', async () => {
  await expect(callFunction(counselor, 'saveIssue', { ...ISSUE, body: ' ' })).rejects.toThrow('emptyIssue');
});

test('an external coverUrl is rejected', async () => {
  await expect(
    callFunction(counselor, 'saveIssue', { ...ISSUE, coverUrl: 'https://images.invalid/a.png' })
  ).rejects.toThrow('invalid');
});

test('image data that is not a JPEG is rejected', async () => {
  await expect(addImage('image', btoa('<svg/>'))).rejects.toThrow('invalid');
});

test('saving an issue deletes its unreferenced images', async () => {
  await addImage('kept');
  await addImage('unreferenced');
  await callFunction(counselor, 'saveIssue', { ...ISSUE, body: '![Alt](image:kept)' });
  expect(await readImages()).toMatchObject([{ id: 'kept' }]);
});

test('deleting an issue deletes its images', async () => {
  await addImage('image');
  await callFunction(counselor, 'deleteIssue', { issueId: ISSUE.id });
  expect(await readImages()).toEqual([]);
});
