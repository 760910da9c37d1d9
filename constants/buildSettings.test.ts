import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { readBuildSettings } from './buildSettings';

beforeEach(() => {
  Object.assign(process.env, parseEnv(readFileSync('dev/sample.env', 'utf8')));
});

test('the built-in center comes from the environment', () => {
  expect(readBuildSettings().center).toMatchObject({ crisisPhone: '109', timezone: 'Asia/Seoul', open: '09:00' });
});

test('a missing variable is named in the error', () => {
  delete process.env.EXPO_PUBLIC_CRISIS_PHONE;
  expect(readBuildSettings).toThrow('EXPO_PUBLIC_CRISIS_PHONE');
});

test('a URL is rejected as the region, so that callables always use TLS', () => {
  process.env.EXPO_PUBLIC_FIREBASE_REGION = 'http://functions.invalid';
  expect(readBuildSettings).toThrow('EXPO_PUBLIC_FIREBASE_REGION');
});
