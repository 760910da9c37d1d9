import { createHash, randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';

import { codeRules } from '@/domain/account';
import { DAY, MINUTE } from '@/domain/time';

import { codes, dataOf, db } from './db';
import { refusal } from './guard';

export const codePurposes = ['confirm', 'reset'] as const;
type Purpose = (typeof codePurposes)[number];

const CODES_A_DAY = 8;

type StoredCode = { hash: string | null; salt: string; expiresAt: number; tries: number; sentAt: number[] };

/** Named by a hash, so that the address of someone who has no account is never stored. */
export const codeFor = (purpose: Purpose, email: string) =>
  codes.doc(createHash('sha256').update(`${purpose} ${email}`).digest('hex'));

const hashOf = async (code: string, salt: string) =>
  ((await promisify(scrypt)(code, salt, 32)) as Buffer).toString('hex');

/** Makes a code, which replaces any earlier one. */
export const issueCode = async (purpose: Purpose, email: string) => {
  const code = String(randomInt(10 ** codeRules.digits)).padStart(codeRules.digits, '0');
  const salt = randomBytes(16).toString('hex');
  const hash = await hashOf(code, salt);

  await db.runTransaction(async (transaction) => {
    const now = Date.now();
    const before = dataOf<StoredCode>(await transaction.get(codeFor(purpose, email)));
    const recent = before?.sentAt.filter((at) => at > now - DAY) ?? [];
    if (recent.length >= CODES_A_DAY) throw refusal('tooOften');
    if (recent.some((at) => at > now - MINUTE)) throw refusal('codeJustSent');

    const stored: StoredCode = { hash, salt, expiresAt: now + codeRules.lifetime, tries: 0, sentAt: [...recent, now] };
    // Firestore's time-to-live policy deletes it by `purgeAt`.
    transaction.set(codeFor(purpose, email), { ...stored, purgeAt: new Date(now + DAY) });
  });
  return code;
};

/** Uses a code up, or refuses. Each guess is counted in a transaction, so guesses sent at once get no extra tries. */
export const redeemCode = async (purpose: Purpose, email: string, code: string) => {
  const accepted = await db.runTransaction(async (transaction) => {
    const stored = dataOf<StoredCode>(await transaction.get(codeFor(purpose, email)));
    if (!stored?.hash || stored.tries >= codeRules.tries || stored.expiresAt <= Date.now()) return false;
    const right = (await hashOf(code, stored.salt)) === stored.hash;
    transaction.update(codeFor(purpose, email), right ? { hash: null } : { tries: stored.tries + 1 });
    return right;
  });
  if (!accepted) throw refusal('wrongCode');
};
