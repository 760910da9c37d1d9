import { doc } from 'firebase/firestore';

import type { Center } from '@/domain/center';

import { callable } from './call';
import { watchDocument } from './watch';

export const watchCenter = () => watchDocument<Center>((db) => doc(db, 'center', 'settings'));

export const watchHeldWords = () => watchDocument<{ words: string[] }>((db) => doc(db, 'center', 'heldWords'));

export const saveSettings = callable<Center & { words: string[] }>('saveSettings');
