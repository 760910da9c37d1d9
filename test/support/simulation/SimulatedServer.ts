import { Failure } from '@/domain/failure';
import { MINUTE } from '@/domain/time';

// Small, so that short histories exercise pagination.
const PAGE_SIZE = 2;

/** Models the Firestore behavior that sync depends on. test/rules verifies the same conditions on the real rules. */
export class SimulatedServer {
  readonly messages = [];
  readonly changeListeners = new Set<() => void>();
  /** Ordered by `sequence`, which stands for the server timestamp `syncedAt`. */
  private documents = [];
  private nextSequence = 1;

  getVersion(kind, id) {
    return this.documents.find((document) => document.kind === kind && document.version.id === id)?.version;
  }

  putVersion(kind, { id, content, updatedAt }) {
    const existing = this.getVersion(kind, id);
    const isStale = existing !== undefined && updatedAt < existing.updatedAt;
    if (isStale || updatedAt > Date.now() + 5 * MINUTE) throw new Failure('notAllowed');

    this.documents = this.documents.filter(({ version }) => version !== existing);
    this.documents.push({ kind, sequence: this.nextSequence++, version: { id, content, updatedAt } });
    this.notifyListeners();
  }

  readChanges(kind, cursor) {
    const page = this.documents
      .filter((document) => document.kind === kind && document.sequence > (cursor?.seconds ?? 0))
      .slice(0, PAGE_SIZE);
    return {
      versions: page.map(({ version }) => version),
      cursor: { seconds: page.at(-1)?.sequence },
      full: page.length === PAGE_SIZE
    };
  }

  notifyListeners() {
    for (const listener of [...this.changeListeners]) listener();
  }
}
