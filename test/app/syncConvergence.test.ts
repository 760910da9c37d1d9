import * as fc from 'fast-check';

import { DAY, MINUTE, SECOND } from '@/domain/time';
import { queueMessage } from '@/sync/outbox';

import { flushPromises } from '../support/flushPromises';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';
import { SimulatedDevice } from '../support/simulation/SimulatedDevice';
import { SimulatedServer } from '../support/simulation/SimulatedServer';

const CLOCK_OFFSETS_MS = [-DAY, 0, DAY];
const RECORD_IDS = ['a', 'b', 'c'];
const TIMEOUT_MS = 30 * MINUTE;

const buildCommandArbitrary = (type, weight, fields = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), deviceIndex: fc.nat(CLOCK_OFFSETS_MS.length - 1), ...fields })
});

const commandArbitrary = fc.oneof(
  buildCommandArbitrary('save', 5, { id: fc.constantFrom(...RECORD_IDS) }),
  buildCommandArbitrary('delete', 2, { id: fc.constantFrom(...RECORD_IDS) }),
  buildCommandArbitrary('send', 4),
  buildCommandArbitrary('setOnline', 3, { isOnline: fc.boolean() }),
  buildCommandArbitrary('dropAcknowledgements', 1),
  buildCommandArbitrary('failStorage', 2, {
    methodName: fc.constantFrom(null, null, 'multiGet', 'multiSet', 'multiRemove')
  }),
  buildCommandArbitrary('kill', 2, { stepCount: fc.nat(14) }),
  buildCommandArbitrary('exceedTimeout', 1)
);
const historyArbitrary = fc.array(commandArbitrary, { maxLength: 50, size: 'max' });

const advanceTime = async (durationMs) => {
  await flushPromises();
  jest.advanceTimersByTime(durationMs);
  await flushPromises();
};

/** Executes `command`. A write is appended to `writeLog`, and `isConfirmed` once the app would show it as saved. */
const runCommand = (command, device, writeLog) => {
  const body = `${command.deviceIndex}:${writeLog.length}`;
  const logWrite = (promise, writtenBody) => {
    const write = { ...command, body: writtenBody, isConfirmed: false };
    writeLog.push(write);
    promise.then(
      () => (write.isConfirmed = true),
      () => {}
    );
  };

  switch (command.type) {
    case 'save':
      return logWrite(device.records.save('diary', command.id, { body }), body);
    case 'delete':
      return logWrite(device.records.remove('diary', [command.id]), undefined);
    case 'send':
      return logWrite(queueMessage(device.records, { threadId: 'uid', body }, device.readClock()), body);
    case 'setOnline':
      return device.setOnline(command.isOnline);
    case 'dropAcknowledgements':
      device.connection.dropsAcknowledgements = true;
      return;
    case 'failStorage':
      device.failingStorageMethod = command.methodName;
      return;
    case 'kill':
      return device.process.killAfterSteps(command.stepCount);
    case 'exceedTimeout':
      return jest.advanceTimersByTime(MINUTE);
  }
};

/** Removes all faults and lets retries run. A device is relaunched only if it was killed or could not read a record. */
const recoverDevices = async (devices) => {
  for (const device of devices) {
    device.failingStorageMethod = null;
    device.setOnline(false);
    device.setOnline(true);
  }
  for (let round = 0; round < 5; round++) {
    for (const device of devices) {
      const hasReadFaults = device.records.state.getState().faults.length > 0;
      if (!device.process.isAlive() || hasReadFaults) await device.launchApp();
    }
    await advanceTime(MINUTE);
  }
};

const runHistory = async (commands) => {
  const server = new SimulatedServer();
  const devices = CLOCK_OFFSETS_MS.map((offsetMs) => new SimulatedDevice(server, offsetMs));
  const writeLog = [];
  for (const device of devices) await device.launchApp();

  for (const command of commands) {
    const device = devices[command.deviceIndex];
    if (!device.process.isAlive()) await device.launchApp();
    runCommand(command, device, writeLog);
    await advanceTime(SECOND);
  }

  await recoverDevices(devices);
  for (const device of devices) device.killApp();
  jest.clearAllTimers();
  return { server, devices, writeLog };
};

const assertForAllHistories = (checkOutcome) =>
  fc.assert(
    fc.asyncProperty(historyArbitrary, async (commands) => checkOutcome(await runHistory(commands))),
    PROPERTY_OPTIONS
  );

jest.useFakeTimers({ now: Date.parse('2027-01-05T00:00Z') });
jest.setTimeout(TIMEOUT_MS);

test('property: three devices converge on the server’s versions', () =>
  assertForAllHistories(({ server, devices }) => {
    for (const id of RECORD_IDS) {
      const version = server.getVersion('diary', id);
      const expected = version && { ...version, state: 'synced' };
      for (const device of devices) expect(device.records.shelf('diary').get(id)).toEqual(expected);
    }
  }));

test('property: only a later write replaces a confirmed save or deletion', () =>
  assertForAllHistories(({ server, writeLog }) => {
    for (const id of RECORD_IDS) {
      const initialState = { body: undefined, isConfirmed: true };
      const writes = [initialState, ...writeLog.filter((write) => write.id === id)];
      const candidates = writes.slice(writes.findLastIndex(({ isConfirmed }) => isConfirmed));
      expect(candidates.map(({ body }) => body)).toContain(server.getVersion('diary', id)?.content?.body);
    }
  }));

test('property: each confirmed message is stored once, in the order it was sent', () =>
  assertForAllHistories(({ server, devices, writeLog }) => {
    for (const deviceIndex of devices.keys()) {
      const storedBodies = server.messages.map(({ body }) => body).filter((body) => body.startsWith(`${deviceIndex}:`));
      const expectedBodies = writeLog
        .filter((write) => write.type === 'send' && write.deviceIndex === deviceIndex)
        .filter(({ isConfirmed, body }) => isConfirmed || storedBodies.includes(body))
        .map(({ body }) => body);
      expect(storedBodies).toEqual(expectedBodies);
    }
  }));
