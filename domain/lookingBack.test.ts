import { moodTrend, searchEntries } from './lookingBack';

const ENTRIES = [
  { id: 'cafe', date: '2027-01-01', mood: 2, body: 'Tea at the <b>Ca</b>fé' },
  { id: 'walk', date: '2027-01-03', mood: 5, body: '<div>한강에서</div><div>산책을 했다</div>' },
  { id: 'moodOnly', date: '2027-01-03', mood: 3, body: '' }
];

test.each([
  [' CAFE  tea ', ['cafe']],
  ['산책', ['walk']],
  ['산책'.normalize('NFD'), ['walk']],
  ['산ㅊ', ['walk']],
  ['div', []]
])('searchEntries for %j finds %j', (query, expectedIds) => {
  expect(searchEntries(ENTRIES, query, null).map(({ id }) => id)).toEqual(expectedIds);
});

test('moodTrend uses null for a day without entries', () => {
  expect(moodTrend(ENTRIES, { from: '2027-01-01', to: '2027-01-04' })).toEqual({
    values: [2, null, 4, null],
    daysWritten: 2,
    average: 3
  });
});

test('moodTrend aggregates a year by week', () => {
  expect(moodTrend(ENTRIES, { from: '2026-01-05', to: '2027-01-04' }).values).toEqual([...Array(52).fill(null), 3]);
});
