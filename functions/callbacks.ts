import { string } from 'yup';

import { type Callback, callbackSchema, callOutcomes } from '@/domain/callback';

import { audit } from './lib/audit';
import { callbacks, dataOf, db } from './lib/db';
import { aboutMember, guarded, noInput, refusal } from './lib/guard';

export const requestCallback = guarded('anyone', callbackSchema, (input, { id, displayName }) =>
  db.runTransaction(async (transaction) => {
    const earlier = dataOf<Callback>(await transaction.get(callbacks.doc(id)));
    // Asking again while waiting keeps the place in the queue.
    const requestedAt = earlier && earlier.status !== 'done' ? earlier.requestedAt : Date.now();
    const request: Omit<Callback, 'id'> = { ...input, displayName, status: 'waiting', requestedAt };
    transaction.set(callbacks.doc(id), request);
  })
);

export const cancelCallback = guarded('anyone', noInput, async (_, caller) => {
  await callbacks.doc(caller.id).delete();
});

const callSchema = aboutMember.shape({ outcome: string().required().oneOf(callOutcomes) });

export const recordCall = guarded('staff', callSchema, ({ memberId, outcome }, caller) =>
  db.runTransaction(async (transaction) => {
    const request = dataOf<Callback>(await transaction.get(callbacks.doc(memberId)));
    if (!request || request.status === 'done') throw refusal('gone');
    transaction.update(callbacks.doc(memberId), { status: outcome });
    audit(transaction, caller, outcome === 'done' ? 'callbackDone' : 'callbackTried', { subject: request });
  })
);
