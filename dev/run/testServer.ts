import { withEmulators } from './emulators';
import { script } from './shell';

script(() =>
  withEmulators([['jest', '--config', 'test/jest.server.config.js', '--runInBand', ...process.argv.slice(2)]])
);
