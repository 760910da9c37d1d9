import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import type { Profile } from '@/domain/account';
import type { Post } from '@/domain/challenge';
import type { IssueInput } from '@/domain/periodical';
import { type Contents, newId, type SyncedKind } from '@/domain/records';
import { auth, dataOf, db, messagesOf, periodicals, postAuthors, posts, users } from '@/functions/lib/db';
import { assignCase, newProfile, setRoleClaim } from '@/functions/lib/roles';

if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST)
  throw new Error('Sample data is only for the emulators, and they are not running. Use the npm scripts.');

export const PASSWORD = 'warm-floor';

export const profileOf = async (uid: string) => dataOf<Profile>(await users.doc(uid).get()) as Profile;

/** An account with a confirmed address. With a counselor, it is a case member. */
export const makePerson = async (
  displayName: string,
  email: string,
  { counselor, ...fields }: Partial<Profile> & { counselor?: Profile } = {}
) => {
  const { uid } = await auth.createUser({ email, password: PASSWORD });
  const profile = { ...newProfile(email, { displayName, language: 'en' }), emailConfirmedAt: Date.now(), ...fields };
  await users.doc(uid).set(profile);
  if (counselor)
    await db.runTransaction((transaction) =>
      Promise.resolve(assignCase(transaction, { ...profile, id: uid }, counselor))
    );
  const person = await profileOf(uid);
  await setRoleClaim(uid, person.role);
  return person;
};

/** Records as another of the person's devices would have synced them. */
export const makeRecords = async <K extends SyncedKind>(
  { id: uid }: Profile,
  kind: K,
  records: [id: string, content: Contents[K]][]
) => {
  const writer = db.bulkWriter({ throttling: false });
  for (const [id, content] of records)
    void writer.set(users.doc(uid).collection(kind).doc(id), {
      content,
      updatedAt: Date.now(),
      syncedAt: FieldValue.serverTimestamp()
    });
  await writer.close();
};

export const makeMessage = (member: Profile, sender: Profile, body: string, at: number, readAt: number | null = at) =>
  messagesOf(member.id).add({
    clientId: newId(at),
    senderId: sender.id,
    fromMember: sender.id === member.id,
    body,
    sentAt: Timestamp.fromMillis(at),
    readAt
  });

export const makePost = async (author: Profile, text: string, fields: Partial<Post> = {}) => {
  const post = {
    authorAlias: author.alias,
    category: 'other',
    text,
    cheerCount: 0,
    status: 'visible',
    heldFor: null,
    createdAt: Date.now(),
    ...fields
  };
  const id = newId(post.createdAt);
  await db.batch().set(posts.doc(id), post).set(postAuthors.doc(id), { userId: author.id }).commit();
  return { ...post, id } as Post;
};

export const makeIssue = async (
  { body, ...issue }: Pick<IssueInput, 'title' | 'issueDate' | 'body'>,
  published = true
) => {
  const reference = periodicals.doc(`issue-${issue.issueDate}`);
  await reference.collection('text').doc('body').set({ body });
  await reference.set({ ...issue, coverUrl: '', coverAlt: '', published });
};
