import type { Query, Transaction } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { number } from 'yup';

import type { Profile } from '@/domain/account';
import { answeredAt, type Message, previewOf, type Thread } from '@/domain/chat';

import { audit } from './lib/audit';
import { dataOf, db, messagesOf, threads, users } from './lib/db';
import { aboutMember, guarded, refusal, region } from './lib/guard';
import { mailing, sendMail } from './lib/mail';

const sentBy = (memberId: string, fromMember: boolean) => messagesOf(memberId).where('fromMember', '==', fromMember);

const unread = (memberId: string, fromMember: boolean) => sentBy(memberId, fromMember).where('readAt', '==', null);

/** Works a thread's summary out from its messages, so it is right however often and in whatever order this runs. */
const recount = async (transaction: Transaction, thread: Thread) => {
  const first = async (query: Query) => dataOf<Message>((await transaction.get(query.limit(1))).docs[0]);
  const [asked, reply, unreadReplies] = await Promise.all([
    first(sentBy(thread.id, true).orderBy('sentAt', 'desc')),
    first(sentBy(thread.id, false).orderBy('sentAt', 'desc')),
    transaction.get(unread(thread.id, false)).then(({ size }) => size)
  ]);
  const repliedAt = reply?.sentAt ?? 0;
  const since = new Date(answeredAt({ ...thread, repliedAt }) + 1);
  const oldestOpen = await first(sentBy(thread.id, true).where('sentAt', '>=', since).orderBy('sentAt'));

  return {
    askedAt: Math.max(thread.askedAt, asked?.sentAt ?? 0),
    askedPreview: previewOf(asked?.body ?? ''),
    repliedAt,
    replyPreview: previewOf(reply?.body ?? ''),
    settledAt: thread.settledAt,
    waitingSince: oldestOpen?.sentAt ?? 0,
    unreadReplies,
    noticeSent: thread.noticeSent && unreadReplies > 0
  } satisfies Partial<Thread>;
};

const readThread = async (transaction: Transaction, memberId: string) =>
  dataOf<Thread>(await transaction.get(threads.doc(memberId)));

export const followMessage = onDocumentCreated(
  { region, document: 'threads/{memberId}/messages/{messageId}', retry: true, ...mailing },
  async ({ data, params }) => {
    const message = dataOf<Message>(data);
    const toNotify = await db.runTransaction(async (transaction) => {
      const profileOf = async (uid: string) => dataOf<Profile>(await transaction.get(users.doc(uid)));
      const [thread, member] = await Promise.all([
        readThread(transaction, params.memberId),
        profileOf(params.memberId)
      ]);
      if (!thread || !member || member.deletionRequestedAt) return undefined;
      const counselor = message?.senderId && !message.fromMember ? await profileOf(message.senderId) : undefined;

      const summary = await recount(transaction, thread);
      const notify = member.replyNotice && summary.unreadReplies > 0 && !summary.noticeSent;
      transaction.update(threads.doc(thread.id), { ...summary, noticeSent: summary.noticeSent || notify });
      if (counselor)
        audit(transaction, counselor, 'replied', { subject: member, entryId: `reply-${params.messageId}` });
      return notify ? member : undefined;
    });
    if (toNotify && !(await sendMail(toNotify, 'reply'))) await threads.doc(toNotify.id).update({ noticeSent: false });
  }
);

export const markRead = guarded('anyone', aboutMember, ({ memberId }, caller) =>
  db.runTransaction(async (transaction) => {
    const thread = await readThread(transaction, memberId);
    const asMember = caller.id === memberId;
    if (!thread || !(asMember || thread.counselorId === caller.id)) throw refusal('notAllowed');

    const { docs } = await transaction.get(unread(memberId, !asMember));
    for (const { ref } of docs) transaction.update(ref, { readAt: Date.now() });
    if (asMember) transaction.update(threads.doc(memberId), { unreadReplies: 0, noticeSent: false });
  })
);

/** "No reply needed". It covers only what the counselor had seen, so a message sent meanwhile still waits. */
export const settleThread = guarded('staff', aboutMember.shape({ upTo: number().required() }), (input, caller) =>
  db.runTransaction(async (transaction) => {
    const thread = await readThread(transaction, input.memberId);
    if (thread?.counselorId !== caller.id) throw refusal('notAllowed');

    const settledAt = Math.max(thread.settledAt, Math.min(input.upTo, Date.now()));
    transaction.update(threads.doc(thread.id), await recount(transaction, { ...thread, settledAt }));
    audit(transaction, caller, 'threadSettled', { subject: { id: thread.id, displayName: thread.memberName } });
  })
);
