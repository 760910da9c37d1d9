import { withEmulators } from './emulators';
import { script } from './shell';
import { exportWebApp } from './webExport';

script(async () => {
  await exportWebApp();
  await withEmulators([['playwright', 'test', ...process.argv.slice(2)]]);
});
