import { builtInQuestionnaires } from '@/functions/setup/builtIn';

import { en } from './en';
import { ko } from './ko';

/** Returns `[dotted.key, value]` for every leaf of `tree`. */
const flattenEntries = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    value && typeof value === 'object' ? flattenEntries(value, `${prefix}${key}.`) : [[prefix + key, value]]
  );

// Korean has no singular plural category, so `_one` keys exist only in English.
const getPlaceholdersByKey = (translations) =>
  Object.fromEntries(
    flattenEntries(translations)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))])
  );

test('Korean has the same keys and placeholders as English', () => {
  expect(getPlaceholdersByKey(ko)).toEqual(getPlaceholdersByKey(en));
});

test('every English checkup text has a Korean text', () => {
  const textsByKey = Object.fromEntries(flattenEntries(builtInQuestionnaires));
  const englishKeys = Object.keys(textsByKey).filter((key) => key.endsWith('.en') && textsByKey[key]);
  expect(englishKeys.length).toBeGreaterThan(0);
  expect(englishKeys.filter((key) => !textsByKey[key.replace(/en$/, 'ko')])).toEqual([]);
});

test('mail and notifications do not mention health or the center', () => {
  const texts = flattenEntries([en.mail, en.reminders.body, ko.mail, ko.reminders.body]).map(([, text]) => text);
  expect(texts.join(' ')).not.toMatch(/health|counsel|center|medic|dose|건강|상담|센터|복용|복약/i);
});
