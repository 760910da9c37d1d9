import { SharedResults } from '@/components/staff/SharedResults';
import { Screen } from '@/components/ui/Screen';
import { Blank, Loaded } from '@/components/ui/States';
import { useThread } from '@/hooks/useChat';
import { useWords } from '@/hooks/useWords';
import type { ScreenProps } from '@/types/routes';

export const SharedResultsScreen = ({ route }: ScreenProps<'SharedResults'>) => {
  const { t } = useWords();
  const { memberId } = route.params;
  const thread = useThread(memberId);
  return (
    <Screen layout="list" title={thread.data?.memberName ?? t('sharing.results')}>
      {/* Offline, the app would not learn that sharing had ended, so it shows nothing. */}
      <Loaded remote={thread.failure ? { ...thread, data: undefined } : thread}>
        {(current) =>
          current?.sharesResults ? (
            <SharedResults memberId={memberId} />
          ) : (
            <Blank icon="eye-off-outline" title={t('sharing.notShared')} text={t('sharing.notSharedText')} />
          )
        }
      </Loaded>
    </Screen>
  );
};
