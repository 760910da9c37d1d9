import { useNavigation } from '@react-navigation/native';

import { CheckupRow } from '@/components/checkups/CheckupRow';
import { TabPage } from '@/components/tabs/TabPage';
import { Button } from '@/components/ui/Button';
import { Blank, Loaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useQuestionnaires } from '@/hooks/useCheckups';
import { useProfile } from '@/hooks/useRuntime';
import { useWords } from '@/hooks/useWords';

export const CheckupScreen = () => {
  const { t } = useWords();
  const navigation = useNavigation();
  const { shareResults } = useProfile();
  const questionnaires = useQuestionnaires();
  return (
    <TabPage title={t('tabs.Checkup')}>
      <Text ink="muted">{t(shareResults ? 'checkups.introShared' : 'checkups.intro')}</Text>
      <Button
        small
        look="tinted"
        tone="calm"
        icon="history"
        className="self-start"
        label={t('checkups.history')}
        onPress={() => navigation.navigate('History', {})}
      />
      <Loaded remote={questionnaires}>
        {(all) =>
          all.length > 0 ? (
            all.map((questionnaire) => <CheckupRow key={questionnaire.type} questionnaire={questionnaire} />)
          ) : (
            <Blank icon="clipboard-outline" title={t('checkups.none')} text={t('checkups.noneText')} />
          )
        }
      </Loaded>
    </TabPage>
  );
};
