import { loadSampleSettings } from '@/dev/sample/sampleCenter';
import { questionnaires, users } from '@/functions/lib/db';
import { builtInQuestionnaires } from '@/functions/setup/builtIn';
import { loadCenter } from '@/functions/setup/loadCenter';

import { clearEmulators, resetCenter } from '../support/emulators';
import { readDocument, readDocuments } from '../support/serverState';
import { createResident } from '../support/users';

const OFFICIAL_EDITION = { ...builtInQuestionnaires[0], official: true };

beforeEach(resetCenter);

test('setup creates no account', async () => {
  expect(await readDocuments(users)).toEqual([]);
});

test('setup is idempotent', async () => {
  expect(await loadSampleSettings()).toEqual(['Nothing needed changing.']);
});

test('a loaded edition increments the version and survives later runs', async () => {
  await loadCenter({ editions: [OFFICIAL_EDITION] });
  await loadSampleSettings();
  expect(await readDocument(questionnaires.doc(OFFICIAL_EDITION.type))).toMatchObject({ version: 2, official: true });
});

test('an unconfirmed manager address aborts the whole run', async () => {
  await clearEmulators();
  const { email } = await createResident('Joon', { emailConfirmedAt: null });
  await expect(loadSampleSettings(email)).rejects.toThrow('is not confirmed');
  expect(await readDocuments(questionnaires)).toEqual([]);
});
