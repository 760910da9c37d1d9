import type { DocumentReference } from 'firebase-admin/firestore';

import type { AuditAction, AuditEntry, MemberCursor } from '@/domain/staff';

import { auditLog } from './db';

type Writer = { set: (reference: DocumentReference, data: object) => unknown };
type About = { subject?: MemberCursor | null; itemId?: string; entryId?: string };

const named = ({ id, displayName }: MemberCursor) => ({ id, displayName });

/** Written in the same transaction or batch as the action, so neither exists without the other. */
export const audit = (writer: Writer, actor: MemberCursor, action: AuditAction, about: About = {}) => {
  const { subject, itemId, entryId } = about;
  const entry: Omit<AuditEntry, 'id'> = {
    action,
    at: Date.now(),
    actor: named(actor),
    ...(subject !== undefined && { subject: subject && named(subject) }),
    ...(itemId && { itemId })
  };
  writer.set(entryId ? auditLog.doc(entryId) : auditLog.doc(), entry);
};
