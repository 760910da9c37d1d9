import { ports } from '../project';
import { runWithEmulators } from './emulators';
import { script } from './shell';

const lan = process.argv.includes('--lan');
// Only a phone needs Expo's QR code and its debugger, which Expo would otherwise download.
if (!lan) process.env.EXPO_UNSTABLE_HEADLESS = '1';

const serveApp = [
  'npm',
  'start',
  '--workspace',
  'dev',
  '--',
  '--port',
  String(ports.app),
  lan ? '--lan' : '--localhost'
];

script(() => runWithEmulators([['tsx', 'dev/sample/seed.ts'], serveApp], { lan }));
