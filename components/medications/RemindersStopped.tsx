import { Notice } from '@/components/ui/Notice';
import { useCaseEndNotice } from '@/hooks/useMedications';
import { useWords } from '@/hooks/useWords';

/** Stays on Home until it has been read, since someone may be relying on the reminders. */
export const RemindersStopped = () => {
  const { t } = useWords();
  const { unread, acknowledge } = useCaseEndNotice();
  if (!unread) return null;
  return (
    <Notice
      urgent
      tone="caution"
      icon="bell-off-outline"
      {...t('medications.caseEnded', { returnObjects: true })}
      action={{ label: t('common.understood'), onPress: acknowledge }}
    />
  );
};
