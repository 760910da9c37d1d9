import { PASSWORD, profileOf } from '@/dev/sample/making';
import { auth } from '@/functions/lib/db';

import { callFunction } from '../support/callables';
import { clearEmulators } from '../support/emulators';
import { createCounselor } from '../support/users';

const REGISTRATION = { displayName: 'Joon', language: 'en', acceptsDisclaimer: true, acceptsPrivacy: true };

const createAuthAccount = async () => {
  const { uid, email } = await auth.createUser({ email: 'joon@example.com', password: PASSWORD });
  return { id: uid, email };
};

beforeEach(clearEmulators);

test('register ignores a client-supplied role', async () => {
  const user = await createAuthAccount();
  await callFunction(user, 'register', { ...REGISTRATION, role: 'counselor', manager: true });
  expect(await profileOf(user.id)).toMatchObject({ role: 'resident', manager: false, emailConfirmedAt: null });
});

test.each(['acceptsDisclaimer', 'acceptsPrivacy'])('register requires %s', async (fieldName) => {
  const user = await createAuthAccount();
  await expect(callFunction(user, 'register', { ...REGISTRATION, [fieldName]: false })).rejects.toThrow('invalid');
});

test('register leaves an existing profile unchanged', async () => {
  const counselor = await createCounselor();
  await callFunction(counselor, 'register', REGISTRATION);
  expect(await profileOf(counselor.id)).toEqual(counselor);
});
