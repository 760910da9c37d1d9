import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { DIARY_DRAFTS, type DiaryDraft, type Mood, newestFirst } from '@/domain/diary';
import { searchEntries, warmSearchCache } from '@/domain/lookingBack';
import { newId } from '@/domain/records';
import { dateAt } from '@/domain/time';

import { useAction } from './useAction';
import { useNote } from './useNotes';
import { useRecord, useRecords } from './useRecords';
import { useAccount, useServices } from './useRuntime';

export const useEntries = () => {
  const entries = useRecords('diary');
  return useMemo(() => newestFirst(entries), [entries]);
};

/** The ids of the entries that have unfinished drafts. */
export const useDraftIds = () =>
  useStore(
    useAccount().notes.state,
    useShallow((notes) =>
      Object.keys(notes).flatMap((key) => (key.startsWith(DIARY_DRAFTS) ? key.slice(DIARY_DRAFTS.length) : []))
    )
  );

export const useDiaryDraft = (id: string) => useNote<DiaryDraft>(DIARY_DRAFTS + id);

export const useEntrySearch = (query: string, mood: Mood | null) => {
  const entries = useEntries();

  useEffect(() => {
    // Runs after the screen has rendered and before the first keystroke.
    const timer = setTimeout(() => warmSearchCache(entries));
    return () => clearTimeout(timer);
  }, [entries]);

  return useMemo(() => searchEntries(entries, query, mood), [entries, query, mood]);
};

/** One tap saves today's mood. Tapping another corrects that entry, unless words were added to it. */
export const useQuickMood = (today: string) => {
  const { records } = useAccount();
  const { pulse } = useServices();
  const [id, setId] = useState<string>();
  const saved = useRecord('diary', id);
  const entry = saved?.date === today && !saved.body ? saved : undefined;

  const { run } = useAction(async (mood: Mood) => {
    const now = Date.now();
    const target = entry?.id ?? newId(now);
    pulse();
    await records.save('diary', target, { date: dateAt(now), mood, body: '', createdAt: entry?.createdAt ?? now });
    setId(target);
  });
  return { entry, choose: run };
};
