import { MINUTE } from '@/domain/time';
import { queueMessage } from '@/sync/outbox';

import { SimulatedDevice } from '../support/simulation/SimulatedDevice';
import { SimulatedServer } from '../support/simulation/SimulatedServer';

describe('when a queued message cannot be read at launch', () => {
  let server, device;

  const sendMessage = (body) => queueMessage(device.records, { threadId: 'uid', body }, Date.now());

  beforeEach(async () => {
    jest.useFakeTimers();
    server = new SimulatedServer();
    device = new SimulatedDevice(server);
    await device.launchApp();
    device.setOnline(false);
    await sendMessage('first');
    device.failingStorageMethod = 'multiGet';
    await device.launchApp();
    device.setOnline(true);
    await jest.advanceTimersByTimeAsync(MINUTE);
  });

  afterEach(() => device.killApp());

  test('a new message is rejected while reads still fail', async () => {
    await expect(sendMessage('second')).rejects.toThrow('storageRead');
  });

  test('a new message is sent after it once reads succeed', async () => {
    device.failingStorageMethod = null;
    await sendMessage('second');
    await jest.advanceTimersByTimeAsync(MINUTE);
    expect(server.messages).toMatchObject([{ body: 'first' }, { body: 'second' }]);
  });
});
