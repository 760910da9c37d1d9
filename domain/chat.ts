import { sortedBy } from '../utils/lists';
import { limits } from './limits';
import { excerpt } from './text';

/** A message that the server doesn't have yet. `turn` keeps the order even if the phone's clock is changed. */
export type OutgoingMessage = { threadId: string; body: string; turn: number; writtenAt: number };

/** `threads/{memberId}/messages/{id}`. `clientId` is its id in the outbox, by which a repeat is known. */
export type Message = {
  clientId: string;
  senderId: string | null;
  fromMember: boolean;
  body: string;
  sentAt: number;
  readAt: number | null;
};

/** `threads/{memberId}`. A time of 0 means never. */
export type Thread = {
  id: string;
  memberName: string;
  /** Null once the case has ended. */
  counselorId: string | null;
  counselorName: string | null;
  sharesResults: boolean;
  askedAt: number;
  askedPreview: string;
  repliedAt: number;
  replyPreview: string;
  /** When the counselor last chose "No reply needed". */
  settledAt: number;
  /** The time of the oldest message that has no answer. */
  waitingSince: number;
  unreadReplies: number;
  /** A mail about a waiting reply has gone out, and the member has not read the thread since. */
  noticeSent: boolean;
};

export const previewOf = (body: string) => excerpt(body, limits.preview);

export const answeredAt = (thread: Pick<Thread, 'repliedAt' | 'settledAt'>) =>
  Math.max(thread.repliedAt, thread.settledAt);

export const isUnanswered = (thread: Thread) => thread.askedAt > answeredAt(thread);

/** The member's app writes only `askedAt`, which stands in until the server has found the oldest message. */
export const waitStart = (thread: Thread) => thread.waitingSince || thread.askedAt;

const lastActivity = (thread: Thread) => Math.max(thread.askedAt, thread.repliedAt);

export const sortInbox = (threads: Thread[]) => ({
  unanswered: sortedBy(threads.filter(isUnanswered), waitStart),
  answered: sortedBy(
    threads.filter((thread) => !isUnanswered(thread)),
    (thread) => -lastActivity(thread)
  )
});

export type Bubble = {
  id: string;
  body: string;
  at: number;
  own: boolean;
  state: 'sending' | 'failed' | 'sent' | 'read';
};

type Queued = OutgoingMessage & { id: string; state: string };

/** What the server has, then what still waits: oldest first, and each message once. */
export const conversation = (messages: Message[], queued: Queued[], asMember: boolean): Bubble[] => {
  const bubbles = new Map<string, Bubble>();
  const add = (bubble: Bubble) => bubbles.has(bubble.id) || bubbles.set(bubble.id, bubble);

  for (const { clientId, body, sentAt, fromMember, readAt } of sortedBy(messages, (message) => message.sentAt))
    add({ id: clientId, body, at: sentAt, own: fromMember === asMember, state: readAt ? 'read' : 'sent' });
  for (const { id, body, writtenAt, state } of sortedBy(queued, ({ turn }) => turn))
    add({ id, body, at: writtenAt, own: true, state: state === 'failed' ? 'failed' : 'sending' });
  return [...bubbles.values()];
};
