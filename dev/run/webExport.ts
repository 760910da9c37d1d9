import { requireEmulators } from './emulators';
import { chromiumPath } from './requirements';
import { runCommand } from './shell';

/** Exports the dev app in production mode to dev/dist, for Playwright. */
export const exportWebApp = async () => {
  // Checked before the slow export, so that a missing prerequisite fails immediately.
  chromiumPath();
  await requireEmulators();
  await runCommand(['npm', 'run', 'export', '--workspace', 'dev'], { EXPO_UNSTABLE_HEADLESS: '1' });
};
