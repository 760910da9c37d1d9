import { exportServerData } from '@/api/account';
import { type Kind, kinds } from '@/domain/records';
import { dateAt } from '@/domain/time';
import { canSync } from '@/stores/conditions';
import { savedOn } from '@/stores/recordViews';

import type { Runtime } from './runtime';
import type { Account } from './session';

/** Hands everything that the person has stored to the share sheet, as one file. Says whether that was all of it. */
export const exportEverything = async (
  { services, conditions }: Runtime,
  { records, notes, profile, sync }: Account,
  onProgress: (fraction: number) => void
) => {
  onProgress(0.1);
  await records.openRest();
  onProgress(0.4);
  // Their own records are on the device, so they export even when the server can't be asked.
  const server = canSync(conditions.getState()) ? await exportServerData(services.backend).catch(() => null) : null;
  onProgress(0.8);

  const complete =
    server !== null && sync.firstSync.getState().behind.length === 0 && records.state.getState().faults.length === 0;
  const contents = {
    format: 1,
    exportedAt: Date.now(),
    complete,
    profile: profile.getState(),
    ...Object.fromEntries(kinds.map((kind) => [kind, savedOn<Kind>(records.shelf(kind))])),
    drafts: Object.fromEntries(Object.entries(notes.state.getState()).filter(([key]) => key.startsWith('draft/'))),
    ...server
  };
  await services.shareJson(`ondol-${dateAt(Date.now())}.json`, JSON.stringify(contents, null, 2));
  return complete;
};
