import type { Transaction } from 'firebase-admin/firestore';

import type { Post, Report, Review } from '@/domain/challenge';

import { listOf, reports, reviews } from './db';

export const reactionId = (postId: string, userId: string) => `${postId}_${userId}`;

export const unresolvedReports = async (transaction: Transaction, postId: string) =>
  listOf<Report>(await transaction.get(reports.where('postId', '==', postId).where('resolved', '==', false)));

/** Keeps the staff queue in step with a post: it is there while it is hidden or has unresolved reports. */
export const writeReview = (transaction: Transaction, post: Post, unresolved: Report[]) => {
  const { id, authorAlias, text, status, heldFor, createdAt } = post;
  if (status === 'removed' || (status === 'visible' && unresolved.length === 0))
    return void transaction.delete(reviews.doc(id));

  const review: Omit<Review, 'id'> = {
    authorAlias,
    text,
    status,
    heldFor,
    reports: unresolved.map((report) => ({ reason: report.reason, text: report.text })),
    worried: unresolved.some(({ reason }) => reason === 'worried'),
    since: unresolved.length > 0 ? Math.min(...unresolved.map((report) => report.createdAt)) : createdAt
  };
  transaction.set(reviews.doc(id), review);
};
