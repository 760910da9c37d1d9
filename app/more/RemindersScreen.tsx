import { ReminderTrouble } from '@/components/medications/ReminderTrouble';
import { TimeField } from '@/components/ui/Pickers';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SwitchRow } from '@/components/ui/Toggles';
import { useDiaryReminder, useReminderSetup } from '@/hooks/useReminders';
import { useWords } from '@/hooks/useWords';

const EVENING = '21:00';

export const RemindersScreen = () => {
  const { t } = useWords();
  const { sendTest, openExactAlarmSettings } = useReminderSetup();
  const { time, choose } = useDiaryReminder();
  return (
    <Screen title={t('places.Reminders.title')}>
      <ReminderTrouble wanted={time !== undefined} />
      <SwitchRow
        label={t('reminders.diary')}
        detail={t('reminders.diaryDetail')}
        value={time !== undefined}
        onChange={(on) => choose(on ? EVENING : undefined)}
      />
      {time && <TimeField label={t('reminders.diaryTime')} value={time} onChange={choose} />}
      <Row
        icon="bell-ring-outline"
        opens="nothing"
        title={t('reminders.test')}
        detail={t('reminders.testDetail')}
        onPress={sendTest}
      />
      {openExactAlarmSettings && (
        <Row
          icon="alarm"
          tone="caution"
          title={t('reminders.exact')}
          detail={t('reminders.exactDetail')}
          onPress={openExactAlarmSettings}
        />
      )}
      <Text kind="detail">{t('reminders.discreet')}</Text>
    </Screen>
  );
};
