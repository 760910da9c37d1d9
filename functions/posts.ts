import { randomInt } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';
import { boolean, object } from 'yup';

import { aliasWords, type Post, postSchema, type Reaction } from '@/domain/challenge';
import { idField } from '@/domain/fields';
import { holdCause } from '@/domain/holding';

import { spendAllowance } from './lib/allowance';
import { cheers, dataOf, db, heldWords, postAuthors, posts, users } from './lib/db';
import { erasePost } from './lib/erasing';
import { activeProfile, guarded, noInput, refusal } from './lib/guard';
import { reactionId, unresolvedReports, writeReview } from './lib/reviews';

const MOST_BLOCKS = 1000;

const pick = (words: readonly string[]) => words[randomInt(words.length)];

/** Accepting the community rules is what gives a person their alias. */
export const acceptRules = guarded('anyone', noInput, (_, { id }) =>
  db.runTransaction(async (transaction) => {
    let { alias } = await activeProfile(id, transaction);
    while (!alias) {
      const candidate = [pick(aliasWords.qualities), pick(aliasWords.creatures), randomInt(10, 10_000)].join('-');
      if ((await transaction.get(users.where('alias', '==', candidate).limit(1))).empty) alias = candidate;
    }
    transaction.update(users.doc(id), { alias });
  })
);

/** Creates or edits. The id is made on the device, so a repeated call finds its post and changes nothing. */
export const savePost = guarded('anyone', postSchema, async ({ id, category, text }, { id: userId, alias, barred }) => {
  if (!alias) throw refusal('rulesFirst');
  if (barred) throw refusal('barred');
  const cause = holdCause(text, dataOf<{ words: string[] }>(await heldWords.get())?.words ?? []);

  return db.runTransaction(async (transaction) => {
    const before = dataOf<Post>(await transaction.get(posts.doc(id)));
    if (before && (before.authorAlias !== alias || before.status === 'removed')) throw refusal('notAllowed');
    if (before?.text === text && before.category === category) return before.status;
    const unresolved = before ? await unresolvedReports(transaction, id) : [];
    await spendAllowance(transaction, userId, 'posts');

    // Words that staff have already restored are not held a second time.
    const held = before?.text === text ? null : cause;
    const post: Omit<Post, 'id'> = {
      authorAlias: alias,
      category,
      text,
      cheerCount: before?.cheerCount ?? 0,
      createdAt: before?.createdAt ?? Date.now(),
      status: held ? 'hidden' : (before?.status ?? 'visible'),
      heldFor: held ?? before?.heldFor ?? null
    };
    transaction.set(posts.doc(id), post).set(postAuthors.doc(id), { userId });
    writeReview(transaction, { ...post, id }, unresolved);
    return post.status;
  });
});

export const deletePost = guarded('anyone', object({ postId: idField() }), async ({ postId }, caller) => {
  const author = await postAuthors.doc(postId).get();
  if (!author.exists) return;
  if (author.get('userId') !== caller.id) throw refusal('notAllowed');
  await erasePost(postId);
});

const cheerSchema = object({ postId: idField(), on: boolean().required() });

export const setCheer = guarded('anyone', cheerSchema, async ({ postId, on }, { id: userId }) => {
  const post = dataOf<Post>(await posts.doc(postId).get());
  if (post?.status !== 'visible') throw refusal('gone');

  // The transaction reads only the cheer. If it read the count too, simultaneous cheers would abort each other.
  await db.runTransaction(async (transaction) => {
    const { exists, ref } = await transaction.get(cheers.doc(reactionId(postId, userId)));
    if (exists === on) return;
    const cheer: Reaction = { postId, userId, postCreatedAt: post.createdAt, createdAt: Date.now() };
    if (on) transaction.create(ref, cheer);
    else transaction.delete(ref);
    transaction.update(posts.doc(postId), { cheerCount: FieldValue.increment(on ? 1 : -1) });
  });
});

const blockSchema = object({ alias: idField(), on: boolean().required() });

export const setBlocked = guarded('anyone', blockSchema, async ({ alias, on }, caller) => {
  if (alias === caller.alias || (on && caller.blockedAliases.length >= MOST_BLOCKS)) throw refusal('invalid');
  await users
    .doc(caller.id)
    .update({ blockedAliases: on ? FieldValue.arrayUnion(alias) : FieldValue.arrayRemove(alias) });
});
