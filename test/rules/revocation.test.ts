import {
  buildMessageDocument,
  buildRecordDocument,
  isAllowed,
  RECORDS,
  setUpRulesEnvironment
} from '../support/rulesEnvironment';

// Every client keeps its original role claim, as a token does for an hour after the profile changes.
const { clientsByUid, seedDocument } = setUpRulesEnvironment();

const canRead = (uid, path) => isAllowed(clientsByUid.get(uid).doc(path).get());
const canWrite = (uid, path, data) => isAllowed(clientsByUid.get(uid).doc(path).set(data));

describe('after a case ends', () => {
  const CASE_END_TIME = 5000;
  beforeEach(() =>
    seedDocument('users/member', { role: 'resident', assignedCounselorId: null, caseEndedAt: CASE_END_TIME })
  );

  test('the member cannot send a message', async () => {
    expect(await canWrite('member', 'threads/member/messages/id', buildMessageDocument('member'))).toBe(false);
  });

  test.each([
    ['member', true],
    ['counselor', false]
  ])('read access to messages for the %s is %s', async (uid, expected) => {
    expect(await canRead(uid, 'threads/member/messages/id')).toBe(expected);
  });

  test.each([
    ['medications', CASE_END_TIME, true],
    ['medications', CASE_END_TIME + 1, false],
    ['doseLogs', CASE_END_TIME, true],
    ['doseLogs', CASE_END_TIME + 1, false]
  ])('a %s write with updatedAt %i: allowed is %s', async (kind, updatedAt, expected) => {
    const { path, content } = RECORDS[kind];
    expect(await canWrite('member', path, buildRecordDocument(content, updatedAt))).toBe(expected);
  });
});

describe('with shareResults enabled', () => {
  beforeEach(() => seedDocument('users/member', { shareResults: true }));

  test.each([
    ['counselor', 'results', true],
    ['colleague', 'results', false],
    ['manager', 'results', false],
    ['counselor', 'diary', false],
    ['counselor', 'medications', false],
    ['counselor', 'safetyPlan', false]
  ])('read access for the %s to %s is %s', async (uid, kind, expected) => {
    expect(await canRead(uid, RECORDS[kind].path)).toBe(expected);
  });
});

test('a removed counselor cannot read staff queues', async () => {
  await seedDocument('users/colleague', { role: 'resident' });
  expect(await canRead('colleague', 'callbacks/member')).toBe(false);
});

test('a user who requested deletion cannot upload records', async () => {
  await seedDocument('users/member', { deletionRequestedAt: 1 });
  expect(await canWrite('member', RECORDS.diary.path, buildRecordDocument(RECORDS.diary.content))).toBe(false);
});
