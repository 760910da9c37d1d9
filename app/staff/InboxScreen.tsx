import { Badge } from '@/components/ui/Badge';
import { RemoteList } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { isUnanswered, type Thread, waitStart } from '@/domain/chat';
import { useInbox } from '@/hooks/useChat';
import { useNow } from '@/hooks/useNow';
import { useWords } from '@/hooks/useWords';
import type { ScreenProps } from '@/types/routes';

export const InboxScreen = ({ navigation }: ScreenProps<'Inbox'>) => {
  const { t, span } = useWords();
  const now = useNow();
  const { data, ...remote } = useInbox();

  const previewOf = ({ askedAt, askedPreview, repliedAt, replyPreview }: Thread) =>
    repliedAt > askedAt ? t('inbox.reply', { text: replyPreview }) : askedPreview || t('chat.empty');

  return (
    <Screen layout="list" title={t('staff.queues.Inbox.label')}>
      <RemoteList
        remote={{ ...remote, data: data && [...data.unanswered, ...data.answered] }}
        empty={{ icon: 'inbox-outline', title: t('inbox.empty'), text: t('inbox.emptyText') }}
        groupOf={(thread) =>
          isUnanswered(thread)
            ? { label: t('inbox.unanswered'), dot: 'warm', count: data?.unanswered.length }
            : { label: t('inbox.answered'), dot: 'accent', count: data?.answered.length }
        }
        row={(thread) => (
          <Row
            title={thread.memberName}
            edge={isUnanswered(thread) ? 'warm' : undefined}
            badge={
              isUnanswered(thread) && (
                <Badge tone="warm" label={t('staff.waited', { span: span(now - waitStart(thread)) })} />
              )
            }
            onPress={() => navigation.navigate('Chat', { memberId: thread.id })}
          >
            <Text kind="detail" numberOfLines={2}>
              {previewOf(thread)}
            </Text>
          </Row>
        )}
      />
    </Screen>
  );
};
