import { createStore } from 'zustand/vanilla';

import type { MessageServer } from '@/api/chat';
import type { Changes, RecordServer } from '@/api/records';
import { kinds, type SyncedKind, syncedKinds } from '@/domain/records';
import { canSync, type Conditions } from '@/stores/conditions';
import { inState } from '@/stores/recordViews';
import { createChore } from '@/utils/async';

import { mergeVersions, type Stores } from './merge';
import { createSender } from './outbox';
import { followChanges } from './pull';
import { answered, pushWaitingRecords } from './push';

const RESTORED = 'restored';

type Syncing = Stores & { server: RecordServer; messages: MessageServer; conditions: Conditions; now: () => number };

/** Keeps this device's records and the server's alike, whenever the server can be reached. */
export const startRecordSync = (syncing: Syncing) => {
  const { records, notes, server, conditions } = syncing;
  let stopped = false;
  let followers: (() => void)[] = [];
  const isReady = () => !stopped && canSync(conditions.getState());

  /** How far a new device has got with fetching what the account already holds. */
  const firstSync = createStore(() => ({ behind: notes.get(RESTORED) ? [] : [...syncedKinds], received: 0 }));
  const onPage = (kind: SyncedKind, { versions, full }: Changes) => {
    const { behind, received } = firstSync.getState();
    if (!behind.includes(kind)) return;
    const left = behind.filter((other) => full || other !== kind);
    firstSync.setState({ behind: left, received: received + versions.length });
    // If this isn't stored, the next launch only shows its progress once more.
    if (left.length === 0) notes.put(RESTORED, true).catch(() => {});
  };

  /** A job that first gives failed records another turn, if that has been asked for. */
  const sending = (among: readonly (typeof kinds)[number][], send: () => Promise<void>) => {
    let retryWanted = false;
    const chore = createChore(async () => {
      for (const kind of retryWanted ? among : []) {
        const ids = inState(records.shelf(kind), 'failed').map(({ id }) => id);
        await records.change(kind, ids, (record) =>
          record?.state === 'failed' ? { ...record, state: 'waiting' } : record
        );
      }
      retryWanted = false;
      if (isReady()) await send();
    });
    const retry = () => {
      retryWanted = true;
      return chore.run();
    };
    return { ...chore, retry };
  };
  const chores = [
    sending(syncedKinds, () => pushWaitingRecords({ ...syncing, isReady })),
    sending(['outbox'], createSender({ ...syncing, isReady }))
  ];
  const retry = async () => void (await Promise.all(chores.map((chore) => chore.retry())));

  const adjust = () => {
    for (const stop of followers) stop();
    followers = isReady() ? syncedKinds.map((kind) => followChanges({ ...syncing, onPage }, kind)) : [];
    if (isReady()) void retry();
  };

  const subscriptions = [
    conditions.subscribe((now, before) => canSync(now) !== canSync(before) && adjust()),
    records.state.subscribe((state, previousState) => {
      if (state.loaded && !previousState.loaded) void retry();
      // Changes to `faults` are ignored: a job that fails on a read would otherwise restart without its backoff.
      if (kinds.some((kind) => state[kind] !== previousState[kind])) for (const chore of chores) void chore.run();
    })
  ];
  adjust();

  return {
    firstSync,

    /** Tries everything unsynced now, failed records too, and settles when that try has ended. */
    retry,

    /** Reads again what could not be read, and replaces what is damaged with the server's copy. */
    repair: async () => {
      await records.openRest();
      for (const { kind, id } of records.state.getState().faults) {
        const copy = kind === 'outbox' ? undefined : await answered(server.get(kind, id));
        // With no copy, a change that changes nothing still sets the damaged bytes aside.
        await (copy && kind !== 'outbox'
          ? mergeVersions(syncing, kind, [copy])
          : records.change(kind, [id], () => undefined));
      }
    },

    stop: () => {
      stopped = true;
      for (const stop of [...subscriptions, ...followers, ...chores.map((chore) => chore.stop)]) stop();
    }
  };
};
