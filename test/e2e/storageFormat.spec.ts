import { expect } from '@playwright/test';

// Storage as written by format version 1. Never regenerate it: every later release must open it unchanged.
import fixture from '../fixtures/storageFormat1.json';
import { test } from '../support/browserTest';
import { writeStorageValue } from '../support/deviceStorage';
import { readSharedFile } from '../support/flows';

test('storage format 1 opens with every record, draft and the PIN', async ({ createDevice }) => {
  const device = await createDevice();
  await device.expectText('Create an account');
  await device.disconnectNetwork();
  await device.page.evaluate((entries) => void Object.assign(localStorage, entries), fixture.keyStore);
  for (const [key, value] of Object.entries(fixture.storage)) await writeStorageValue(device, key, value);

  await device.launchApp();
  await device.fillFields({ PIN: '2580' });
  await device.openScreen('More', 'Account');
  expect(JSON.parse(await readSharedFile(device, 'Export my data'))).toMatchObject({
    profile: { displayName: 'Mina', role: 'case_member' },
    diary: [{ mood: 4, body: 'Unsynced entry 한글 😊', state: 'waiting' }],
    results: [{ questionnaireId: 'gad', score: 10 }],
    medications: [{ name: 'Sertraline', regimen: { strength: '50 mg', times: ['08:00'] } }],
    doseLogs: [{ status: 'taken' }],
    safetyPlan: [{ id: 'signs', text: 'I skip meals.' }],
    outbox: [{ body: 'Queued message' }],
    drafts: { 'draft/diary/0mymxscbi-idcm6jaxie': { body: 'Draft text' } }
  });
});
