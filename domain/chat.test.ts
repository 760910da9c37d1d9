import { conversation, sortInbox } from './chat';

const buildThread = (id, times) => ({ id, askedAt: 0, repliedAt: 0, settledAt: 0, waitingSince: 0, ...times });

test('sortInbox orders unanswered threads by their oldest unanswered message', () => {
  const threads = [buildThread('recent', { askedAt: 5 }), buildThread('longest', { askedAt: 9, waitingSince: 1 })];
  expect(sortInbox(threads).unanswered).toMatchObject([{ id: 'longest' }, { id: 'recent' }]);
});

test('sortInbox treats replied and settled threads as answered', () => {
  const threads = [
    buildThread('replied', { askedAt: 1, repliedAt: 2 }),
    buildThread('settled', { askedAt: 3, settledAt: 3 })
  ];
  expect(sortInbox(threads)).toMatchObject({ unanswered: [], answered: [{ id: 'settled' }, { id: 'replied' }] });
});

test('conversation deduplicates stored and queued messages by clientId', () => {
  const message = { clientId: 'a', body: 'hello', sentAt: 1, fromMember: true, readAt: null };
  const queued = [
    { id: 'b', turn: 2, state: 'waiting' },
    { id: 'a', turn: 1, state: 'waiting' }
  ];
  expect(conversation([message, message], queued, true)).toMatchObject([
    { id: 'a', state: 'sent' },
    { id: 'b', state: 'sending' }
  ]);
});
