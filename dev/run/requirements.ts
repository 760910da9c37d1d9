import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';

import which from 'which';

import { HOST } from '../project';

const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome'];

export const chromiumPath = () => {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : BROWSERS;
  const found = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Error('Chromium is missing. Put it on PATH, or set CHROMIUM_PATH to Chromium or Chrome.');
  return found;
};

export const requireEmulatorTools = () => {
  if (spawnSync('java', ['-version']).status !== 0)
    throw new Error('Java is missing. The Firestore emulator needs Java 17 or newer.');
  if (!which.sync('firebase', { nothrow: true }))
    throw new Error('The Firebase CLI is missing. Install it with: npm install -g firebase-tools@14');
};

export const requireFreePort = (port: number, use: string) =>
  new Promise<unknown>((resolve, reject) => {
    const probe = createServer();
    probe.once('error', () => reject(new Error(`Port ${port} (${use}) is taken. Is Ondol already running?`)));
    probe.listen(port, HOST, () => probe.close(resolve));
  });
