import { SettingsForm } from '@/components/staff/SettingsForm';
import { Screen } from '@/components/ui/Screen';
import { NotLoaded } from '@/components/ui/States';
import { useEditableSettings } from '@/hooks/useCenter';
import { useWords } from '@/hooks/useWords';
import type { ScreenProps } from '@/types/routes';

export const SettingsScreen = ({ navigation }: ScreenProps<'Settings'>) => {
  const { t } = useWords();
  const remote = useEditableSettings();

  if (remote.data) return <SettingsForm settings={remote.data} onDone={navigation.goBack} />;
  return (
    <Screen title={t('staff.tools.Settings.title')}>
      <NotLoaded remote={remote} />
    </Screen>
  );
};
