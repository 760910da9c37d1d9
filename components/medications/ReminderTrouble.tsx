import { Notice } from '@/components/ui/Notice';
import { useReminderSetup } from '@/hooks/useReminders';
import { useWords } from '@/hooks/useWords';

type ReminderTroubleProps = { wanted: boolean };

/** Says why reminders won't ring, if they won't. */
export const ReminderTrouble = ({ wanted }: ReminderTroubleProps) => {
  const { t } = useWords();
  const { permission, failing, askPermission, openSettings } = useReminderSetup();
  const look = { tone: 'caution', icon: 'bell-off-outline', title: t('reminders.off') } as const;

  if (permission === 'denied')
    return (
      <Notice
        {...look}
        text={t('reminders.denied')}
        action={{ label: t('reminders.openSettings'), onPress: openSettings }}
      />
    );
  if (permission === 'undetermined' && wanted)
    return (
      <Notice
        {...look}
        text={t('reminders.notAsked')}
        action={{ label: t('reminders.allow'), onPress: askPermission }}
      />
    );
  return failing ? <Notice {...look} text={t('reminders.failing')} /> : null;
};
