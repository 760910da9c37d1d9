import { draftProblem, firstLine, newestFirst } from './diary';

const DRAFT = { date: '2027-01-05', mood: 3, body: '' };

test('firstLine returns the first non-empty line as plain text', () => {
  expect(firstLine('<div><br></div><div><b>1 &lt; 2</b></div><div>Second</div>')).toBe('1 < 2');
});

test('newestFirst sorts by date, then by creation time', () => {
  const entries = [
    { id: 'morning', date: '2027-01-05', createdAt: 1 },
    { id: 'backdated', date: '2027-01-04', createdAt: 3 },
    { id: 'evening', date: '2027-01-05', createdAt: 2 }
  ];
  expect(newestFirst(entries).map(({ id }) => id)).toEqual(['evening', 'morning', 'backdated']);
});

test.each([
  ['a mood only', {}, undefined],
  ['20,000 emoji', { body: '😊'.repeat(20_000) }, undefined],
  ['20,001 characters', { body: 'a'.repeat(20_001) }, 'entryTooLong'],
  ['a future date', { date: '2027-01-06' }, 'futureDate'],
  ['no mood', { mood: null }, 'noMood']
])('draftProblem validates a draft with %s', (_label, changes, expectedKey) => {
  expect(draftProblem({ ...DRAFT, ...changes }, '2027-01-05')?.key).toBe(expectedKey);
});
