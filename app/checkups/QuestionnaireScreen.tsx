import { CheckupRun } from '@/components/checkups/CheckupRun';
import { Screen } from '@/components/ui/Screen';
import { Blank, Loaded } from '@/components/ui/States';
import { useQuestionnaires } from '@/hooks/useCheckups';
import { useWords } from '@/hooks/useWords';
import type { ScreenProps } from '@/types/routes';

export const QuestionnaireScreen = ({ navigation, route }: ScreenProps<'Questionnaire'>) => {
  const { t } = useWords();
  const remote = useQuestionnaires();
  const questionnaire = remote.data?.find(({ type }) => type === route.params.type);

  if (questionnaire)
    return <CheckupRun questionnaire={questionnaire} onResult={(id) => navigation.replace('Result', { id })} />;
  return (
    <Screen title={t('tabs.Checkup')}>
      <Loaded remote={remote}>
        {() => <Blank icon="clipboard-outline" title={t('checkups.none')} text={t('checkups.noneText')} />}
      </Loaded>
    </Screen>
  );
};
