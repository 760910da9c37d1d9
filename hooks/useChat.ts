import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { markRead, settleThread, watchInbox, watchMessages, watchThread } from '@/api/chat';
import { hasOrHadCase } from '@/domain/account';
import { conversation, sortInbox } from '@/domain/chat';
import { problem } from '@/domain/fields';
import { limits } from '@/domain/limits';
import { lengthOf, tidy } from '@/domain/text';
import { queueMessage } from '@/sync/outbox';

import { useAction, useCall } from './useAction';
import { useLive, useLivePages } from './useLive';
import { useLocked } from './useLock';
import { useDraft } from './useNotes';
import { usePendingMessages } from './usePendingMessages';
import { useAccount, useForeground, useOnline, useProfile, useServices } from './useRuntime';
import { useWords } from './useWords';

/** A counselor's phone keeps nothing about a member on disk. */
const useKeeping = (memberId: string) => (useAccount().uid === memberId ? 'private' : false);

export const useThread = (memberId: string, exists = true) =>
  useLive(['thread', memberId], exists ? watchThread(memberId) : null, { keep: useKeeping(memberId) });

export const useOwnThread = () => {
  const profile = useProfile();
  return useThread(profile.id, hasOrHadCase(profile)).data;
};

export const useInbox = () => {
  const remote = useLive(['inbox'], watchInbox(useAccount().uid));
  return { ...remote, data: useMemo(() => remote.data && sortInbox(remote.data), [remote.data]) };
};

export const useSettling = () => useCall(settleThread, { done: useWords().t('chat.settled') }).run;

/** Tells the server when a message has been seen: on screen, with the app open and unlocked. */
const useReadReceipt = (memberId: string, unreadId: string | undefined) => {
  const { backend } = useServices();
  const seen = [useIsFocused(), useForeground(), useOnline(), !useLocked()].every(Boolean);
  useEffect(() => {
    // If this fails, the next visit marks them.
    if (seen && unreadId) markRead(backend, { memberId }).catch(() => {});
  }, [backend, memberId, seen, unreadId]);
};

export const useConversation = (memberId: string) => {
  const { uid, records, sync } = useAccount();
  const asMember = uid === memberId;
  const keep = useKeeping(memberId);
  const remote = useLivePages(['messages', memberId], (count) => watchMessages(memberId, count), {
    keep,
    pageSize: 30
  });
  const pendingMessages = usePendingMessages(memberId, remote.data);
  useReadReceipt(memberId, remote.data?.find(({ fromMember, readAt }) => fromMember !== asMember && !readAt)?.clientId);

  const bubbles = useMemo(
    () => conversation(remote.data ?? [], pendingMessages, asMember),
    [remote.data, pendingMessages, asMember]
  );

  return {
    remote,
    bubbles,
    resend: useAction(sync.retry).run,
    withdraw: useAction((id: string) => records.forget('outbox', id)).run
  };
};

export const useComposer = (threadId: string) => {
  const words = useWords();
  const { records } = useAccount();
  const draft = useDraft<string>(useKeeping(threadId) ? 'draft/chat' : null);
  const [text, setText] = useState(draft.found ?? '');

  const change = (next: string) => {
    setText(next);
    draft.keep(next || undefined);
  };
  const send = useAction((sentText: string) => queueMessage(records, { threadId, body: tidy(sentText) }, Date.now()), {
    // Removes only `sentText`, so that characters typed during the storage write are kept.
    onDone: (_, sentText) => change(text.replace(sentText, ''))
  });
  const tooLong = lengthOf(text) > limits.message;

  return {
    text,
    change,
    error: tooLong ? words.problem(problem('tooLong', limits.message)) : undefined,
    send: tidy(text) && !tooLong ? () => send.run(text) : undefined
  };
};
