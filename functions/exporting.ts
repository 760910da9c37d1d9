import type { Report } from '@/domain/challenge';
import type { Message } from '@/domain/chat';

import { callbacks, cheers, dataOf, listOf, messagesOf, posts, reports } from './lib/db';
import { guarded, noInput } from './lib/guard';

/** The part of a person's export that only the server holds. Their own records are added on the device. */
export const exportServerData = guarded('anyone', noInput, async (_, { id, alias }) => {
  const [messages, written, cheered, reported, callback] = await Promise.all([
    messagesOf(id).orderBy('sentAt').get(),
    posts.where('authorAlias', '==', alias).get(),
    cheers.where('userId', '==', id).get(),
    reports.where('userId', '==', id).get(),
    callbacks.doc(id).get()
  ]);
  return {
    messages: listOf<Message>(messages).map(({ fromMember, body, sentAt, readAt }) => ({
      fromMember,
      body,
      sentAt,
      readAt
    })),
    posts: listOf(written),
    cheers: listOf(cheered),
    // Without the reported words, which are someone else's.
    reports: listOf<Report>(reported).map(({ text: _text, ...report }) => report),
    callback: dataOf(callback) ?? null
  };
});
