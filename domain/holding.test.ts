import { holdCause } from './holding';

const HELD_WORDS = ['suicid', 'rape', 'self-harm', '죽고 싶'];

test.each([
  ['See https://example.com', 'link'],
  ['Try EXAMPLE.com today', 'link'],
  ['Call 010 0000 0117', 'phone'],
  ['Call ０１０-００００-０１１７', 'phone'],
  ['I felt Suicidal', 'word'],
  ['thoughts of self harm', 'word'],
  ['요즘 죽고싶어요', 'word'],
  ['My therapist likes grapes', null],
  ['I walk.It helps', null],
  ['Since 2026-12-01 I walk 8000-10000 steps', null]
])('holdCause(%j) is %s', (text, expected) => {
  expect(holdCause(text, HELD_WORDS)).toBe(expected);
});
