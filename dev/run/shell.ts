import { spawn } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(__dirname, '../..');

// Keeps every tool from calling out, or stalling while it tries.
const QUIET = {
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true'
};

/** Runs a program from the project's root, and rejects if it fails. */
export const runCommand = ([program = '', ...args]: string[], env: Record<string, string> = {}) =>
  new Promise<void>((resolve, reject) => {
    const child = spawn(program, args, { cwd: ROOT, stdio: 'inherit', env: { ...process.env, ...QUIET, ...env } });
    // The terminal sends SIGINT to the child too, so this process ignores it and waits for the child to exit.
    const ignoreSignal = () => {};
    const killChild = () => child.kill();
    process.on('SIGINT', ignoreSignal).on('SIGTERM', killChild);
    child.on('close', () => process.off('SIGINT', ignoreSignal).off('SIGTERM', killChild));
    child.on('error', reject);
    child.on('exit', (code) => (code === 0 ? resolve() : reject(new Error(`${program} did not finish cleanly.`))));
  });

/** Runs a script's work, and ends a failure with its message and no stack. */
export const script = (work: () => Promise<void>) =>
  void work().catch((error: Error) => {
    console.error(`\n${error.message}`);
    process.exitCode = 1;
  });
