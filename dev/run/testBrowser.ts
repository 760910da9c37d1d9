import { requireEmulators, withEmulators } from './emulators';
import { chromiumPath } from './requirements';
import { run, script } from './shell';

script(async () => {
  // Before the slow export, so that what is missing is said at once.
  chromiumPath();
  await requireEmulators();
  await run(['npm', 'run', 'export', '--workspace', 'dev'], { EXPO_UNSTABLE_HEADLESS: '1' });
  await withEmulators([['playwright', 'test', ...process.argv.slice(2)]]);
});
