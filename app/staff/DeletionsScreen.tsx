import { DeletionCard } from '@/components/staff/DeletionCard';
import { RemoteList } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDeletionRequests } from '@/hooks/useStaff';
import { useWords } from '@/hooks/useWords';

export const DeletionsScreen = () => {
  const { t } = useWords();
  return (
    <Screen layout="list" title={t('staff.queues.Deletions.label')}>
      <RemoteList
        remote={useDeletionRequests()}
        header={<Text kind="detail">{t('deletions.intro')}</Text>}
        empty={{ icon: 'delete-clock-outline', title: t('staff.nothingWaiting'), text: t('deletions.emptyText') }}
        row={(request) => <DeletionCard request={request} />}
      />
    </Screen>
  );
};
