import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import * as api from '@/api/challenge';
import { type Category, type Post, type PostInput, postSchema, type ReportReason } from '@/domain/challenge';
import { newId } from '@/domain/records';
import { toggled } from '@/utils/lists';
import { sayFailed } from '@/utils/toast';

import { useAction, useCall, useServer } from './useAction';
import { useForm } from './useForm';
import { useLive, useLivePages } from './useLive';
import { useDraft, useKeptAsDraft } from './useNotes';
import { useAccount, useProfile, useServices } from './useRuntime';
import { useWords } from './useWords';

export type FeedFilter = Category | 'all' | 'mine';

/** The ids of the posts, among those loaded, that this person has cheered or reported. */
const useReactedTo = (kind: 'cheers' | 'reports', filter: FeedFilter, oldest: number | undefined) => {
  const { uid } = useAccount();
  const watch = oldest === undefined ? null : api.watchReactions(kind, uid, oldest);
  const { data, failure } = useLive([kind, filter], watch, { keep: 'private', reach: oldest });
  return { ids: data?.map(({ postId }) => postId) ?? [], known: !watch || Boolean(data ?? failure) };
};

export const useFeed = (filter: FeedFilter) => {
  const { t } = useWords();
  const { alias, blockedAliases } = useProfile();
  const selection = filter === 'mine' ? { alias } : { category: filter === 'all' ? undefined : filter };
  const remote = useLivePages(['feed', selection], (count) => api.watchPosts(selection, count), { keep: 'private' });
  const oldest = remote.data?.at(-1)?.createdAt;
  const cheered = useReactedTo('cheers', filter, oldest);
  const reported = useReactedTo('reports', filter, oldest);

  // A reported post vanishes at once, and comes back only if the report is refused.
  const [reporting, setReporting] = useState<string[]>([]);
  const send = useServer(api.reportPost);
  const report = async (input: { postId: string; reason: ReportReason }) => {
    setReporting((ids) => [...ids, input.postId]);
    await send(input).catch((error: unknown) => {
      setReporting((ids) => toggled(ids, input.postId));
      throw error;
    });
  };

  const isShown = ({ id, authorAlias }: Post) =>
    !blockedAliases.includes(authorAlias) && !reported.ids.includes(id) && !reporting.includes(id);

  return {
    // Held back until the person's reports are known, so that a post they reported never flashes by.
    posts: { ...remote, data: reported.known ? remote.data?.filter(isShown) : undefined },
    cheeredIds: cheered.ids,
    report: useAction(report, { done: t('challenge.reported') }).run
  };
};

/** Answers at once, and goes back to what the server says if it refuses. */
export const useCheer = (post: Post, cheered: boolean) => {
  const { failure } = useWords();
  const { pulse } = useServices();
  const [wish, setWish] = useState<boolean>();
  const { mutate, isPending } = useMutation({
    mutationFn: useServer(api.setCheer),
    // Quick taps reach the server in the order in which they were made.
    scope: { id: post.id },
    onError: (error) => {
      setWish(undefined);
      sayFailed(failure(error));
    }
  });
  if (wish === cheered && !isPending) setWish(undefined);

  const on = wish ?? cheered;
  const toggle = () => {
    pulse();
    setWish(!on);
    mutate({ postId: post.id, on: !on });
  };
  return { on, count: Math.max(0, post.cheerCount + Number(on) - Number(cheered)), toggle };
};

export const usePostRemoval = () => useCall(api.deletePost, { done: useWords().t('challenge.deleted') }).run;

export const useBlocking = () => useCall(api.setBlocked, { working: useWords().t('common.working') }).run;

export const useRulesAcceptance = () => useCall(api.acceptRules);

export const usePostForm = (post: PostInput | undefined, onSaved: (status: Post['status']) => void) => {
  type Values = Omit<PostInput, 'category'> & { category: Category | null };
  const save = useServer(api.savePost);
  const draft = useDraft<Values>(`draft/post/${post?.id ?? 'new'}`);
  const [initial] = useState<Values>(() => draft.found ?? post ?? { id: newId(Date.now()), category: null, text: '' });

  const form = useForm(postSchema, initial, async (input) => {
    const status = await save(input);
    draft.close();
    onSaved(status);
  });
  useKeptAsDraft(draft, form);
  return form;
};

export const useReviews = () => useLivePages(['reviews'], api.watchReviews, { pageSize: 50 });

export const useVerdict = () => {
  const { t } = useWords();
  return useCall(api.reviewPost, { working: t('common.working'), done: t('common.done') }).run;
};
