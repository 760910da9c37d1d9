import { Failure } from '@/domain/failure';

/** Models the Firestore SDK in one app process: an in-memory write queue that is resent until acknowledged. */
export class SimulatedConnection {
  /** While true, the server applies the first queued write but its acknowledgement is dropped. */
  dropsAcknowledgements = false;
  private readonly pendingWrites = [];
  private readonly server;
  private readonly process;

  constructor(server, process) {
    this.server = server;
    this.process = process;
  }

  createRecordServer() {
    return {
      now: () => this.runRead(() => Date.now()),
      get: (kind, id) => this.runRead(() => this.server.getVersion(kind, id)),
      put: (kind, version) => this.enqueueWrite(() => this.server.putVersion(kind, version)),
      follow: (kind, cursor, onChanges) => {
        const emitChanges = () => {
          if (this.process.isConnected()) onChanges(this.server.readChanges(kind, cursor));
        };
        this.server.changeListeners.add(emitChanges);
        emitChanges();
        return () => this.server.changeListeners.delete(emitChanges);
      }
    };
  }

  createMessageServer() {
    const { messages } = this.server;
    return {
      has: (id) => this.runRead(() => messages.some(({ clientId }) => clientId === id)),
      send: (clientId, { body }) => {
        // Like `addDoc`: a resend by the SDK targets the same document, but a second call creates another one.
        const document = { clientId, body };
        return this.enqueueWrite(() => {
          if (!messages.includes(document)) messages.push(document);
        });
      }
    };
  }

  flushWrites() {
    while (this.process.isConnected() && this.pendingWrites.length > 0) {
      const { applyWrite, resolve, reject } = this.pendingWrites[0];
      let acknowledgeWrite = resolve;
      try {
        applyWrite();
      } catch (error) {
        acknowledgeWrite = () => reject(error);
      }
      if (this.dropsAcknowledgements) return;
      this.pendingWrites.shift();
      acknowledgeWrite();
    }
  }

  private runRead(readValue) {
    return this.process.runOperation(() => {
      if (!this.process.isConnected()) throw new Failure('unreachable');
      return readValue();
    });
  }

  private enqueueWrite(applyWrite) {
    return this.process.runOperation(
      () =>
        new Promise((resolve, reject) => {
          this.pendingWrites.push({ applyWrite, resolve, reject });
          this.flushWrites();
        })
    );
  }
}
