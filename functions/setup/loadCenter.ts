import { isDeepStrictEqual } from 'node:util';

import type { Transaction } from 'firebase-admin/firestore';

import { emailSchema, type Profile } from '@/domain/account';
import type { Center } from '@/domain/center';
import { parseOrExplain } from '@/domain/parse';
import type { Questionnaire, QuestionnaireText } from '@/domain/questionnaire';

import { centerSettings, db, heldWords, listOf, questionnaires, users } from '../lib/db';
import { setRoleClaim } from '../lib/roles';
import { builtInHeldWords, builtInQuestionnaires } from './builtIn';

type Setup = { settings?: Center; editions?: QuestionnaireText[]; managerEmail?: string };
type Stored = Questionnaire & { id: string; builtIn: boolean };

const findManager = async (transaction: Transaction, address: string) => {
  const { email } = parseOrExplain('--manager', emailSchema, { email: address });
  const [profile] = listOf<Profile>(await transaction.get(users.where('email', '==', email)));
  if (!profile || profile.deletionRequestedAt) throw new Error(`${email} has no account. Sign up in the app first.`);
  if (!profile.emailConfirmedAt) throw new Error(`${email} is not confirmed. Confirm it in the app, under Account.`);
  if (profile.role === 'case_member') throw new Error(`${email} is a case member, and can't also be staff.`);
  return profile;
};

/** Loads all of it or none of it, and returns what it changed, a line each. */
export const loadCenter = async ({ settings, editions = [], managerEmail }: Setup) => {
  if (new Set(editions.map(({ type }) => type)).size < editions.length)
    throw new Error('Two questionnaire files have the same type.');

  const { changes, manager } = await db.runTransaction(async (transaction) => {
    const [oldSettings, oldWords] = await transaction.getAll(centerSettings, heldWords);
    const stored = listOf<Stored>(await transaction.get(questionnaires));
    const manager = managerEmail === undefined ? undefined : await findManager(transaction, managerEmail);
    if (!settings && !oldSettings?.exists) throw new Error('This center has no settings yet. Give --settings FILE.');
    const changes: string[] = [];

    if (settings && !isDeepStrictEqual(settings, oldSettings?.data())) {
      transaction.set(centerSettings, settings);
      changes.push(`Loaded the settings of ${settings.name}.`);
    }
    if (!oldWords?.exists) transaction.set(heldWords, { words: builtInHeldWords });

    for (const standard of builtInQuestionnaires) {
      const { id: _id, version = 0, builtIn = true, ...before } = stored.find(({ id }) => id === standard.type) ?? {};
      // A center's own edition stays until it loads another.
      const text = editions.find(({ type }) => type === standard.type) ?? (builtIn ? standard : undefined);
      if (!text || isDeepStrictEqual(text, before)) continue;
      transaction.set(questionnaires.doc(text.type), { ...text, version: version + 1, builtIn: text === standard });
      changes.push(`Loaded the ${text.type} checkup as version ${version + 1}.`);
    }

    if (manager && !manager.manager) {
      transaction.update(users.doc(manager.id), { role: 'counselor', manager: true });
      changes.push(`${manager.email} is now a manager.`);
    }
    return { changes, manager };
  });

  if (manager) await setRoleClaim(manager.id, 'counselor');
  return changes.length > 0 ? changes : ['Nothing needed changing.'];
};
