import { mailTo } from '@/dev/run/mailCatcher';
import { profileOf } from '@/dev/sample/making';
import { codeFor } from '@/functions/lib/codes';

import { callFunction } from '../support/callables';
import { clearEmulators } from '../support/emulators';
import { callInProcess } from '../support/inProcessCalls';
import { readDocument, readLatestCode } from '../support/serverState';
import { createResident } from '../support/users';

let user, code;

const confirmEmail = (submittedCode) => callFunction(user, 'confirmEmail', { code: submittedCode });
const buildWrongCodes = (count) =>
  Array.from({ length: count }, (_, index) => String((Number(code) + index + 1) % 1_000_000).padStart(6, '0'));

beforeEach(async () => {
  await clearEmulators();
  user = await createResident('Joon', { emailConfirmedAt: null });
  await callFunction(user, 'sendConfirmationCode');
  code = readLatestCode(user.email);
});

test('the mailed code confirms the address', async () => {
  await confirmEmail(code);
  expect(await profileOf(user.id)).toMatchObject({ emailConfirmedAt: expect.any(Number) });
});

test('the mail is sent over TLS', () => {
  expect(mailTo(user.email)).toMatchObject([{ encrypted: true }]);
});

test('the stored document holds a hash and not the code', async () => {
  const stored = await readDocument(codeFor('confirm', user.email));
  expect(stored.hash).toMatch(/^[0-9a-f]{64}$/);
  expect(Object.values(stored).map(String)).not.toContain(code);
});

test('a used code is rejected', async () => {
  await confirmEmail(code);
  await expect(confirmEmail(code)).rejects.toThrow('wrongCode');
});

test('an expired code is rejected', async () => {
  await codeFor('confirm', user.email).update({ expiresAt: Date.now() });
  await expect(confirmEmail(code)).rejects.toThrow('wrongCode');
});

test('the correct code is rejected after five wrong attempts', async () => {
  for (const wrongCode of buildWrongCodes(5)) await expect(confirmEmail(wrongCode)).rejects.toThrow('wrongCode');
  await expect(confirmEmail(code)).rejects.toThrow('wrongCode');
});

test('concurrent attempts are evaluated at most five times', async () => {
  await Promise.allSettled(
    buildWrongCodes(8).map((wrongCode) => callInProcess(user, 'confirmEmail', { code: wrongCode }))
  );
  expect(await readDocument(codeFor('confirm', user.email))).toMatchObject({ tries: 5 });
  await expect(confirmEmail(code)).rejects.toThrow('wrongCode');
});

test('a second code within a minute is rejected', async () => {
  await expect(callFunction(user, 'sendConfirmationCode')).rejects.toThrow('codeJustSent');
});

test('a confirmation code cannot reset the password', async () => {
  await expect(
    callFunction(null, 'resetPassword', { email: user.email, code, newPassword: 'new password' })
  ).rejects.toThrow('wrongCode');
});

test.each(['joon@example.com', 'unknown@example.com'])(
  'sendResetCode does not reveal whether %s has an account',
  async (email) => {
    expect(await callFunction(null, 'sendResetCode', { email })).toBeNull();
    await expect(callFunction(null, 'sendResetCode', { email })).rejects.toThrow('codeJustSent');
  }
);
