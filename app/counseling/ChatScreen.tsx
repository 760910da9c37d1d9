import { Composer } from '@/components/chat/Composer';
import { Conversation } from '@/components/chat/Conversation';
import { ThreadMenu } from '@/components/staff/ThreadMenu';
import { RoundButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { NotLoaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { reasonOf } from '@/domain/failure';
import { useCenter } from '@/hooks/useCenter';
import { useThread } from '@/hooks/useChat';
import { useProfile } from '@/hooks/useRuntime';
import { useWords } from '@/hooks/useWords';
import type { ScreenProps } from '@/types/routes';

/** One screen for both sides of a thread. */
export const ChatScreen = ({ navigation, route }: ScreenProps<'Chat'>) => {
  const { t } = useWords();
  const { memberId } = route.params;
  const { id, role } = useProfile();
  const { crisisPhone } = useCenter();
  const remote = useThread(memberId);
  const thread = remote.data ?? undefined;
  const asMember = id === memberId;

  if (reasonOf(remote.failure) === 'notAllowed')
    return (
      <Screen title={t('chat.title')}>
        <NotLoaded remote={remote} />
      </Screen>
    );

  const help = (
    <RoundButton icon="lifebuoy" ink="danger" label={t('help.title')} onPress={() => navigation.navigate('Help')} />
  );
  return (
    <Screen
      layout="typing"
      title={(asMember ? thread?.counselorName : thread?.memberName) ?? t('chat.title')}
      actions={asMember ? help : thread && <ThreadMenu thread={thread} />}
      footer={
        asMember && role !== 'case_member' ? (
          <Text kind="detail">{t('chat.readOnly')}</Text>
        ) : (
          <Composer threadId={memberId} asMember={asMember} />
        )
      }
    >
      {asMember && (
        <Text kind="detail" className="border-b border-card px-4 pb-2">
          {t('chat.notForEmergencies', { phone: crisisPhone })}
        </Text>
      )}
      <Conversation memberId={memberId} thread={thread} asMember={asMember} />
    </Screen>
  );
};
