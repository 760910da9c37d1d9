import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Figure } from '@/components/ui/Figure';
import { Notice } from '@/components/ui/Notice';
import { useOpenCallbacks } from '@/hooks/useCallbacks';
import { useReviews } from '@/hooks/useChallenge';
import { useInbox } from '@/hooks/useChat';
import { useDeletionRequests } from '@/hooks/useStaff';
import { useWords } from '@/hooks/useWords';

export const Counters = () => {
  const words = useWords();
  const navigation = useNavigation();
  const inbox = useInbox();
  const reviews = useReviews();
  const queues = [
    { to: 'Inbox', tone: 'accent', ...inbox, data: inbox.data?.unanswered, more: undefined },
    { to: 'Callbacks', tone: 'warm', ...useOpenCallbacks() },
    { to: 'Reviews', tone: reviews.data?.[0]?.worried ? 'danger' : 'caution', ...reviews },
    { to: 'Deletions', tone: 'calm', ...useDeletionRequests() }
  ] as const;
  const failed = queues.filter(({ failure }) => failure);

  return (
    <>
      {failed[0] && (
        <Notice
          tone="caution"
          text={words.failure(failed[0].failure)}
          action={{ label: words.t('common.retry'), onPress: () => failed.forEach(({ retry }) => retry()) }}
        />
      )}
      <View className="flex-row flex-wrap gap-3">
        {queues.map(({ to, tone, data, more }) => (
          <Figure
            key={to}
            {...words.t(`staff.queues.${to}`, { returnObjects: true })}
            figure={data ? `${data.length}${more ? '+' : ''}` : '–'}
            tint={data?.length ? tone : undefined}
            onPress={() => navigation.navigate(to)}
          />
        ))}
      </View>
    </>
  );
};
