import { runWithEmulators } from './emulators';
import { script } from './shell';

script(() =>
  runWithEmulators([['jest', '--config', 'test/jest.server.config.js', '--runInBand', ...process.argv.slice(2)]])
);
