import { runWithEmulators } from './emulators';
import { script } from './shell';
import { exportWebApp } from './webExport';

script(async () => {
  await exportWebApp();
  await runWithEmulators([['playwright', 'test', ...process.argv.slice(2)]]);
});
