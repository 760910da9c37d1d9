import { useState } from 'react';

import { DoseCard } from '@/components/medications/DoseCard';
import { DoseMonth } from '@/components/medications/DoseMonth';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { Screen } from '@/components/ui/Screen';
import { Waiting } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { dosesIn } from '@/domain/doses';
import { slotDate } from '@/domain/medication';
import { dateAt, lastDays } from '@/domain/time';
import { useDoseBook } from '@/hooks/useMedications';
import { useNow } from '@/hooks/useNow';
import { useAllRead } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';

export const DoseHistoryScreen = () => {
  const { t, date } = useWords();
  const now = useNow();
  const period = lastDays(30, dateAt(now));
  const doses = dosesIn(useDoseBook(), period);
  const [chosen, setChosen] = useState(period.to);
  const ofDay = doses.filter(({ slot }) => slotDate(slot) === chosen);

  return (
    <Screen title={t('medications.history')}>
      {/* A log that has not been read yet would look like a missed dose. */}
      {useAllRead() ? (
        <>
          <DoseMonth doses={doses} period={period} now={now} chosen={chosen} onChoose={setChosen} />
          <GroupLabel label={date(chosen, 'long')} />
          {ofDay.length === 0 && <Text ink="muted">{t('medications.noDoses')}</Text>}
          {ofDay.map((dose) => (
            <DoseCard key={dose.id} dose={dose} now={now} />
          ))}
        </>
      ) : (
        <Waiting />
      )}
    </Screen>
  );
};
