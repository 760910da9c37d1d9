import { searchTerm, searchTerms } from './staff';

test.each([
  ['Ji-woo Park', ' PAR'],
  ['Ji-woo Park', 'woo'],
  ['José Silva', 'jose s'],
  ['임하준', '하준'],
  ['Mina', 'Person@Ex']
])('the search terms of %j match the query %j', (displayName, query) => {
  expect(searchTerms({ displayName, email: 'person@example.com' })).toContain(searchTerm(query));
});
