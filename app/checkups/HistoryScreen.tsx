import { ResultHistory } from '@/components/checkups/ResultHistory';
import { Screen } from '@/components/ui/Screen';
import { Blank } from '@/components/ui/States';
import { useResults } from '@/hooks/useCheckups';
import { useWords } from '@/hooks/useWords';
import type { ScreenProps } from '@/types/routes';

export const HistoryScreen = ({ navigation, route }: ScreenProps<'History'>) => {
  const { t } = useWords();
  return (
    <Screen layout="list" title={t('checkups.history')}>
      <ResultHistory
        results={useResults()}
        initialType={route.params.type}
        onOpen={(id) => navigation.navigate('Result', { id })}
        empty={
          <Blank
            icon="history"
            title={t('checkups.noResults')}
            text={t('checkups.noResultsText')}
            action={{ label: t('checkups.choose'), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
};
