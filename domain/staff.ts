import type { Profile } from './account';
import { normalizeForSearch } from './text';

/** All that staff may know of an account. Never its alias, blocks or bar. */
export type Member = Pick<Profile, 'id' | 'displayName' | 'email' | 'role' | 'manager' | 'assignedCounselorId'> & {
  confirmed: boolean;
};

export const asMember = (profile: Profile): Member => {
  const { id, displayName, email, role, manager, assignedCounselorId, emailConfirmedAt } = profile;
  return { id, displayName, email, role, manager, assignedCounselorId, confirmed: emailConfirmedAt !== null };
};

export type Colleague = Member & { caseload: number };

export const positions = ['none', 'counselor', 'manager'] as const;
export type Position = (typeof positions)[number];

export type MemberCursor = Pick<Member, 'id' | 'displayName'>;
export type MemberPage = { members: Member[]; next: MemberCursor | null };

const LONGEST_TERM = 40;

export const searchTerm = (text: string) => [...normalizeForSearch(text)].slice(0, LONGEST_TERM).join('').trim();

/** Firestore can't search inside text, so an account lists every beginning of its address and of each name. */
export const searchTerms = ({ displayName, email }: Pick<Profile, 'displayName' | 'email'>) => {
  const name = [...normalizeForSearch(displayName)];
  // A Korean given name follows the family name with no space.
  const starts = name.flatMap((letter, index) =>
    index === 0 || /[ -]/.test(name[index - 1] ?? '') || /[가-힣]/.test(letter) ? [name.slice(index)] : []
  );
  const beginnings = [...starts.slice(0, 8), [...email]].flatMap((letters) =>
    letters.slice(0, LONGEST_TERM).map((_, end) => searchTerm(letters.slice(0, end + 1).join('')))
  );
  return [...new Set(beginnings)];
};

export type AuditAction =
  | 'caseGranted'
  | 'caseReassigned'
  | 'caseRevoked'
  | 'replied'
  | 'threadSettled'
  | 'counselorAdded'
  | 'counselorRemoved'
  | 'managerAdded'
  | 'managerRemoved'
  | 'caseloadTaken'
  | 'caseloadGiven'
  | 'settingsChanged'
  | 'callbackTried'
  | 'callbackDone'
  | 'postRestored'
  | 'postRemoved'
  | 'authorBarred'
  | 'issueSaved'
  | 'issuePublished'
  | 'issueUnpublished'
  | 'issueDeleted'
  | 'accountErased';

/** `auditLog/{id}`. It never holds content. A person is null once their account is erased. */
export type AuditEntry = {
  id: string;
  action: AuditAction;
  at: number;
  actor: MemberCursor | null;
  subject?: MemberCursor | null;
  /** The post or issue acted on. */
  itemId?: string;
};
