import { mailTo } from '@/dev/run/mailCatcher';
import { dataOf, listOf, messagesOf, users } from '@/functions/lib/db';

export const readDocument = async (reference) => dataOf(await reference.get());
export const readDocuments = async (query) => listOf(await query.get());

/** Returns the six-digit code in the most recent mail to `email`. */
export const readLatestCode = (email) => mailTo(email).at(-1)?.text.match(/\d{6}/)?.[0];

/** Returns the `content` of each document in `users/{uid}/{kind}`, excluding tombstones. */
export const readServerRecords = async (user, kind) => {
  const documents = await readDocuments(users.doc(user.id).collection(kind));
  return documents.flatMap(({ content }) => content ?? []);
};

export const readServerMessages = (member) => readDocuments(messagesOf(member.id).orderBy('sentAt'));
