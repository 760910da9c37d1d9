import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { type DocumentSnapshot, getFirestore, type QuerySnapshot, Timestamp } from 'firebase-admin/firestore';

const app = initializeApp();

export const auth = getAuth(app);
export const db = getFirestore(app);

export const users = db.collection('users');
export const threads = db.collection('threads');
export const posts = db.collection('posts');
export const postAuthors = db.collection('postAuthors');
export const cheers = db.collection('cheers');
export const reports = db.collection('reports');
export const reviews = db.collection('reviews');
export const periodicals = db.collection('periodicals');
export const questionnaires = db.collection('questionnaires');
export const callbacks = db.collection('callbacks');
export const deletionRequests = db.collection('deletionRequests');
export const auditLog = db.collection('auditLog');
export const codes = db.collection('codes');
export const centerSettings = db.doc('center/settings');
export const heldWords = db.doc('center/heldWords');

export const messagesOf = (memberId: string) => threads.doc(memberId).collection('messages');

/** A document as the model types describe it: with its id, and with times as numbers. */
export const dataOf = <T>(snapshot: DocumentSnapshot | undefined) => {
  if (!snapshot?.exists) return undefined;
  const data: Record<string, unknown> = { ...snapshot.data(), id: snapshot.id };
  for (const [name, value] of Object.entries(data)) if (value instanceof Timestamp) data[name] = value.toMillis();
  return data as T;
};

export const listOf = <T>({ docs }: QuerySnapshot) => docs.map((snapshot) => dataOf<T>(snapshot) as T);

/** For `.catch` on an Auth call, where an account that doesn't exist is an answer and not an error. */
export const ifNoSuchLogin = (error: { code?: string }) => {
  if (error.code !== 'auth/user-not-found') throw error as Error;
  return undefined;
};
