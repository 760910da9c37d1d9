import type { RecordServer } from '@/api/records';
import { DIARY_DRAFTS, type DiaryDraft } from '@/domain/diary';
import type { StoredRecord, Version } from '@/domain/records';
import type { NoteStore } from '@/stores/notes';

/** Stores the text of a diary version that loses a conflict as a local draft. Idempotent per version. */
export const saveConflictDraft = async (
  notes: NoteStore,
  losingVersion: Version,
  winningContent: Version['content']
) => {
  const { id, updatedAt, content } = losingVersion as Version<'diary'>;
  const winningEntry = winningContent as Version<'diary'>['content'];
  if (!content?.body || content.body === winningEntry?.body) return;
  const draft: DiaryDraft = { date: content.date, mood: content.mood, body: content.body, overruled: true };
  await notes.put(`${DIARY_DRAFTS}${id}-${updatedAt.toString(36)}`, draft);
};

/** Saves a conflict draft if uploading the diary edit `record` would replace a version that it was not based on. */
export const preserveConcurrentEdit = async (
  notes: NoteStore,
  server: RecordServer,
  record: StoredRecord,
  uploadTimestamp: number
) => {
  // `editedFrom` is 0 for a new entry. A deletion removes the entry's text on purpose.
  if (!record.editedFrom || !record.content) return;
  const remote = await server.get('diary', record.id);
  if (remote && remote.updatedAt > record.editedFrom && remote.updatedAt <= uploadTimestamp)
    await saveConflictDraft(notes, remote, record.content);
};
