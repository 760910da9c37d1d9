import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { HOST, ports, project } from '../project';
import { startMailCatcher } from './mailCatcher';
import { requireEmulatorTools, requireFreePort } from './requirements';
import { ROOT, runCommand } from './shell';

const quoted = (word: string) => `'${word.replaceAll("'", `'\\''`)}'`;

const writeFunctionSettings = () => {
  writeFileSync(join(ROOT, 'functions/.env.local'), `REGION=${project.region}\nMAIL_FROM=ondol@example.com\n`);
  // The catcher's certificate is self-signed. TLS is still required, as it is in production.
  writeFileSync(
    join(ROOT, 'functions/.secret.local'),
    `SMTP_URL=smtp://${HOST}:${ports.mail}?tls.rejectUnauthorized=false\n`
  );
};

const lanConfig = () => {
  const name = 'firebase.lan.json';
  writeFileSync(join(ROOT, name), readFileSync(join(ROOT, 'firebase.json'), 'utf8').replaceAll(HOST, '0.0.0.0'));
  return ['--config', name];
};

export const requireEmulators = async () => {
  requireEmulatorTools();
  for (const [use, port] of Object.entries(ports)) await requireFreePort(port, use);
};

/** Starts the emulators and the mail catcher, runs the commands in turn, and stops everything. */
export const runWithEmulators = async (commands: string[][], { lan = false } = {}) => {
  await requireEmulators();
  await runCommand(['npm', 'run', '--silent', 'bundle', '--workspace', 'functions']);
  writeFunctionSettings();
  const mailServer = startMailCatcher();

  const line = commands.map((command) => command.map(quoted).join(' ')).join(' && ');
  const options = ['--only', 'auth,firestore,functions', '--project', project.projectId, '--log-verbosity', 'QUIET'];
  await runCommand(['firebase', 'emulators:exec', ...options, ...(lan ? lanConfig() : []), line], {
    FUNCTIONS_DISCOVERY_TIMEOUT: '60'
  }).finally(() => mailServer.close());
};
