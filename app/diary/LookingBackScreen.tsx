import { useState } from 'react';

import { EntryRow } from '@/components/diary/EntryList';
import { MoodCalendar } from '@/components/diary/MoodCalendar';
import { MoodTrend } from '@/components/diary/MoodTrend';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useEntries } from '@/hooks/useDiary';
import { useToday } from '@/hooks/useNow';
import { useAllRead } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';

export const LookingBackScreen = () => {
  const { t } = useWords();
  const entries = useEntries();
  const today = useToday();
  const allRead = useAllRead();
  const [chosen, setChosen] = useState<string>();
  return (
    <Screen title={t('lookingBack.title')}>
      {!allRead && <Text kind="detail">{t('lookingBack.stillReading')}</Text>}
      <MoodCalendar entries={entries} today={today} chosen={chosen} onChoose={setChosen} />
      {entries
        .filter(({ date }) => date === chosen)
        .map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      <MoodTrend entries={entries} today={today} />
    </Screen>
  );
};
