import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sampleSettings from '@/dev/sample/center.json';

import { builtInQuestionnaires } from './builtIn';
import { readQuestionnaireFile, readSettingsFile } from './files';

const tempDirectory = mkdtempSync(join(tmpdir(), 'ondol-'));
afterAll(() => rmSync(tempDirectory, { recursive: true }));

const writeTempFile = (content) => {
  const path = join(tempDirectory, 'input.json');
  writeFileSync(path, content);
  return path;
};

describe('readSettingsFile', () => {
  test('accepts a byte order mark and CRLF line endings', () => {
    const content = `\ufeff${JSON.stringify(sampleSettings, null, 2).replaceAll('\n', '\r\n')}`;
    expect(readSettingsFile(writeTempFile(content))).toEqual(sampleSettings);
  });

  test('rejects UTF-16 and names the expected encoding', () => {
    const content = Buffer.from(`\ufeff${JSON.stringify(sampleSettings)}`, 'utf16le');
    expect(() => readSettingsFile(writeTempFile(content))).toThrow('UTF-8');
  });

  test.each([
    [{ crisisPhone: undefined }, 'crisisPhone: This is needed.'],
    [{ holidays: ['01/03/2027'] }, 'Day and month could be either way round'],
    [{ close: '08:00' }, 'Closing must be later than opening.'],
    [{ holiday: [] }, 'Unknown field: holiday']
  ])('rejects %j with its cause', (changes, expectedMessage) => {
    const path = writeTempFile(JSON.stringify({ ...sampleSettings, ...changes }));
    expect(() => readSettingsFile(path)).toThrow(expectedMessage);
  });
});

describe('readQuestionnaireFile', () => {
  const depression = builtInQuestionnaires.find(({ type }) => type === 'depression');
  const [firstBand, ...otherBands] = depression.bands;

  test.each([
    ['no band holds a score of 4', { bands: [{ ...firstBand, max: 3 }, ...otherBands] }],
    ['2 bands hold a score of 5', { bands: [{ ...firstBand, max: 5 }, ...otherBands] }],
    ['needs its self-harm item', { items: depression.items.map((item) => ({ ...item, crisis: false })) }]
  ])('rejects a file with the message “%s”', (expectedMessage, changes) => {
    const path = writeTempFile(JSON.stringify({ ...depression, ...changes }));
    expect(() => readQuestionnaireFile(path)).toThrow(expectedMessage);
  });
});
