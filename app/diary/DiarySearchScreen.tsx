import { useState } from 'react';
import { View } from 'react-native';

import { EntryList } from '@/components/diary/EntryList';
import { Filter } from '@/components/ui/Choices';
import { SearchField } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { type Mood, moods } from '@/domain/diary';
import { useEntrySearch } from '@/hooks/useDiary';
import { useAllRead } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';

export const DiarySearchScreen = () => {
  const { t } = useWords();
  const [query, setQuery] = useState('');
  const [mood, setMood] = useState<Mood | null>(null);
  const found = useEntrySearch(query, mood);
  const allRead = useAllRead();

  return (
    <Screen layout="list" title={t('lookingBack.search')}>
      <View className="gap-3 px-4 pb-3">
        <SearchField autoFocus label={t('lookingBack.searchField')} value={query} onChange={setQuery} />
        <Filter
          label={t('diary.mood')}
          options={[null, ...moods]}
          nameOf={(option) => t(option ? `diary.moods.${option}` : 'lookingBack.anyMood')}
          value={mood}
          onChange={setMood}
        />
      </View>
      <EntryList
        entries={found}
        empty={{ icon: 'magnify', title: t('lookingBack.noMatch'), text: t('lookingBack.noMatchText') }}
        header={
          <Text kind="detail" aria-live="polite">
            {allRead ? t('lookingBack.found', { count: found.length }) : t('lookingBack.stillReading')}
          </Text>
        }
      />
    </Screen>
  );
};
