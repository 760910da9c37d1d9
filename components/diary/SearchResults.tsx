import { memo } from 'react';

import { Text } from '@/components/ui/Text';
import type { Mood } from '@/domain/diary';
import { useEntrySearch } from '@/hooks/useDiary';
import { useAllRead } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';

import { EntryList } from './EntryList';

type SearchResultsProps = { query: string; mood: Mood | null };

/** Memoized, so that with a deferred `query` a keystroke renders only the input. */
export const SearchResults = memo(function SearchResults({ query, mood }: SearchResultsProps) {
  const { t } = useWords();
  const matches = useEntrySearch(query, mood);
  const isFullyLoaded = useAllRead();

  return (
    <>
      <Text kind="detail" aria-live="polite" className="px-4 pb-1">
        {isFullyLoaded ? t('lookingBack.found', { count: matches.length }) : t('lookingBack.stillReading')}
      </Text>
      <EntryList
        // A new key scrolls to the top and renders only the first screen of rows.
        key={`${mood} ${query}`}
        entries={matches}
        empty={{ icon: 'magnify', title: t('lookingBack.noMatch'), text: t('lookingBack.noMatchText') }}
        header={null}
      />
    </>
  );
});
