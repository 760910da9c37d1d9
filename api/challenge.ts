import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import type { Category, Post, PostInput, Reaction, ReportReason, Review, Verdict } from '@/domain/challenge';

import { callable } from './call';
import { watchList } from './watch';

/** With an alias, that person's own posts in every state. Otherwise what everyone sees. */
export const watchPosts = ({ category, alias }: { category?: Category; alias?: string | null }, count: number) =>
  watchList<Post>((db) =>
    query(
      collection(db, 'posts'),
      alias === undefined ? where('status', '==', 'visible') : where('authorAlias', '==', alias),
      ...(category ? [where('category', '==', category)] : []),
      orderBy('createdAt', 'desc'),
      limit(count)
    )
  );

export const watchReactions = (kind: 'cheers' | 'reports', uid: string, oldestPost: number) =>
  watchList<Reaction>((db) =>
    query(collection(db, kind), where('userId', '==', uid), where('postCreatedAt', '>=', oldestPost))
  );

export const watchReviews = (count: number) =>
  watchList<Review>((db) =>
    query(collection(db, 'reviews'), orderBy('worried', 'desc'), orderBy('since'), limit(count))
  );

export const acceptRules = callable('acceptRules');
export const savePost = callable<PostInput, Post['status']>('savePost');
export const deletePost = callable<{ postId: string }>('deletePost');
export const setCheer = callable<{ postId: string; on: boolean }>('setCheer');
export const reportPost = callable<{ postId: string; reason: ReportReason }>('reportPost');
export const setBlocked = callable<{ alias: string; on: boolean }>('setBlocked');
export const reviewPost = callable<{ postId: string; verdict: Verdict; text: string }>('reviewPost');
