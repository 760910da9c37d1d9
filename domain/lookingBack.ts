import { chunks, grouped, sum } from '../utils/lists';
import { type DiaryEntry, type Mood, wordsOf } from './diary';
import { normalizeForSearch } from './text';
import { datesIn, isWithin, type Period } from './time';

// Keyed by entry object. An edit creates a new object, so no cached value becomes stale.
const searchTextCache = new WeakMap<DiaryEntry, string>();

const getSearchText = (entry: DiaryEntry) => {
  let text = searchTextCache.get(entry);
  if (text === undefined) searchTextCache.set(entry, (text = normalizeForSearch(wordsOf(entry.body))));
  return text;
};

export const warmSearchCache = (entries: DiaryEntry[]) => entries.forEach(getSearchText);

/** The entries that hold every word of the query. */
export const searchEntries = <Entry extends DiaryEntry>(entries: Entry[], query: string, mood: Mood | null) => {
  // A last lone consonant is a Hangul syllable that is still being typed.
  const words = normalizeForSearch(query)
    .replace(/([가-힣])[\u1100-\u1112]$/, '$1')
    .split(' ')
    .filter(Boolean);
  return entries.filter(
    (entry) => (mood === null || entry.mood === mood) && words.every((word) => getSearchText(entry).includes(word))
  );
};

const mean = (numbers: number[]) => (numbers.length > 0 ? sum(numbers) / numbers.length : null);

/** The mean mood of each day that has an entry. */
export const dailyMoods = (entries: DiaryEntry[], period: Period) => {
  const days = grouped(
    entries.filter(({ date }) => isWithin(date, period)),
    ({ date }) => date
  );
  return new Map([...days].map(([date, ofDay]) => [date, sum(ofDay.map(({ mood }) => mood)) / ofDay.length]));
};

const LONGEST_DAILY_TREND = 100;

/** A value a day, or a week over a long period. Where nothing was written the value is null: a gap, not a zero. */
export const moodTrend = (entries: DiaryEntry[], period: Period) => {
  const byDate = dailyMoods(entries, period);
  const dates = datesIn(period);
  const steps = chunks(dates.reverse(), dates.length > LONGEST_DAILY_TREND ? 7 : 1).reverse();
  return {
    values: steps.map((step) => mean(step.flatMap((date) => byDate.get(date) ?? []))),
    daysWritten: byDate.size,
    average: mean([...byDate.values()])
  };
};
