import { posix } from 'node:path';

import { serverTimestamp } from 'firebase/firestore';

import {
  buildMessageDocument,
  buildRecordDocument,
  isAllowed,
  PROFILES,
  RECORDS,
  setUpRulesEnvironment
} from '../support/rulesEnvironment';

const { clientsByUid, seedDocument } = setUpRulesEnvironment();

const OWNER = ['member'];
const PARTICIPANTS = ['member', 'counselor'];
const STAFF = ['counselor', 'colleague', 'manager'];
const OWNER_AND_STAFF = [...OWNER, ...STAFF];
const REGISTERED = Object.keys(PROFILES);

// Each row lists the users allowed per operation. An omitted operation is denied to everyone.
// `list` is an unfiltered query on the document's collection; queries.test.ts covers filtered ones.
const ACCESS_MATRIX = [
  { path: 'users/member', data: PROFILES.member, changes: { displayName: 'New' }, get: OWNER, update: OWNER },
  ...Object.values(RECORDS).map(({ path, content }) => ({
    path,
    data: buildRecordDocument(content),
    get: OWNER,
    list: OWNER,
    create: OWNER,
    update: OWNER
  })),
  { path: 'users/member/allowances/posts' },
  {
    path: 'threads/member',
    data: { counselorId: 'counselor' },
    changes: { askedAt: serverTimestamp(), askedPreview: 'Text' },
    get: PARTICIPANTS,
    update: OWNER
  },
  {
    path: 'threads/member/messages/id',
    buildData: buildMessageDocument,
    get: PARTICIPANTS,
    list: PARTICIPANTS,
    create: PARTICIPANTS
  },
  { path: 'posts/visible', data: { status: 'visible', authorAlias: 'member-alias' }, get: REGISTERED, list: STAFF },
  { path: 'posts/hidden', data: { status: 'hidden', authorAlias: 'member-alias' }, get: OWNER_AND_STAFF, list: STAFF },
  { path: 'postAuthors/id', data: { userId: 'member' }, get: OWNER },
  { path: 'cheers/id', data: { userId: 'member' }, get: OWNER },
  { path: 'reports/id', data: { userId: 'member' }, get: OWNER_AND_STAFF, list: STAFF },
  { path: 'reviews/id', get: STAFF, list: STAFF },
  { path: 'periodicals/published', data: { published: true }, get: REGISTERED, list: STAFF },
  { path: 'periodicals/published/images/id', get: REGISTERED },
  { path: 'periodicals/draft', data: { published: false }, get: STAFF, list: STAFF },
  { path: 'periodicals/draft/text/body', get: STAFF },
  { path: 'questionnaires/gad', get: REGISTERED, list: REGISTERED },
  { path: 'center/settings', get: ['anonymous', 'unregistered', ...REGISTERED] },
  { path: 'center/heldWords', get: ['manager'] },
  { path: 'callbacks/member', get: OWNER_AND_STAFF, list: STAFF },
  { path: 'deletionRequests/member', get: STAFF, list: STAFF },
  { path: 'auditLog/id', get: ['manager'], list: ['manager'] },
  { path: 'codes/id' },
  { path: 'unknownCollection/id' }
];

describe.each(ACCESS_MATRIX)('$path', (row) => {
  const { path, data = {}, buildData = () => data, changes } = row;

  const requestsByOperation = {
    get: (client) => client.doc(path).get(),
    list: (client) => client.collection(posix.dirname(path)).get(),
    create: (client, uid) => client.doc(path).set(buildData(uid)),
    update: (client, uid) => client.doc(path).set(changes ?? buildData(uid), { merge: true }),
    delete: (client) => client.doc(path).delete()
  };

  beforeEach(async () => {
    await seedDocument('periodicals/published', { published: true });
    await seedDocument('periodicals/draft', { published: false });
  });

  test.each(Object.keys(requestsByOperation))('%s', async (operation) => {
    const resetDocument = () => seedDocument(path, operation === 'create' ? null : buildData('member'));
    const allowedUids = [];
    await resetDocument();
    for (const [uid, client] of clientsByUid) {
      if (!(await isAllowed(requestsByOperation[operation](client, uid)))) continue;
      allowedUids.push(uid);
      await resetDocument();
    }
    expect(allowedUids).toEqual(row[operation] ?? []);
  });
});
