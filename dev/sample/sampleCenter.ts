import { join } from 'node:path';

import { DAY, HOUR, MINUTE } from '@/domain/time';
import { callbacks, db } from '@/functions/lib/db';
import { assignCase, setRoleClaim } from '@/functions/lib/roles';
import { readSettingsFile } from '@/functions/setup/files';
import { loadCenter } from '@/functions/setup/loadCenter';

import { makeFeed } from './feed';
import { issues } from './issues';
import { makeIssue, makeMessage, makePerson, profileOf } from './making';
import { makeOwnRecords } from './ownRecords';

export const loadSampleSettings = (managerEmail?: string) =>
  loadCenter({ settings: readSettingsFile(join(__dirname, 'center.json')), managerEmail });

/** A center on an ordinary day. Everyone and everything in it is made up. */
export const makeSampleCenter = async () => {
  const { id, email } = await makePerson('Seo-yeon Han', 'manager@example.com');
  await loadSampleSettings(email);
  const manager = await profileOf(id);

  const counselor = await makePerson('Ji-woo Park', 'counselor@example.com', { role: 'counselor' });
  const member = await makePerson('Mina Kim', 'member@example.com', { counselor, alias: 'quiet-otter-42' });
  const resident = await makePerson('Joon Lee', 'resident@example.com');
  const former = await makePerson('Hana Choi', 'former@example.com', { counselor });
  const waiting = await makePerson('Tae-ho Yoon', 'taeho@example.com', { counselor });

  const ago = (ms: number) => Date.now() - ms;
  await makeMessage(member, member, 'I tried the wind-down routine three nights this week.', ago(DAY + 2 * HOUR));
  await makeMessage(
    member,
    counselor,
    'Three nights is a real start. What was different about those evenings?',
    ago(DAY + HOUR)
  );
  await makeMessage(member, member, 'I left my phone in the kitchen. It was harder than I expected.', ago(DAY));
  await makeMessage(member, counselor, 'It usually is. Shall we look at it together on Tuesday?', ago(3 * HOUR), null);
  await makeMessage(
    waiting,
    waiting,
    'Could we move next week’s visit? My shifts have changed.',
    ago(95 * MINUTE),
    null
  );
  await makeMessage(former, counselor, 'You have come a long way, Hana. Call us whenever you need to.', ago(9 * DAY));

  await Promise.all([
    makeOwnRecords(member),
    makeOwnRecords(former),
    makeFeed(member),
    ...issues.map((issue) => makeIssue(issue))
  ]);
  await db.runTransaction((transaction) => Promise.resolve(assignCase(transaction, former, null)));
  await setRoleClaim(former.id, 'resident');

  const caller = await makePerson('Eun-ji Jung', 'eunji@example.com', { emailConfirmedAt: null });
  const request = { phone: '010-0000-0142', bestTime: 'afternoon', voicemail: false, status: 'waiting' };
  await callbacks.doc(caller.id).set({ ...request, displayName: caller.displayName, requestedAt: ago(5 * HOUR) });

  return { resident, member, former, counselor, manager };
};
