import { useNavigation } from '@react-navigation/native';

import { RoundButton } from '@/components/ui/Button';
import { showMenu } from '@/components/ui/menu';
import { isUnanswered, type Thread } from '@/domain/chat';
import { useSettling } from '@/hooks/useChat';
import { useWords } from '@/hooks/useWords';

type ThreadMenuProps = { thread: Thread };

export const ThreadMenu = ({ thread }: ThreadMenuProps) => {
  const { t } = useWords();
  const navigation = useNavigation();
  const settle = useSettling();
  const memberId = thread.id;
  const open = () =>
    showMenu({
      title: thread.memberName,
      items: [
        isUnanswered(thread) && {
          icon: 'check-all',
          label: t('chat.settle'),
          onPress: () => settle({ memberId, upTo: thread.askedAt })
        },
        {
          icon: 'chart-line',
          label: t('sharing.results'),
          onPress: () => navigation.navigate('SharedResults', { memberId })
        }
      ]
    });
  return <RoundButton icon="dots-vertical" label={t('common.options')} onPress={open} />;
};
