import { collection, limit, orderBy, query } from 'firebase/firestore';

import type { Questionnaire } from '@/domain/questionnaire';
import type { CheckupResult } from '@/domain/scoring';

import { watchList } from './watch';

export const watchQuestionnaires = () => watchList<Questionnaire>((db) => collection(db, 'questionnaires'));

/** A deleted result has no `takenAt`, so this order leaves it out. */
export const watchSharedResults = (memberId: string, count: number) =>
  watchList<{ id: string; content: CheckupResult }>((db) =>
    query(collection(db, 'users', memberId, 'results'), orderBy('content.takenAt', 'desc'), limit(count))
  );
