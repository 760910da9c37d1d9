import { MINUTE } from '@/domain/time';

import {
  buildMessageDocument,
  buildRecordDocument,
  isAllowed,
  RECORDS,
  setUpRulesEnvironment
} from '../support/rulesEnvironment';

const { clientsByUid, seedDocument } = setUpRulesEnvironment();

const getMemberReference = (path) => clientsByUid.get('member').doc(path);
const writeEntry = (content, updatedAt?) =>
  getMemberReference(RECORDS.diary.path).set(buildRecordDocument(content, updatedAt));

test.each([
  { role: 'counselor' },
  { manager: true },
  { assignedCounselorId: 'colleague' },
  { caseEndedAt: 1 },
  { emailConfirmedAt: 1 },
  { deletionRequestedAt: 1 },
  { alias: 'other-alias' },
  { barred: false },
  { displayName: '  ' },
  { displayName: 'a'.repeat(61) }
])('the owner cannot update their profile with %j', async (changes) => {
  expect(await isAllowed(getMemberReference('users/member').update(changes))).toBe(false);
});

test.each([
  ['diary', { mood: 6 }],
  ['diary', { date: '5 January' }],
  ['diary', { unknownField: 1 }],
  ['results', { questionnaireId: 'unknown' }],
  ['medications', { name: '' }],
  ['doseLogs', { status: 'missed' }],
  ['doseLogs', { medicationId: 'other' }],
  ['safetyPlan', { text: 1 }]
])('a %s record with %j is denied', async (kind, changes) => {
  const { path, content } = RECORDS[kind];
  expect(await isAllowed(getMemberReference(path).set(buildRecordDocument({ ...content, ...changes })))).toBe(false);
});

describe.each(['a', '가', '😊'])('the diary length limit with %s', (character) => {
  test.each([
    [20_000, true],
    [20_001, false]
  ])('%i characters: allowed is %s', async (length, expected) => {
    expect(await isAllowed(writeEntry({ ...RECORDS.diary.content, body: character.repeat(length) }))).toBe(expected);
  });
});

test.each([
  ['an older', 999, false],
  ['the same', 1000, true],
  ['a newer', 1001, true],
  ['a far-future', Date.now() + 60 * MINUTE, false]
])('last write wins for a tombstone with %s updatedAt', async (_label, updatedAt, expected) => {
  await seedDocument(RECORDS.diary.path, buildRecordDocument(RECORDS.diary.content, 1000));
  expect(await isAllowed(writeEntry(null, updatedAt))).toBe(expected);
});

test.each([
  ['another senderId', { senderId: 'counselor' }],
  ['the wrong direction', { fromMember: false }],
  ['a client-supplied sentAt', { sentAt: new Date(0) }],
  ['a preset readAt', { readAt: 1 }],
  ['a blank body', { body: '  ' }],
  ['2,001 characters', { body: 'a'.repeat(2001) }]
])('a message with %s is denied', async (_label, fields) => {
  const reference = getMemberReference('threads/member/messages/id');
  expect(await isAllowed(reference.set(buildMessageDocument('member', fields)))).toBe(false);
});
