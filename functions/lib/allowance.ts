import type { Transaction } from 'firebase-admin/firestore';

import { HOUR } from '@/domain/time';

import { dataOf, users } from './db';
import { refusal } from './guard';

// Well above what a person does by hand.
const AN_HOUR = { posts: 20, reports: 30 };

/** Counts one use, or refuses. It reads and then writes, so it comes after a transaction's other reads. */
export const spendAllowance = async (transaction: Transaction, uid: string, use: keyof typeof AN_HOUR) => {
  const record = users.doc(uid).collection('allowances').doc(use);
  const earlier = dataOf<{ usedAt: number[] }>(await transaction.get(record));
  const recent = earlier?.usedAt.filter((at) => at > Date.now() - HOUR) ?? [];
  if (recent.length >= AN_HOUR[use]) throw refusal('tooOften');
  transaction.set(record, { usedAt: [...recent, Date.now()] });
};
