import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { SearchResults } from '@/components/diary/SearchResults';
import { Filter } from '@/components/ui/Choices';
import { SearchField } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { type Mood, moods } from '@/domain/diary';
import { useWords } from '@/hooks/useWords';

export const DiarySearchScreen = () => {
  const { t } = useWords();
  const [query, setQuery] = useState('');
  const [mood, setMood] = useState<Mood | null>(null);
  const deferredQuery = useDeferredValue(query);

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
      <SearchResults query={deferredQuery} mood={mood} />
    </Screen>
  );
};
