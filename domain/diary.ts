import { sortedBy } from '../utils/lists';
import { type Problem, problem } from './fields';
import { limits } from './limits';
import { excerpt, lengthOf } from './text';
import type { PlainDate } from './time';

export const moods = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof moods)[number];

export type DiaryEntry = { date: PlainDate; mood: Mood; body: string; createdAt: number };

export type DiaryDraft = Pick<DiaryEntry, 'date' | 'body'> & {
  mood: Mood | null;
  /** The entry's body when this draft was started, for detecting an edit from another device. */
  baseBody?: string;
  /** True if this draft holds the text that lost a conflict between two devices. */
  overruled?: boolean;
};

export const DIARY_DRAFTS = 'draft/diary/';

// The entities that an editor writes when it turns text into HTML.
const ENTITIES: Record<string, string> = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"', '&nbsp;': ' ' };

/** For showing and searching as text. Not for putting back into a page. */
export const wordsOf = (html: string) =>
  html
    .replace(/<\/?(?:div|p|li|br)\b[^>]*>/gi, '\n')
    .replace(/<[^>]*>/g, '')
    .replace(/&\w+;/g, (entity) => ENTITIES[entity] ?? entity)
    .trim();

export const firstLine = (html: string) => excerpt(wordsOf(html).split('\n', 1)[0] ?? '', limits.preview);

export const newestFirst = <Entry extends DiaryEntry>(entries: readonly Entry[]) =>
  sortedBy(entries, ({ date, createdAt }) => `${date}${createdAt}`).reverse();

/** `latestDate` is today, or the entry's own date if it was written in a zone where it is already tomorrow. */
export const draftProblem = (draft: DiaryDraft, latestDate: PlainDate): Problem | undefined => {
  if (draft.date > latestDate) return problem('futureDate');
  if (lengthOf(draft.body) > limits.diaryBody) return problem('entryTooLong', limits.diaryBody);
  return draft.mood === null ? problem('noMood') : undefined;
};
