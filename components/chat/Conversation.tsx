import { FlatList, View } from 'react-native';

import { SyncNotices } from '@/components/sync/SyncNotices';
import { WINDOWED } from '@/components/ui/List';
import { Blank, Loaded, OfflineLabel } from '@/components/ui/States';
import { answeredAt, type Bubble, type Thread } from '@/domain/chat';
import { dateAt } from '@/domain/time';
import { useOpening } from '@/hooks/useCenter';
import { useConversation } from '@/hooks/useChat';
import { useWords } from '@/hooks/useWords';

import { MessageBubble } from './MessageBubble';

type ConversationProps = { memberId: string; thread: Thread | undefined; asMember: boolean };

export const Conversation = ({ memberId, thread, asMember }: ConversationProps) => {
  const { t } = useWords();
  const { open } = useOpening();
  const { remote, bubbles, resend, withdraw } = useConversation(memberId);
  const newestFirst = [...bubbles].reverse();

  // Once the case has ended nobody will answer, so nothing is promised.
  const promisesAnswer = asMember && !open && thread?.counselorId !== null;
  const awaitsAnswer = ({ own, at, state }: Bubble) =>
    own && (state === 'sending' || !thread || at > answeredAt(thread));

  if (bubbles.length === 0)
    return (
      <Loaded remote={remote}>
        {() => <Blank icon="forum-outline" title={t('chat.empty')} text={t('chat.emptyText')} />}
      </Loaded>
    );

  return (
    <>
      <View className="gap-2 px-4 pt-1">
        <SyncNotices about={[]} />
        <OfflineLabel remote={remote} />
      </View>
      <FlatList
        {...WINDOWED}
        inverted
        tabIndex={0}
        data={newestFirst}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        onEndReached={remote.more}
        renderItem={({ item, index }) => (
          <MessageBubble
            bubble={item}
            startsDay={dateAt(newestFirst[index + 1]?.at ?? 0) !== dateAt(item.at)}
            afterHours={promisesAnswer && awaitsAnswer(item)}
            onResend={resend}
            onWithdraw={() => withdraw(item.id)}
          />
        )}
      />
    </>
  );
};
