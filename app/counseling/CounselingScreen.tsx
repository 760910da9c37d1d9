import { CallbackRow } from '@/components/callbacks/CallbackRow';
import { CaseChoices } from '@/components/chat/CaseChoices';
import { UnreadBadge } from '@/components/chat/UnreadBadge';
import { CenterCard } from '@/components/help/CenterCard';
import { OpeningHours } from '@/components/help/OpeningHours';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { hasOrHadCase } from '@/domain/account';
import { useOwnThread } from '@/hooks/useChat';
import { useProfile } from '@/hooks/useRuntime';
import { useWords } from '@/hooks/useWords';
import type { ScreenProps } from '@/types/routes';

export const CounselingScreen = ({ navigation }: ScreenProps<'Counseling'>) => {
  const { t } = useWords();
  const profile = useProfile();
  const name = useOwnThread()?.counselorName ?? t('chat.yourCounselor');
  const member = profile.role === 'case_member';
  return (
    <Screen title={t('places.Counseling.title')}>
      {!member && <Notice title={t('chat.forMembers')} text={t('chat.forMembersText')} />}
      {hasOrHadCase(profile) && (
        <Row
          icon="forum-outline"
          title={t(member ? 'chat.title' : 'chat.past')}
          detail={member ? name : undefined}
          badge={<UnreadBadge />}
          onPress={() => navigation.navigate('Chat', { memberId: profile.id })}
        />
      )}
      <CenterCard />
      <OpeningHours />
      {member ? <CaseChoices /> : <CallbackRow />}
    </Screen>
  );
};
