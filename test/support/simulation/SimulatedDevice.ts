import { createNoteStore } from '@/stores/notes';
import { createRecordStore } from '@/stores/records';
import { createVault } from '@/stores/vault';
import { startRecordSync } from '@/sync/recordSync';

import { createMemoryStorage, identityCipher } from '../memoryServices';
import { SimulatedConnection } from './SimulatedConnection';
import { SimulatedProcess } from './SimulatedProcess';

/** Runs the real vault, record store and sync loop over injectable storage, network and clock faults. */
export class SimulatedDevice {
  /** The storage method that currently rejects, such as 'multiSet'. */
  failingStorageMethod = null;
  process;
  connection;
  records;
  notes;
  sync;
  private isOnline = true;
  private readonly storage = createMemoryStorage();
  private readonly server;
  private readonly clockOffsetMs;

  constructor(server, clockOffsetMs = 0) {
    this.server = server;
    this.clockOffsetMs = clockOffsetMs;
  }

  readClock = () => Date.now() + this.clockOffsetMs;

  /** Kills the current process, if any, and starts a new one on the same storage. */
  async launchApp() {
    this.killApp();
    this.process = new SimulatedProcess();
    this.process.conditions.setState({ online: this.isOnline, link: 'live' });
    this.connection = new SimulatedConnection(this.server, this.process);

    const vault = createVault(this.wrapStorage(this.process), await identityCipher.withKey(), 'uid');
    this.records = createRecordStore(vault, this.readClock);
    this.notes = createNoteStore(vault);
    const names = await vault.names();
    await Promise.all([this.records.open(names), this.notes.open(names)]);

    this.sync = startRecordSync({
      records: this.records,
      notes: this.notes,
      conditions: this.process.conditions,
      server: this.connection.createRecordServer(),
      messages: this.connection.createMessageServer(),
      now: this.readClock
    });
    void this.records.openRest();
  }

  killApp() {
    this.process?.killAfterSteps(0);
    this.sync?.stop();
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    this.connection.dropsAcknowledgements = false;
    this.process.conditions.setState({ online: isOnline });
    this.connection.flushWrites();
  }

  private wrapStorage(process) {
    const wrapMethod =
      (methodName) =>
      (...args) =>
        process.runOperation(() => {
          if (methodName === this.failingStorageMethod) throw new Error(`Injected ${methodName} failure`);
          return this.storage[methodName](...args);
        });
    return Object.fromEntries(Object.keys(this.storage).map((methodName) => [methodName, wrapMethod(methodName)]));
  }
}
