import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';

import type { Issue, IssueInput, Picture } from '@/domain/periodical';

import { callable } from './call';
import { watchDocument, watchList } from './watch';

export const watchIssues = (which: 'published' | 'all', count: number) =>
  watchList<Issue>((db) =>
    query(
      collection(db, 'periodicals'),
      ...(which === 'published' ? [where('published', '==', true)] : []),
      orderBy('issueDate', 'desc'),
      limit(count)
    )
  );

export const watchIssueBody = (issueId: string) =>
  watchDocument<{ body: string }>((db) => doc(db, 'periodicals', issueId, 'text', 'body'));

export const watchIssueImage = (issueId: string, imageId: string) =>
  watchDocument<Picture>((db) => doc(db, 'periodicals', issueId, 'images', imageId));

export const saveIssue = callable<IssueInput>('saveIssue');
export const addIssueImage = callable<{ issueId: string; imageId: string; picture: Picture }>('addIssueImage');
export const deleteIssue = callable<{ issueId: string }>('deleteIssue');
