import { FieldPath } from 'firebase-admin/firestore';
import { object, string } from 'yup';

import type { Profile } from '@/domain/account';
import { idField, optionalText } from '@/domain/fields';
import { limits } from '@/domain/limits';
import { asMember, type MemberPage, searchTerm } from '@/domain/staff';

import { audit } from './lib/audit';
import { db, listOf, users } from './lib/db';
import { aboutMember, activeProfile, guarded, refusal } from './lib/guard';
import { assignCase, setRoleClaim } from './lib/roles';

const PAGE = 20;

const lookupSchema = object({
  text: optionalText(limits.email),
  after: object({ id: idField(), displayName: string().defined() }).nullable().default(null)
});

export const findMembers = guarded('staff', lookupSchema, async ({ text, after }): Promise<MemberPage> => {
  const term = searchTerm(text);
  const sorted = (term ? users.where('searchTerms', 'array-contains', term) : users)
    .orderBy('displayName')
    .orderBy(FieldPath.documentId());
  const found = listOf<Profile>(
    await (after ? sorted.startAfter(after.displayName, after.id) : sorted).limit(PAGE).get()
  );
  const last = found[PAGE - 1];

  return {
    members: found.filter((profile) => !profile.deletionRequestedAt).map(asMember),
    next: last ? { id: last.id, displayName: last.displayName } : null
  };
});

const caseSchema = aboutMember.shape({ counselorId: idField().nullable() });

export const setCase = guarded('staff', caseSchema, async ({ memberId, counselorId }, caller) => {
  await db.runTransaction(async (transaction) => {
    const member = await activeProfile(memberId, transaction);
    const counselor = counselorId === null ? null : await activeProfile(counselorId, transaction, 'needsCounselor');
    if (member.role === 'counselor') throw refusal('isStaff');
    if (counselor && counselor.role !== 'counselor') throw refusal('needsCounselor');
    if (counselor && !member.emailConfirmedAt) throw refusal('unconfirmed');
    if (member.assignedCounselorId === counselorId) return;

    assignCase(transaction, member, counselor);
    const opened = member.role === 'case_member' ? 'caseReassigned' : 'caseGranted';
    audit(transaction, caller, counselor ? opened : 'caseRevoked', { subject: member });
  });
  await setRoleClaim(memberId, counselorId ? 'case_member' : 'resident');
});

export const handOver = guarded('manager', object({ fromId: idField(), toId: idField() }), ({ fromId, toId }, caller) =>
  db.runTransaction(async (transaction) => {
    const from = await activeProfile(fromId, transaction);
    const to = await activeProfile(toId, transaction, 'needsCounselor');
    if (to.role !== 'counselor' || fromId === toId) throw refusal('needsCounselor');

    const members = listOf<Profile>(await transaction.get(users.where('assignedCounselorId', '==', fromId)));
    if (members.length === 0) return;
    for (const member of members) assignCase(transaction, member, to);
    audit(transaction, caller, 'caseloadTaken', { subject: from });
    audit(transaction, caller, 'caseloadGiven', { subject: to });
  })
);
