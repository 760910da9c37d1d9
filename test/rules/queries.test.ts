import { isAllowed, setUpRulesEnvironment } from '../support/rulesEnvironment';

const { clientsByUid } = setUpRulesEnvironment();

test.each([
  ['resident', 'posts', ['status', '==', 'visible'], true],
  ['resident', 'posts', ['status', '==', 'hidden'], false],
  ['resident', 'posts', ['status', '!=', 'removed'], false],
  ['resident', 'posts', ['status', 'in', ['visible', 'hidden']], false],
  ['resident', 'posts', ['authorAlias', '==', 'member-alias'], false],
  ['member', 'posts', ['authorAlias', '==', 'member-alias'], true],
  ['resident', 'periodicals', ['published', '==', true], true],
  ['resident', 'periodicals', ['published', '==', false], false],
  ['resident', 'cheers', ['postId', '==', 'id'], false],
  ['manager', 'postAuthors', ['userId', '==', 'member'], false],
  ['manager', 'users', ['alias', '==', 'member-alias'], false],
  ['counselor', 'threads', ['counselorId', '==', 'counselor'], true],
  ['colleague', 'threads', ['counselorId', '==', 'counselor'], false]
])('a query by the %s on %s where %j: allowed is %s', async (uid, collectionPath, filter, expected) => {
  const query = clientsByUid
    .get(uid)
    .collection(collectionPath)
    .where(...filter);
  expect(await isAllowed(query.get())).toBe(expected);
});

test.each(['diary', 'results', 'messages', 'text', 'images'])(
  'a collection group query on %s is denied',
  async (collectionId) => {
    expect(await isAllowed(clientsByUid.get('manager').collectionGroup(collectionId).get())).toBe(false);
  }
);
