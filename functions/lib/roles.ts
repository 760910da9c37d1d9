import type { Transaction } from 'firebase-admin/firestore';

import { hasOrHadCase, type Profile, type Registration, type Role } from '@/domain/account';
import type { Thread } from '@/domain/chat';
import { searchTerms } from '@/domain/staff';

import { auth, threads, users } from './db';

export const newProfile = (
  email: string,
  { displayName, language }: Pick<Registration, 'displayName' | 'language'>
) => {
  const profile: Omit<Profile, 'id'> = {
    email,
    displayName,
    language,
    role: 'resident',
    manager: false,
    replyNotice: false,
    shareResults: false,
    createdAt: Date.now(),
    disclaimerAcceptedAt: Date.now(),
    emailConfirmedAt: null,
    assignedCounselorId: null,
    caseEndedAt: null,
    deletionRequestedAt: null,
    alias: null,
    blockedAliases: [],
    barred: false
  };
  return { ...profile, searchTerms: searchTerms(profile) };
};

/** Follows the profile. If this step is ever lost, the person's app notices and asks for it again. */
export const setRoleClaim = (uid: string, role: Role) => auth.setCustomUserClaims(uid, { role });

const EMPTY_THREAD = {
  askedAt: 0,
  askedPreview: '',
  repliedAt: 0,
  replyPreview: '',
  settledAt: 0,
  waitingSince: 0,
  unreadReplies: 0,
  noticeSent: false
} satisfies Partial<Thread>;

/** Opens, moves or ends a case. Consent to share results was given to one counselor, so any of these clears it. */
export const assignCase = (transaction: Transaction, member: Profile, counselor: Profile | null) => {
  const counselorId = counselor?.id ?? null;
  transaction.update(users.doc(member.id), {
    role: counselor ? 'case_member' : 'resident',
    assignedCounselorId: counselorId,
    caseEndedAt: counselor ? null : Date.now(),
    shareResults: false
  } satisfies Partial<Profile>);

  const thread: Partial<Thread> = {
    ...(!hasOrHadCase(member) && EMPTY_THREAD),
    memberName: member.displayName,
    counselorId,
    counselorName: counselor?.displayName ?? null,
    sharesResults: false
  };
  transaction.set(threads.doc(member.id), thread, { merge: true });
};
