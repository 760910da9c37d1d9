import { users } from '@/functions/lib/db';

import { callFunction, getCachedIdToken } from '../support/callables';
import { resetCenter } from '../support/emulators';
import { functionsByName } from '../support/inProcessCalls';
import { createCase, createCounselor, createResident } from '../support/users';

const CALLABLES_BY_AUDIENCE = {
  public: ['isAccountGone', 'sendResetCode', 'resetPassword'],
  signedIn: [
    'register',
    'claimRole',
    'serverTime',
    'sendConfirmationCode',
    'confirmEmail',
    'markRead',
    'requestCallback',
    'cancelCallback',
    'acceptRules',
    'savePost',
    'deletePost',
    'setCheer',
    'setBlocked',
    'reportPost',
    'exportServerData',
    'requestDeletion'
  ],
  staff: [
    'findMembers',
    'setCase',
    'settleThread',
    'listColleagues',
    'recordCall',
    'reviewPost',
    'saveIssue',
    'addIssueImage',
    'deleteIssue',
    'completeDeletion'
  ],
  manager: ['handOver', 'setPosition', 'saveSettings']
};

// `register` validates its input before it checks authentication; the other callables ignore these fields.
const REGISTRATION = { displayName: 'Name', language: 'en', acceptsDisclaimer: true, acceptsPrivacy: true };

let member, counselor;

beforeAll(async () => {
  await resetCenter();
  ({ member, counselor } = await createCase());
});

test('CALLABLES_BY_AUDIENCE lists every exported callable', () => {
  const exportedNames = Object.keys(functionsByName).filter((name) => functionsByName[name].__endpoint.callableTrigger);
  expect(Object.values(CALLABLES_BY_AUDIENCE).flat().sort()).toEqual(exportedNames.sort());
});

test.each(CALLABLES_BY_AUDIENCE.public)('%s rejects malformed input', async (name) => {
  await expect(callFunction(null, name, { uid: 'a/b', email: 'not an address' })).rejects.toThrow('invalid');
});

test.each(CALLABLES_BY_AUDIENCE.signedIn)('%s rejects an unauthenticated caller', async (name) => {
  await expect(callFunction(null, name, REGISTRATION)).rejects.toThrow('notAllowed');
});

test.each(CALLABLES_BY_AUDIENCE.staff)('%s rejects a case member', async (name) => {
  await expect(callFunction(member, name, {})).rejects.toThrow('notAllowed');
});

test.each(CALLABLES_BY_AUDIENCE.manager)('%s rejects a counselor', async (name) => {
  await expect(callFunction(counselor, name, {})).rejects.toThrow('notAllowed');
});

test('a token with a revoked counselor claim is rejected', async () => {
  const user = await createCounselor('Removed');
  await getCachedIdToken(user);
  await users.doc(user.id).update({ role: 'resident' });
  await expect(callFunction(user, 'findMembers', {})).rejects.toThrow('notAllowed');
});

test('a token issued before a deletion request is rejected', async () => {
  const user = await createResident('Deleted');
  await callFunction(user, 'requestDeletion');
  await expect(callFunction(user, 'acceptRules')).rejects.toThrow('notAllowed');
});
