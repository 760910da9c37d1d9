import { runWithEmulators } from './emulators';
import { script } from './shell';

// Functions that a test runs in-process read the same parameters as the Functions emulator.
const NODE_ARGS = ['--env-file=functions/.env.local', '--env-file=functions/.secret.local'];
const JEST_ARGS = ['--config', 'test/jest.server.config.js', '--runInBand', ...process.argv.slice(2)];

script(() => runWithEmulators([['node', ...NODE_ARGS, 'node_modules/.bin/jest', ...JEST_ARGS]]));
