import { readFileSync } from 'node:fs';

import { HOST, ports, project } from '@/dev/project';
import { clearMailbox } from '@/dev/run/mailCatcher';
import { loadSampleSettings } from '@/dev/sample/sampleCenter';

const FIRESTORE_URL = `http://${HOST}:${ports.firestore}/emulator/v1/projects/${project.projectId}`;
const AUTH_URL = `http://${HOST}:${ports.auth}/emulator/v1/projects/${project.projectId}`;
const HUB_URL = `http://${process.env.FIREBASE_EMULATOR_HUB}`;

const sendRequest = async (method, url, body?) => {
  const response = await fetch(url, { method, body: JSON.stringify(body) });
  if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}: ${await response.text()}`);
};

/** Deletes all Firestore documents, Auth accounts and captured mail. */
export const clearEmulators = async () => {
  await sendRequest('DELETE', `${FIRESTORE_URL}/databases/(default)/documents`);
  await sendRequest('DELETE', `${AUTH_URL}/accounts`);
  clearMailbox();
};

/** Resets to a center with settings and questionnaires but no users. */
export const resetCenter = async () => {
  await clearEmulators();
  await loadSampleSettings();
};

/** For bulk inserts, where each document would otherwise invoke a Firestore trigger. */
export const runWithoutTriggers = async (callback) => {
  await sendRequest('PUT', `${HUB_URL}/functions/disableBackgroundTriggers`);
  try {
    return await callback();
  } finally {
    await sendRequest('PUT', `${HUB_URL}/functions/enableBackgroundTriggers`);
  }
};

const uploadRules = (content) =>
  sendRequest('PUT', `${FIRESTORE_URL}:securityRules`, { rules: { files: [{ content }] } });

/** Runs `callback` under `transformRules(firestore.rules)`, then restores the original rules. */
export const runWithRules = async (transformRules, callback) => {
  const originalRules = readFileSync('firestore.rules', 'utf8');
  await uploadRules(transformRules(originalRules));
  try {
    await callback();
  } finally {
    await uploadRules(originalRules);
  }
};
