import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { serverTimestamp, setLogLevel } from 'firebase/firestore';

import { buildMedicine, buildTakenLog } from './medications';

const DEFAULT_PROFILE = {
  displayName: 'Name',
  language: 'en',
  manager: false,
  replyNotice: false,
  shareResults: false,
  assignedCounselorId: null,
  caseEndedAt: null,
  deletionRequestedAt: null,
  alias: null
};

/** Keyed by uid. `counselor` is assigned to `member`; `colleague` and `manager` are not. */
export const PROFILES = {
  resident: { ...DEFAULT_PROFILE, role: 'resident' },
  member: { ...DEFAULT_PROFILE, role: 'case_member', assignedCounselorId: 'counselor', alias: 'member-alias' },
  counselor: { ...DEFAULT_PROFILE, role: 'counselor' },
  colleague: { ...DEFAULT_PROFILE, role: 'counselor' },
  manager: { ...DEFAULT_PROFILE, role: 'counselor', manager: true }
};

const { id: _id, ...medication } = buildMedicine();
const LOCALIZED_TEXT = { en: 'Text', ko: '글' };

/** One valid record of each kind, owned by `member`. */
export const RECORDS = {
  diary: { path: 'users/member/diary/id', content: { date: '2027-01-05', mood: 3, body: 'Text', createdAt: 1 } },
  results: {
    path: 'users/member/results/id',
    content: {
      questionnaireId: 'gad',
      version: 1,
      answers: [0],
      score: 0,
      maxScore: 21,
      bandLabel: LOCALIZED_TEXT,
      advice: LOCALIZED_TEXT,
      crisis: false,
      takenAt: 1
    }
  },
  medications: { path: 'users/member/medications/id', content: medication },
  doseLogs: { path: 'users/member/doseLogs/2027-01-05T08:00_medicine', content: buildTakenLog('2027-01-05T08:00') },
  safetyPlan: { path: 'users/member/safetyPlan/signs', content: { text: 'Text', contacts: [] } }
};

export const buildRecordDocument = (content, updatedAt = 1000) => ({ content, updatedAt, syncedAt: serverTimestamp() });

export const buildMessageDocument = (senderId, fields = {}) => ({
  clientId: 'id',
  senderId,
  fromMember: senderId === 'member',
  body: 'Text',
  sentAt: serverTimestamp(),
  readAt: null,
  ...fields
});

/** Resolves to false if the rules deny `request`. Any other error is rethrown. */
export const isAllowed = async (request) => {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
};

/** Registers Jest hooks that start each test with only PROFILES stored. */
export const setUpRulesEnvironment = () => {
  const clientsByUid = new Map();
  let environment;

  /** Bypasses the rules. Merges `data` into the document, or deletes the document if `data` is null. */
  const seedDocument = (path, data) =>
    environment.withSecurityRulesDisabled((context) => {
      const reference = context.firestore().doc(path);
      return data ? reference.set(data, { merge: true }) : reference.delete();
    });

  beforeAll(async () => {
    setLogLevel('silent');
    // A separate project, so that these writes invoke no Firestore triggers.
    environment = await initializeTestEnvironment({
      projectId: 'demo-rules',
      firestore: { rules: readFileSync('firestore.rules', 'utf8') }
    });
    clientsByUid.set('anonymous', environment.unauthenticatedContext().firestore());
    clientsByUid.set('unregistered', environment.authenticatedContext('unregistered').firestore());
    for (const [uid, { role }] of Object.entries(PROFILES))
      clientsByUid.set(uid, environment.authenticatedContext(uid, { role }).firestore());
  });

  beforeEach(async () => {
    await environment.clearFirestore();
    await Promise.all(Object.entries(PROFILES).map(([uid, profile]) => seedDocument(`users/${uid}`, profile)));
  });

  afterAll(() => environment.cleanup());

  return { clientsByUid, seedDocument };
};
