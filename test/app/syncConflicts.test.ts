import { dosesOn, statusOf } from '@/domain/doses';
import { HOUR, SECOND } from '@/domain/time';
import { logDose } from '@/sync/doseLogging';
import { doseBookOf } from '@/sync/reminders';

import { buildMedicine, parseLocalTime } from '../support/medications';
import { SimulatedDevice } from '../support/simulation/SimulatedDevice';
import { SimulatedServer } from '../support/simulation/SimulatedServer';

let firstDevice, secondDevice;

beforeEach(async () => {
  jest.useFakeTimers({ now: parseLocalTime('2027-01-05T08:00') });
  const server = new SimulatedServer();
  firstDevice = new SimulatedDevice(server);
  secondDevice = new SimulatedDevice(server);
  await firstDevice.launchApp();
  await secondDevice.launchApp();
});

afterEach(() => {
  firstDevice.killApp();
  secondDevice.killApp();
});

test('a dose taken offline replaces “missed” on the other device', async () => {
  const getStatus = ({ records }) => statusOf(dosesOn(doseBookOf(records), '2027-01-05')[0], Date.now());
  await firstDevice.records.save('medications', 'medicine', buildMedicine());
  await jest.advanceTimersByTimeAsync(SECOND);
  firstDevice.setOnline(false);
  await logDose(firstDevice.records, 'medicine', '2027-01-05T08:00', 'taken');
  await jest.advanceTimersByTimeAsync(3 * HOUR);
  expect(getStatus(secondDevice)).toBe('missed');

  firstDevice.setOnline(true);
  await jest.advanceTimersByTimeAsync(SECOND);
  expect([firstDevice, secondDevice].map(getStatus)).toEqual(['taken', 'taken']);
});

describe('two edits of one diary entry', () => {
  const saveText = async ({ records }, body) => {
    await records.save('diary', 'entry', { body });
    await jest.advanceTimersByTimeAsync(SECOND);
  };
  const reconnectFirstDevice = async () => {
    firstDevice.setOnline(true);
    await jest.advanceTimersByTimeAsync(SECOND);
  };
  const getFirstDeviceTexts = () => ({
    entry: firstDevice.records.shelf('diary').get('entry').content.body,
    drafts: Object.values(firstDevice.notes.state.getState()).flatMap((note) => (note.overruled ? note.body : []))
  });

  beforeEach(() => saveText(firstDevice, 'Original'));

  test('an earlier offline edit loses and is kept as a draft', async () => {
    firstDevice.setOnline(false);
    await saveText(firstDevice, 'Earlier');
    await saveText(secondDevice, 'Later');
    await reconnectFirstDevice();
    expect(getFirstDeviceTexts()).toEqual({ entry: 'Later', drafts: ['Earlier'] });
  });

  test('a later offline edit wins and keeps the text that it replaces as a draft', async () => {
    firstDevice.setOnline(false);
    await saveText(secondDevice, 'Earlier');
    await saveText(firstDevice, 'Later');
    await reconnectFirstDevice();
    expect(getFirstDeviceTexts()).toEqual({ entry: 'Later', drafts: ['Earlier'] });
  });

  test('sequential edits create no draft', async () => {
    await saveText(secondDevice, 'Earlier');
    await saveText(firstDevice, 'Later');
    expect(getFirstDeviceTexts()).toEqual({ entry: 'Later', drafts: [] });
  });
});
