import { useRef, useState } from 'react';

import { DIARY_DRAFTS, type DiaryDraft, type DiaryEntry, draftProblem, wordsOf } from '@/domain/diary';
import { safeHtml } from '@/domain/richText';
import { tidy } from '@/domain/text';
import { saveConflictDraft } from '@/sync/conflictDrafts';
import type { RichEditorHandle } from '@/types/services';

import { useAction } from './useAction';
import { useDraft } from './useNotes';
import { useToday } from './useNow';
import { useRecord } from './useRecords';
import { useAccount } from './useRuntime';
import { useWords } from './useWords';

const asStored = (html: string) => {
  const safe = tidy(safeHtml(html));
  return wordsOf(safe) ? safe : '';
};

export const useDiaryEditor = (id: string, onClose: () => void) => {
  const words = useWords();
  const { records, notes } = useAccount();
  const today = useToday();
  const entry = useRecord('diary', id);
  const draft = useDraft<DiaryDraft>(DIARY_DRAFTS + id);
  const editorRef = useRef<RichEditorHandle>(null);

  // Read once, so that a sync never overwrites what is being typed.
  const [original] = useState(() => ({
    date: entry?.date ?? today,
    mood: entry?.mood ?? null,
    body: asStored(entry?.body ?? '')
  }));
  const [values, setValues] = useState<DiaryDraft>(draft.found ?? { ...original, baseBody: entry?.body });
  const [initialHtml] = useState(() => safeHtml(values.body));
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState<unknown>();

  const change = (changes: Partial<DiaryDraft>) => {
    const next = { ...values, ...changes };
    const untouched = next.date === original.date && next.mood === original.mood && next.body === original.body;
    setValues(next);
    draft.keep(untouched ? undefined : next);
    return next;
  };

  const leave = () => {
    draft.close();
    onClose();
  };

  const latestDate = original.date > today ? original.date : today;

  const saveEntry = async (content: DiaryEntry) => {
    const storedRecord = records.shelf('diary').get(id);
    const isEditedElsewhere = storedRecord && storedRecord.content?.body !== values.baseBody;
    if (isEditedElsewhere) await saveConflictDraft(notes, storedRecord, content);
    await records.save('diary', id, content);
  };

  const save = useAction(async () => {
    setTried(true);
    const typed = await editorRef.current?.read().catch(() => undefined);
    const next = { ...values, body: asStored(typed ?? values.body) };
    const { date, mood, body } = next;
    if (mood === null || draftProblem(next, latestDate)) return void change(next);
    await saveEntry({ date, mood, body, createdAt: entry?.createdAt ?? Date.now() }).then(leave, setFailure);
  });

  const problem = draftProblem(values, latestDate);
  const shown = problem && (tried || problem.key === 'entryTooLong') ? words.problem(problem) : undefined;
  const trouble = failure ?? draft.failure;

  return {
    editorRef,
    initialHtml,
    values,
    latestDate,
    exists: entry !== undefined,
    /** The words are in the editor and nowhere else. */
    unkept: draft.failure !== undefined && !save.busy,
    change,
    changeBody: (html: string) => change({ body: asStored(html) }),
    form: { submit: save.run, busy: save.busy, error: shown ?? (trouble ? words.failure(trouble) : undefined) },
    discard: leave,
    remove: useAction(() => records.remove('diary', [id]), { done: words.t('diary.deleted'), onDone: leave }).run
  };
};
