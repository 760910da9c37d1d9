import sampleSettings from '@/dev/sample/center.json';
import { profileOf } from '@/dev/sample/making';
import { auth, callbacks } from '@/functions/lib/db';

import { callFunction } from '../support/callables';
import { clearEmulators } from '../support/emulators';
import { readDocument } from '../support/serverState';
import { createCase, createManager, createResident } from '../support/users';

let manager, counselor, member;

beforeEach(async () => {
  await clearEmulators();
  manager = await createManager();
  ({ counselor, member } = await createCase({ alias: 'quiet-otter-42' }));
});

describe('setCase', () => {
  const assignCounselor = (user, assignee) =>
    callFunction(counselor, 'setCase', { memberId: user.id, counselorId: assignee.id });

  test('sets the role claim', async () => {
    const resident = await createResident();
    await assignCounselor(resident, counselor);
    expect(await auth.getUser(resident.id)).toMatchObject({ customClaims: { role: 'case_member' } });
  });

  test('rejects an assignee who is not a counselor', async () => {
    await expect(assignCounselor(await createResident(), member)).rejects.toThrow('needsCounselor');
  });

  test('rejects an unconfirmed address', async () => {
    const resident = await createResident('Joon', { emailConfirmedAt: null });
    await expect(assignCounselor(resident, counselor)).rejects.toThrow('unconfirmed');
  });

  test('rejects a staff account', async () => {
    await expect(assignCounselor(manager, counselor)).rejects.toThrow('isStaff');
  });
});

describe('setPosition', () => {
  const setPosition = (user, position) => callFunction(manager, 'setPosition', { memberId: user.id, position });

  test('rejects demoting the last manager', async () => {
    await expect(setPosition(manager, 'counselor')).rejects.toThrow('lastManager');
  });

  test('removes a manager once another exists', async () => {
    await setPosition(counselor, 'manager');
    await setPosition(manager, 'none');
    expect(await profileOf(manager.id)).toMatchObject({ role: 'resident', manager: false });
  });

  test('rejects removing a counselor who has a caseload', async () => {
    await expect(setPosition(counselor, 'none')).rejects.toThrow('hasCaseload');
  });

  test('rejects an unconfirmed address', async () => {
    const resident = await createResident('Joon', { emailConfirmedAt: null });
    await expect(setPosition(resident, 'counselor')).rejects.toThrow('unconfirmed');
  });
});

describe('findMembers', () => {
  test('omits alias, block list and bar status', async () => {
    const { members } = await callFunction(counselor, 'findMembers', { text: 'mina' });
    expect(Object.keys(members[0]).sort()).toEqual([
      'assignedCounselorId',
      'confirmed',
      'displayName',
      'email',
      'id',
      'manager',
      'role'
    ]);
  });

  test('pages through users with identical names without gaps or duplicates', async () => {
    const residents = await Promise.all(
      Array.from({ length: 25 }, (_, index) => createResident(`User${index}`, { displayName: 'Same' }))
    );
    const firstPage = await callFunction(counselor, 'findMembers', { text: 'user' });
    const secondPage = await callFunction(counselor, 'findMembers', { text: 'user', after: firstPage.next });
    const getSortedIds = (users) => users.map(({ id }) => id).sort();
    expect(getSortedIds([...firstPage.members, ...secondPage.members])).toEqual(getSortedIds(residents));
  });
});

test('saveSettings rejects an empty crisis number', async () => {
  await expect(
    callFunction(manager, 'saveSettings', { ...sampleSettings, words: [], crisisPhone: '' })
  ).rejects.toThrow('invalid');
});

test('requestCallback stores no free text', async () => {
  await callFunction(member, 'requestCallback', {
    phone: '010 0000 0142',
    bestTime: 'any',
    voicemail: false,
    note: 'Free text'
  });
  expect(await readDocument(callbacks.doc(member.id))).not.toHaveProperty('note');
});
