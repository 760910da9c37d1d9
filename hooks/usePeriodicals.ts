import { useRef, useState } from 'react';

import { addIssueImage, deleteIssue, saveIssue, watchIssueBody, watchIssueImage, watchIssues } from '@/api/periodicals';
import { altSchema, imageIdOf, type IssueInput, issueSchema, type Picture } from '@/domain/periodical';
import { newId } from '@/domain/records';
import { dateAt } from '@/domain/time';
import { sayDone } from '@/utils/toast';

import { useAction, useCall, useServer } from './useAction';
import { useForm } from './useForm';
import { useLive, useLivePages } from './useLive';
import { useDraft, useKeptAsDraft } from './useNotes';
import { useServices } from './useRuntime';
import { useWords } from './useWords';

export const usePublishedIssues = () =>
  // Ten years of monthly issues in one page, since only the first page is kept for offline reading.
  useLivePages(['issues'], (count) => watchIssues('published', count), { keep: 'private', pageSize: 120 });

export const useAllIssues = () => useLivePages(['allIssues'], (count) => watchIssues('all', count));

export const useIssueBody = (issueId: string | undefined, keep: 'private' | false) =>
  useLive(['issueBody', issueId, keep], issueId ? watchIssueBody(issueId) : null, { keep });

/** Any address other than one of the issue's own images loads nothing. */
export const useIssueImage = (issueId: string, url: string) => {
  const imageId = imageIdOf(url);
  const watch = imageId ? watchIssueImage(issueId, imageId) : null;
  return useLive(['issueImage', issueId, imageId], watch, { keep: 'private', fixed: true }).data;
};

export const useIssueForm = (issue: IssueInput | undefined, onDone: () => void) => {
  const { t } = useWords();
  const save = useServer(saveIssue);
  const draft = useDraft<IssueInput>(`draft/issue/${issue?.id ?? 'new'}`);
  const [initial] = useState(() => {
    const blank = { title: '', coverUrl: '', coverAlt: '', body: '', published: false };
    return draft.found ?? issue ?? { ...blank, id: newId(Date.now()), issueDate: dateAt(Date.now()) };
  });
  const publishing = useRef(false);

  const leave = () => {
    draft.close();
    onDone();
  };
  const form = useForm(issueSchema, initial, async (input) => {
    await save({ ...input, published: publishing.current });
    sayDone(t(publishing.current ? 'periodicals.nowPublished' : 'periodicals.nowDraft'));
    leave();
  });
  useKeptAsDraft(draft, form);
  const remove = useCall(deleteIssue, { done: t('periodicals.deleted'), onDone: leave }).run;

  return {
    form,
    saveAs: (published: boolean) => {
      publishing.current = published;
      form.submit();
    },
    discard: leave,
    remove: () => remove({ issueId: initial.id })
  };
};

/** Picks a picture, then holds it until it has been described and uploaded. */
export const usePictureUpload = (issueId: string, onAdded: (imageId: string, alt: string) => void) => {
  const { pickPicture } = useServices();
  const add = useServer(addIssueImage);
  const [picked, setPicked] = useState<{ imageId: string; picture: Picture }>();

  const form = useForm(altSchema, { alt: '' }, async ({ alt }) => {
    if (!picked) return;
    await add({ issueId, ...picked });
    setPicked(undefined);
    onAdded(picked.imageId, alt);
  });
  const pick = useAction(pickPicture, {
    onDone: (picture) => {
      form.reset();
      setPicked(picture && { imageId: newId(Date.now()), picture });
    }
  });
  return { pick, picture: picked?.picture, form, cancel: () => setPicked(undefined) };
};
