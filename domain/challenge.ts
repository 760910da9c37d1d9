import { type InferType, object, string } from 'yup';

import { idField, problem, requiredText } from './fields';
import { limits } from './limits';

export const categories = ['exercise', 'rest', 'talk', 'hobby', 'mindfulness', 'other'] as const;
export type Category = (typeof categories)[number];

export const reportReasons = ['worried', 'unkind', 'unsafe', 'personal', 'spam'] as const;
export type ReportReason = (typeof reportReasons)[number];

export const REPORTS_TO_HIDE = 3;

export type HoldCause = 'link' | 'phone' | 'word';

/** `posts/{id}`. It names no account, since rules can't hide a field. */
export type Post = {
  id: string;
  authorAlias: string;
  category: Category;
  text: string;
  cheerCount: number;
  status: 'visible' | 'hidden' | 'removed';
  /** Why it is hidden, if that was the server's own doing and not the result of reports. */
  heldFor: HoldCause | null;
  createdAt: number;
};

/** `cheers/{postId}_{userId}`, and the base of a report. The post's time lets a feed read only those it shows. */
export type Reaction = { postId: string; userId: string; postCreatedAt: number; createdAt: number };

/** `reports/{postId}_{userId}`, with the text as it was when reported. */
export type Report = Reaction & { reason: ReportReason; text: string; resolved: boolean };

/** `reviews/{postId}`: a post that waits for staff, with its unresolved reports and nobody's identity. */
export type Review = Pick<Post, 'id' | 'authorAlias' | 'text' | 'status' | 'heldFor'> & {
  reports: Pick<Report, 'reason' | 'text'>[];
  worried: boolean;
  since: number;
};

export const verdicts = ['restore', 'remove', 'bar'] as const;
export type Verdict = (typeof verdicts)[number];

export const postSchema = object({
  id: idField(),
  category: string().required(problem('noCategory')).oneOf(categories, problem('noCategory')),
  text: requiredText(limits.postMax, limits.postMin)
});
export type PostInput = InferType<typeof postSchema>;

/** An alias is stored as `quality-creature-number`, so each reader sees it in their own language. */
export const aliasWords = {
  qualities: ['gentle', 'quiet', 'warm', 'brave', 'sunny', 'cosy', 'kind', 'steady', 'bright', 'curious'],
  creatures: ['otter', 'crane', 'deer', 'magpie', 'rabbit', 'turtle', 'whale', 'sparrow', 'bear', 'squirrel']
} as const;
