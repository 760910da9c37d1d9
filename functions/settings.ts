import { centerSchema } from '@/domain/center';
import { heldWordsSchema } from '@/domain/holding';

import { audit } from './lib/audit';
import { centerSettings, db, heldWords } from './lib/db';
import { guarded } from './lib/guard';

export const saveSettings = guarded(
  'manager',
  centerSchema.concat(heldWordsSchema),
  async ({ words, ...center }, caller) => {
    const batch = db.batch();
    batch.set(centerSettings, center).set(heldWords, { words: [...new Set(words.filter(Boolean))] });
    audit(batch, caller, 'settingsChanged');
    await batch.commit();
  }
);
