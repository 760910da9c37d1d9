import { array, object } from 'yup';

import type { HoldCause } from './challenge';
import { optionalText, problem } from './fields';
import { normalizeForSearch } from './text';

export const heldWordsSchema = object({
  words: array(optionalText(Infinity))
    .required()
    .max(500, problem('tooMany', 500))
    .test('length', problem('lineTooLong', 60), (words) => words.every((word) => word.length <= 60))
});

// A listed ending, so that a full stop with no space after it is not taken for an address.
const LINK = /:\/\/|\bwww\.|[\w-]\.(?:com|net|org|kr|io|ly|gg|app|info|xyz|link|kakao)\b|\w\.[a-z]{2,}\/\w/;
const DIGIT_RUN = /\d(?:[ ().\u2010-\u2015-]{0,3}\d){6,}/;
const DATE_OR_RANGE = /\b(?:19|20)\d\d[.-] ?\d\d?[.-] ?\d\d?\b|(?<![\d-])[1-9]\d?000 ?- ?[1-9]\d?000\b/g;

const hasWord = (text: string, word: string) => {
  // Korean joins endings to a word and spaces it freely. English needs its start marked: "therapist" is innocent.
  if (/[가-힣]/.test(word)) return text.includes(word) || text.includes(word.replace(/ /g, ''));
  const spaced = (words: string) => ` ${words.replace(/[^\p{L}\p{N}]+/gu, ' ').trim()}`;
  return spaced(word).length > 1 ? spaced(text).includes(spaced(word)) : text.includes(word);
};

/** Why a post should wait for a person to read it, if it should. */
export const holdCause = (post: string, heldWords: string[]): HoldCause | null => {
  const text = normalizeForSearch(post);
  if (heldWords.map(normalizeForSearch).some((word) => word && hasWord(text, word))) return 'word';
  if (LINK.test(text)) return 'link';
  return DIGIT_RUN.test(text.replace(DATE_OR_RANGE, '')) ? 'phone' : null;
};
