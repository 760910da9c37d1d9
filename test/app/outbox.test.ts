import { MINUTE } from '@/domain/time';
import { queueMessage } from '@/sync/outbox';

import { SimulatedDevice } from '../support/simulation/SimulatedDevice';
import { SimulatedServer } from '../support/simulation/SimulatedServer';

let server, device;

const sendMessage = async (body) => {
  await queueMessage(device.records, { threadId: 'uid', body }, Date.now());
  await jest.advanceTimersByTimeAsync(MINUTE);
};

const getStoredBodies = () => server.messages.map(({ body }) => body);

beforeEach(async () => {
  jest.useFakeTimers();
  server = new SimulatedServer();
  device = new SimulatedDevice(server);
  await device.launchApp();
});

afterEach(() => device.killApp());

test('a message is marked failed after a minute without an acknowledgement', async () => {
  device.connection.dropsAcknowledgements = true;
  await sendMessage('first');
  expect([...device.records.shelf('outbox').values()]).toMatchObject([{ state: 'failed' }]);
});

test('a timed-out message is not overtaken after the delivery before it fails', async () => {
  device.connection.dropsAcknowledgements = true;
  await sendMessage('first');
  await sendMessage('second');
  device.failingStorageMethod = 'multiRemove';
  device.setOnline(true);
  await jest.advanceTimersByTimeAsync(MINUTE);

  device.failingStorageMethod = null;
  await sendMessage('third');
  expect(getStoredBodies()).toEqual(['first', 'second', 'third']);
});

test('a timed-out message that is deleted before its delivery starts is not sent', async () => {
  device.connection.dropsAcknowledgements = true;
  await sendMessage('first');
  await sendMessage('second');
  const [, secondId] = device.records.shelf('outbox').keys();
  await device.records.forget('outbox', secondId);

  device.setOnline(true);
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(getStoredBodies()).toEqual(['first']);
});

describe('when a queued message cannot be read at launch', () => {
  beforeEach(async () => {
    device.setOnline(false);
    await sendMessage('first');
    device.failingStorageMethod = 'multiGet';
    await device.launchApp();
    device.setOnline(true);
    await jest.advanceTimersByTimeAsync(MINUTE);
  });

  test('a new message is rejected while reads still fail', async () => {
    await expect(sendMessage('second')).rejects.toThrow('storageRead');
  });

  test('a new message is sent after it once reads succeed', async () => {
    device.failingStorageMethod = null;
    await sendMessage('second');
    expect(getStoredBodies()).toEqual(['first', 'second']);
  });
});
