import { excerpt, lengthOf, tidy } from './text';

test.each([
  ['surrounding whitespace', '  ab  '],
  ['decomposed Hangul', '한글'.normalize('NFD')],
  ['emoji', '😊😊']
])('lengthOf counts two characters with %s', (_label, text) => {
  expect(lengthOf(text)).toBe(2);
});

test('excerpt never splits a surrogate pair', () => {
  expect(excerpt('a😊😊😊', 3)).toBe('a😊…');
});

test('tidy removes a lone surrogate', () => {
  expect(tidy('a\ud83d')).toBe('a');
});
