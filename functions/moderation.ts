import { object, string } from 'yup';

import { type Post, type Report, reportReasons, REPORTS_TO_HIDE, verdicts } from '@/domain/challenge';
import { idField } from '@/domain/fields';

import { spendAllowance } from './lib/allowance';
import { audit } from './lib/audit';
import { dataOf, db, postAuthors, posts, reports, reviews, users } from './lib/db';
import { guarded, refusal } from './lib/guard';
import { reactionId, unresolvedReports, writeReview } from './lib/reviews';

const reportSchema = object({ postId: idField(), reason: string().required().oneOf(reportReasons) });

export const reportPost = guarded('anyone', reportSchema, ({ postId, reason }, { id: userId, alias }) =>
  db.runTransaction(async (transaction) => {
    const earlier = await transaction.get(reports.doc(reactionId(postId, userId)));
    if (earlier.exists) return;
    const post = dataOf<Post>(await transaction.get(posts.doc(postId)));
    // A report carries the post's text back to its reporter, so only a post that they may read can be reported.
    if (post?.status !== 'visible') throw refusal('gone');
    if (post.authorAlias === alias) throw refusal('notAllowed');
    const others = await unresolvedReports(transaction, postId);
    await spendAllowance(transaction, userId, 'reports');

    const { text, createdAt: postCreatedAt } = post;
    const report: Report = { postId, userId, postCreatedAt, createdAt: Date.now(), reason, text, resolved: false };
    const status = others.length + 1 >= REPORTS_TO_HIDE ? 'hidden' : 'visible';
    transaction.create(earlier.ref, report);
    if (status === 'hidden') transaction.update(posts.doc(postId), { status });
    writeReview(transaction, { ...post, status }, [...others, report]);
  })
);

const verdictSchema = object({
  postId: idField(),
  verdict: string().required().oneOf(verdicts),
  /** What the moderator read. */
  text: string().defined()
});

const AUDITED_AS = { restore: 'postRestored', remove: 'postRemoved', bar: 'authorBarred' } as const;

export const reviewPost = guarded('staff', verdictSchema, ({ postId, verdict, text }, caller) =>
  db.runTransaction(async (transaction) => {
    const [review, author] = await transaction.getAll(reviews.doc(postId), postAuthors.doc(postId));
    if (!review?.exists || !author) throw refusal('gone');
    if (verdict === 'restore' && review.get('text') !== text) throw refusal('postChanged');

    for (const { userId } of await unresolvedReports(transaction, postId))
      transaction.update(reports.doc(reactionId(postId, userId)), { resolved: true });
    transaction.update(posts.doc(postId), { status: verdict === 'restore' ? 'visible' : 'removed', heldFor: null });
    transaction.delete(review.ref);
    if (verdict === 'bar') transaction.update(users.doc(author.get('userId') as string), { barred: true });
    audit(transaction, caller, AUDITED_AS[verdict], { itemId: postId });
  })
);
