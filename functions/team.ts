import { string } from 'yup';

import type { Profile } from '@/domain/account';
import { asMember, type Colleague, positions } from '@/domain/staff';
import { sortedBy } from '@/utils/lists';

import { audit } from './lib/audit';
import { db, listOf, threads, users } from './lib/db';
import { aboutMember, activeProfile, guarded, noInput, refusal } from './lib/guard';
import { setRoleClaim } from './lib/roles';

const caseloadOf = (uid: string) => threads.where('counselorId', '==', uid);

export const listColleagues = guarded('staff', noInput, async (): Promise<Colleague[]> => {
  const staff = listOf<Profile>(await users.where('role', '==', 'counselor').get());
  return Promise.all(
    sortedBy(staff, ({ displayName }) => displayName).map(async (profile) => ({
      ...asMember(profile),
      caseload: (await caseloadOf(profile.id).count().get()).data().count
    }))
  );
});

const positionSchema = aboutMember.shape({ position: string().required().oneOf(positions) });

export const setPosition = guarded('manager', positionSchema, async ({ memberId, position }, caller) => {
  const role = position === 'none' ? 'resident' : 'counselor';
  const manager = position === 'manager';

  await db.runTransaction(async (transaction) => {
    const subject = await activeProfile(memberId, transaction);
    if (subject.role === 'case_member') throw refusal('hasCase');
    if (role === 'counselor' && !subject.emailConfirmedAt) throw refusal('unconfirmed');
    if (subject.manager && !manager && (await transaction.get(users.where('manager', '==', true).limit(2))).size < 2)
      throw refusal('lastManager');
    if (role === 'resident' && !(await transaction.get(caseloadOf(memberId).limit(1))).empty)
      throw refusal('hasCaseload');

    transaction.update(users.doc(memberId), { role, manager });
    if (subject.role !== role)
      audit(transaction, caller, role === 'counselor' ? 'counselorAdded' : 'counselorRemoved', { subject });
    if (subject.manager !== manager)
      audit(transaction, caller, manager ? 'managerAdded' : 'managerRemoved', { subject });
  });
  await setRoleClaim(memberId, role);
});
