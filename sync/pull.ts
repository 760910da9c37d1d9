import type { Changes, Cursor, RecordServer } from '@/api/records';
import type { SyncedKind } from '@/domain/records';
import { createBackoff, createTurns } from '@/utils/async';

import { mergeVersions, type Stores } from './merge';

type Pulling = Stores & { server: RecordServer; onPage: (kind: SyncedKind, changes: Changes) => void };

/** Follows one kind of record from where this device left off, so a launch reads only what has changed. */
export const followChanges = (pulling: Pulling, kind: SyncedKind) => {
  const { notes, server, onPage } = pulling;
  const cursorKey = `cursor/${kind}`;
  const inTurn = createTurns();
  let hangUp = () => {};

  const listen = () => {
    let live = true;
    const giveUp = () => {
      if (!live) return;
      hangUp();
      backoff.fail();
    };

    const take = async (changes: Changes) => {
      if (changes.versions.length > 0) {
        await mergeVersions(pulling, kind, changes.versions);
        // Only after the records are stored. If the app is killed in between, they are merely read again.
        await notes.put(cursorKey, changes.cursor);
      }
      if (!live) return;
      backoff.reset();
      onPage(kind, changes);
      if (changes.full) listen();
    };

    hangUp();
    const onChanges = (changes: Changes) => void inTurn(async () => live && take(changes).catch(giveUp));
    const unsubscribe = server.follow(kind, notes.get<Cursor>(cursorKey), onChanges, giveUp);
    hangUp = () => {
      live = false;
      unsubscribe();
    };
  };
  const backoff = createBackoff(listen);

  listen();
  return () => {
    hangUp();
    backoff.reset();
  };
};
