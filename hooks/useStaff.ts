import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { Call } from '@/api/call';
import * as api from '@/api/staff';
import type { Colleague, Member, MemberCursor } from '@/domain/staff';
import { normalizeForSearch } from '@/domain/text';
import { pause } from '@/utils/async';
import { sayDone, sayNote } from '@/utils/toast';

import { useCall, useServer } from './useAction';
import { type Paged, type Remote, useLivePages } from './useLive';
import { useRuntime } from './useRuntime';
import { useWords } from './useWords';

const TYPING_PAUSE = 200;

export const useMemberSearch = (typed: string): Paged<Member> => {
  const find = useServer(api.findMembers);
  const text = normalizeForSearch(typed);
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetching } = useInfiniteQuery({
    queryKey: ['people', 'search', text],
    queryFn: async ({ pageParam, signal }) => {
      // The next keystroke aborts this query, so only a pause in typing reaches the server.
      if (text && !pageParam) await pause(TYPING_PAUSE);
      return signal.aborted ? { members: [], next: null } : find({ text, after: pageParam });
    },
    initialPageParam: null as MemberCursor | null,
    getNextPageParam: ({ next }) => next,
    placeholderData: keepPreviousData,
    gcTime: 0
  });
  return {
    data: data?.pages.flatMap(({ members }) => members),
    failure: error ?? undefined,
    retry: () => void refetch(),
    more: hasNextPage && !isFetching ? () => void fetchNextPage() : undefined
  };
};

export const useColleagues = (): Remote<Colleague[]> => {
  const list = useServer(api.listColleagues);
  const { data, error, refetch } = useQuery({ queryKey: ['people', 'colleagues'], queryFn: () => list(), gcTime: 0 });
  return { data, failure: error ?? undefined, retry: () => void refetch() };
};

export const useDeletionRequests = () => useLivePages(['deletions'], api.watchDeletionRequests, { pageSize: 50 });

export const useAuditLog = () => useLivePages(['audit'], api.watchAuditLog, { pageSize: 30 });

const usePeopleCall = <Input>(call: Call<Input, void>) => {
  const { queries } = useRuntime();
  const { t } = useWords();
  const onDone = () => void queries.invalidateQueries({ queryKey: ['people'] });
  return useCall(call, { working: t('common.working'), done: t('common.done'), onDone }).run;
};

export const usePeopleChanges = () => ({
  setCase: usePeopleCall(api.setCase),
  setPosition: usePeopleCall(api.setPosition),
  handOver: usePeopleCall(api.handOver)
});

export const useErasing = () => {
  const { t } = useWords();
  return useCall(api.completeDeletion, {
    onDone: ({ mailed }) => (mailed ? sayDone(t('deletions.erased')) : sayNote(t('deletions.erasedUnmailed')))
  });
};
