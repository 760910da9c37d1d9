import { DoseCard } from '@/components/medications/DoseCard';
import { MedicineRow } from '@/components/medications/MedicineRow';
import { ReminderTrouble } from '@/components/medications/ReminderTrouble';
import { SyncNotices } from '@/components/sync/SyncNotices';
import { Button } from '@/components/ui/Button';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { Notice } from '@/components/ui/Notice';
import { LinkRow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Blank } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { currentDoses } from '@/domain/doses';
import { useDoseBook } from '@/hooks/useMedications';
import { useNow } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useRuntime';
import { useWords } from '@/hooks/useWords';
import type { ScreenProps } from '@/types/routes';
import { sortedBy } from '@/utils/lists';

export const MedicationsScreen = ({ navigation }: ScreenProps<'Medications'>) => {
  const { t } = useWords();
  const member = useProfile().role === 'case_member';
  const book = useDoseBook();
  const now = useNow();
  const doses = currentDoses(book, now);
  const add = (
    <Button icon="plus" label={t('medications.add')} onPress={() => navigation.navigate('MedicationEditor', {})} />
  );

  return (
    <Screen title={t('places.Medications.title')} footer={member && add}>
      {member ? (
        <>
          <ReminderTrouble wanted={book.medicines.some(({ remindersOn }) => remindersOn)} />
          <SyncNotices about={['medications', 'doseLogs']} />
        </>
      ) : (
        <Notice tone="caution" icon="bell-off-outline" {...t('medications.caseEnded', { returnObjects: true })} />
      )}
      {book.medicines.length === 0 ? (
        <Blank icon="pill" title={t('medications.empty')} text={t('medications.emptyText')} />
      ) : (
        <>
          <GroupLabel label={t('medications.today')} />
          {doses.length === 0 && <Text ink="muted">{t('medications.noDoses')}</Text>}
          {doses.map((dose) => (
            <DoseCard key={dose.id} dose={dose} now={now} />
          ))}
          <GroupLabel label={t('medications.mine')} />
          {sortedBy(book.medicines, ({ regimen, name }) => `${regimen.stopped} ${name.toLowerCase()}`).map(
            (medicine) => (
              <MedicineRow key={medicine.id} medicine={medicine} />
            )
          )}
          <GroupLabel label={t('tabs.More')} />
          <LinkRow to="DoseHistory" icon="history" tone="muted" title={t('medications.history')} />
          <LinkRow
            to="Reminders"
            icon="bell-outline"
            tone="muted"
            title={t('places.Reminders.title')}
            detail={t('reminders.check')}
          />
        </>
      )}
    </Screen>
  );
};
