import { collection, limit, orderBy, query } from 'firebase/firestore';

import type { DeletionRequest } from '@/domain/account';
import type { AuditEntry, Colleague, MemberCursor, MemberPage, Position } from '@/domain/staff';
import { MINUTE } from '@/domain/time';

import { callable } from './call';
import { watchList } from './watch';

export const watchDeletionRequests = (count: number) =>
  watchList<DeletionRequest>((db) => query(collection(db, 'deletionRequests'), orderBy('dueAt'), limit(count)));

export const watchAuditLog = (count: number) =>
  watchList<AuditEntry>((db) => query(collection(db, 'auditLog'), orderBy('at', 'desc'), limit(count)));

export const findMembers = callable<{ text: string; after: MemberCursor | null }, MemberPage>('findMembers');
export const listColleagues = callable<void, Colleague[]>('listColleagues');

/** A counselor opens or moves the case, and null ends it. */
export const setCase = callable<{ memberId: string; counselorId: string | null }>('setCase');
export const setPosition = callable<{ memberId: string; position: Position }>('setPosition');
export const handOver = callable<{ fromId: string; toId: string }>('handOver', 2 * MINUTE);
export const completeDeletion = callable<{ memberId: string }, { mailed: boolean }>('completeDeletion', 9 * MINUTE);
