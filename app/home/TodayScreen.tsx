import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { OpeningHours } from '@/components/help/OpeningHours';
import { Figures } from '@/components/home/Figures';
import { PromptCard } from '@/components/home/PromptCard';
import { Tiles } from '@/components/home/Tiles';
import { RemindersStopped } from '@/components/medications/RemindersStopped';
import { SyncNotices } from '@/components/sync/SyncNotices';
import { TabPage } from '@/components/tabs/TabPage';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useRuntime';
import { useWords } from '@/hooks/useWords';

export const TodayScreen = () => {
  const { t, date } = useWords();
  const navigation = useNavigation();
  const { displayName } = useProfile();
  const today = useToday();
  return (
    <TabPage title={t('appName')}>
      <View className="gap-1">
        <Text kind="label">{date(today, 'long')}</Text>
        <Text kind="section">{t('home.hello', { name: displayName })}</Text>
      </View>
      <SyncNotices about={['diary', 'results', 'safetyPlan']} />
      <RemindersStopped />
      <PromptCard today={today} />
      <Figures />
      <OpeningHours onPress={() => navigation.navigate('Contact')} />
      <Tiles />
    </TabPage>
  );
};
