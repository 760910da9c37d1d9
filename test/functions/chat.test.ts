import { mailTo } from '@/dev/run/mailCatcher';
import { makeMessage } from '@/dev/sample/making';
import { followMessage } from '@/functions/chat';
import { auditLog, threads } from '@/functions/lib/db';

import { callFunction } from '../support/callables';
import { clearEmulators } from '../support/emulators';
import { readDocument, readDocuments } from '../support/serverState';
import { createCase, createCounselor } from '../support/users';
import { waitUntil } from '../support/waitUntil';

const readThread = (member) => readDocument(threads.doc(member.id));

/** Stores a message and waits until the trigger has copied its text into the thread summary. */
const sendMessage = async (member, sender, text, sentAt = Date.now()) => {
  const reference = await makeMessage(member, sender, text, sentAt, null);
  await waitUntil(async () => expect(Object.values(await readThread(member))).toContain(text));
  return reference;
};

const waitForMailCount = (member, count) => waitUntil(() => expect(mailTo(member.email)).toHaveLength(count));

beforeEach(clearEmulators);

test('waitingSince is the time of the oldest unanswered message', async () => {
  const { member, counselor } = await createCase();
  await sendMessage(member, member, 'Answered', 1000);
  await sendMessage(member, counselor, 'Reply', 2000);
  await sendMessage(member, member, 'First unanswered', 3000);
  await sendMessage(member, member, 'Second unanswered', 4000);
  expect(await readThread(member)).toMatchObject({ waitingSince: 3000, askedAt: 4000 });
});

test('a redelivered trigger event changes nothing', async () => {
  const { member, counselor } = await createCase();
  const firstMessage = await sendMessage(member, counselor, 'First reply');
  await sendMessage(member, counselor, 'Second reply');
  const threadBefore = await readThread(member);

  await followMessage.run({
    data: await firstMessage.get(),
    params: { memberId: member.id, messageId: firstMessage.id }
  });
  expect(await readThread(member)).toEqual(threadBefore);
  expect(await readDocuments(auditLog)).toHaveLength(2);
});

test('settleThread leaves a message sent after upTo unanswered', async () => {
  const { member, counselor } = await createCase();
  await sendMessage(member, member, 'Seen', 1000);
  await sendMessage(member, member, 'Not seen', 2000);
  await callFunction(counselor, 'settleThread', { memberId: member.id, upTo: 1000 });
  expect(await readThread(member)).toMatchObject({ settledAt: 1000, waitingSince: 2000 });
});

test.each(['markRead', 'settleThread'])('%s rejects a counselor who is not assigned to the thread', async (name) => {
  const { member } = await createCase();
  const colleague = await createCounselor('Colleague');
  await expect(callFunction(colleague, name, { memberId: member.id, upTo: 1 })).rejects.toThrow('notAllowed');
});

test('no reply notice is sent without opting in', async () => {
  const { member, counselor } = await createCase();
  await sendMessage(member, counselor, 'Reply');
  expect(await readThread(member)).toMatchObject({ noticeSent: false });
  expect(mailTo(member.email)).toEqual([]);
});

test('one reply notice is sent per run of unread replies', async () => {
  const { member, counselor } = await createCase({ replyNotice: true });
  await sendMessage(member, counselor, 'First reply');
  await waitForMailCount(member, 1);
  await sendMessage(member, counselor, 'Second reply');
  await callFunction(member, 'markRead', { memberId: member.id });
  expect(mailTo(member.email)).toHaveLength(1);

  await sendMessage(member, counselor, 'Third reply');
  await waitForMailCount(member, 2);
});
