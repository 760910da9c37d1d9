import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from '@/components/tabs/TabBar';
import { useQuestionnaires } from '@/hooks/useCheckups';
import { useBackgroundRecordLoad } from '@/hooks/useRecords';
import { useReminderAnswers } from '@/hooks/useReminders';
import { useProfile } from '@/hooks/useRuntime';
import { useMailLanguage } from '@/hooks/useSession';
import type { ScreenProps, TabRoutes } from '@/types/routes';

import { ChallengeScreen } from './challenge/ChallengeScreen';
import { CheckupScreen } from './checkups/CheckupScreen';
import { DiaryScreen } from './diary/DiaryScreen';
import { TodayScreen } from './home/TodayScreen';
import { MoreScreen } from './more/MoreScreen';
import { StaffScreen } from './staff/StaffScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

export const TabsScreen = ({ navigation }: ScreenProps<'Tabs'>) => {
  const { role } = useProfile();
  useBackgroundRecordLoad();
  useMailLanguage();
  // Fetched now, so that the checkups are there offline even if their tab was never opened.
  useQuestionnaires();
  useReminderAnswers((kind) => {
    if (kind === 'diary') navigation.popTo('Tabs', { screen: 'Diary' });
    else if (kind !== 'test') navigation.navigate('Medications');
  });

  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {role === 'counselor' ? (
        <Tab.Screen name="Staff" getComponent={() => StaffScreen} />
      ) : (
        <Tab.Screen name="Home" getComponent={() => TodayScreen} />
      )}
      <Tab.Screen name="Diary" getComponent={() => DiaryScreen} />
      <Tab.Screen name="Checkup" getComponent={() => CheckupScreen} />
      <Tab.Screen name="Challenge" getComponent={() => ChallengeScreen} />
      <Tab.Screen name="More" getComponent={() => MoreScreen} />
    </Tab.Navigator>
  );
};
