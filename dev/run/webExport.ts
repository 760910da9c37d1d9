import { requireEmulators, withEmulators } from './emulators';
import { chromiumPath } from './requirements';
import { run } from './shell';

/** Exports the dev app in production mode, then runs `playwright test` with `args` against the emulators. */
export const runPlaywright = async (args: string[]) => {
  // Checked before the slow export, so that a missing prerequisite fails immediately.
  chromiumPath();
  await requireEmulators();
  await run(['npm', 'run', 'export', '--workspace', 'dev'], { EXPO_UNSTABLE_HEADLESS: '1' });
  await withEmulators([['playwright', 'test', ...args]]);
};
