import {
  type DocumentReference,
  FieldValue,
  type Query,
  type QueryDocumentSnapshot,
  type Transaction
} from 'firebase-admin/firestore';

import type { DeletionRequest } from '@/domain/account';
import type { Post, Reaction } from '@/domain/challenge';

import { codeFor, codePurposes } from './codes';
import * as store from './db';
import { unresolvedReports, writeReview } from './reviews';

const { db, posts, cheers, reports } = store;
const PAGE = 300;

/** Works through a query until it is empty. `take` must change each document so that it no longer matches. */
const drain = async (query: Query, take: (transaction: Transaction, page: QueryDocumentSnapshot[]) => unknown) => {
  for (let size = PAGE; size === PAGE;)
    size = await db.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(query.limit(PAGE));
      if (docs.length > 0) await take(transaction, docs);
      return docs.length;
    });
};

const deleteAll = (query: Query) => drain(query, (transaction, page) => page.map(({ ref }) => transaction.delete(ref)));

// The default BulkWriter is throttled to 500 deletes per second, a ramp-up that one account's data does not need.
const deleteRecursively = (reference: DocumentReference) =>
  db.recursiveDelete(reference, db.bulkWriter({ throttling: false }));

const blank = (query: Query, field: string) =>
  drain(query, (transaction, page) => page.map(({ ref }) => transaction.update(ref, { [field]: null })));

/** The link to the author goes last, since that is how an interrupted run finds the post again. */
export const erasePost = async (postId: string) => {
  await db.batch().delete(posts.doc(postId)).delete(store.reviews.doc(postId)).commit();
  await deleteAll(cheers.where('postId', '==', postId));
  await deleteAll(reports.where('postId', '==', postId));
  await store.postAuthors.doc(postId).delete();
};

const postsOf = (transaction: Transaction, reactions: QueryDocumentSnapshot[]) =>
  transaction.getAll(...reactions.map((reaction) => posts.doc((reaction.data() as Reaction).postId)));

const eraseCheers = (uid: string) =>
  drain(cheers.where('userId', '==', uid), async (transaction, page) => {
    for (const post of await postsOf(transaction, page))
      if (post.exists) transaction.update(post.ref, { cheerCount: FieldValue.increment(-1) });
    for (const { ref } of page) transaction.delete(ref);
  });

const eraseReports = (uid: string) =>
  drain(reports.where('userId', '==', uid), async (transaction, page) => {
    const reported = (await postsOf(transaction, page)).flatMap((post) => store.dataOf<Post>(post) ?? []);
    const open = await Promise.all(reported.map(({ id }) => unresolvedReports(transaction, id)));
    reported.forEach((post, index) =>
      writeReview(transaction, post, open[index]?.filter(({ userId }) => userId !== uid) ?? [])
    );
    for (const { ref } of page) transaction.delete(ref);
  });

/** Erases all that the server holds of a person. Every step can be run again, so an interrupted run is simply repeated. */
export const erasePerson = async ({ id: uid, email }: DeletionRequest) => {
  const steps = [
    () => store.auth.deleteUser(uid).catch(store.ifNoSuchLogin),
    async () => {
      for (const { id } of (await store.postAuthors.where('userId', '==', uid).get()).docs) await erasePost(id);
    },
    () => eraseCheers(uid),
    () => eraseReports(uid),
    () => deleteRecursively(store.threads.doc(uid)),
    () => Promise.all(codePurposes.map((purpose) => codeFor(purpose, email).delete())),
    () => deleteRecursively(store.users.doc(uid)),
    // What a former counselor wrote belongs to the members' threads and stays, without its sender.
    () => blank(db.collectionGroup('messages').where('senderId', '==', uid), 'senderId'),
    () => blank(store.auditLog.where('actor.id', '==', uid), 'actor'),
    () => blank(store.auditLog.where('subject.id', '==', uid), 'subject')
  ];
  for (const [index, step] of steps.entries()) {
    await step();
    await store.deletionRequests.doc(uid).update({ progress: (index + 1) / steps.length });
  }
};
