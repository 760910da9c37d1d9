import * as fc from 'fast-check';

import { builtInQuestionnaires } from '@/functions/setup/builtIn';
import { PROPERTY_OPTIONS } from '@/test/support/propertyOptions';
import { sum } from '@/utils/lists';

import { changeBetween, scoreCheckup } from './scoring';

const getQuestionnaire = (type) => builtInQuestionnaires.find((questionnaire) => questionnaire.type === type);
const scoreAnswers = (type, answers) => scoreCheckup(getQuestionnaire(type), answers, 0);

test.each([
  ['depression', 9, '0-4 5-9 10-14 15-19 20-27'],
  ['gad', 7, '0-4 5-9 10-14 15-21'],
  ['insomnia', 7, '0-7 8-14 15-21 22-28'],
  ['panic', 7, '0-1 2-5 6-9 10-13 14-28'],
  ['ptsd', 5, '0-2 3-5'],
  ['alcohol', 10, '0-7 8-15 16-19 20-40'],
  ['early_psychosis', 16, '0-5 6-16'],
  ['adhd', 6, '0-9 10-13 14-17 18-24']
])('%s follows its published scale: %i items, bands %s', (type, itemCount, expectedBands) => {
  const { items, bands } = getQuestionnaire(type);
  expect(items.filter(({ unscored }) => !unscored)).toHaveLength(itemCount);
  expect(bands.map(({ min, max }) => `${min}-${max}`).join(' ')).toBe(expectedBands);
});

test('zero counts as an answer', () => {
  expect(scoreAnswers('gad', Array(7).fill(0))).toMatchObject({ score: 0, crisis: false });
});

test('an unanswered item yields no result', () => {
  expect(scoreAnswers('gad', Array(6).fill(1))).toBeUndefined();
});

test('a value outside the item’s options yields no result', () => {
  expect(scoreAnswers('alcohol', Array(10).fill(1))).toBeUndefined();
});

test('“Never” on the first alcohol item zeroes items 2–8, including earlier answers', () => {
  expect(scoreAnswers('alcohol', [0, 4, 4, 4, 4, 4, 4, 4, 2, 4]).answers).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 2, 4]);
});

test('the opening PTSD question is not scored', () => {
  expect(scoreAnswers('ptsd', [1, 1, 0, 1, 0, 0])).toMatchObject({ score: 2, answers: [1, 0, 1, 0, 0] });
});

test.each([
  [[3, 3, 3, 3, 3, 3, 3, 3, 0], false],
  [[0, 0, 0, 0, 0, 0, 0, 0, 1], true]
])('depression answers %j set crisis to %s', (answers, expected) => {
  expect(scoreAnswers('depression', answers).crisis).toBe(expected);
});

test.each([
  [9, 6, 'better'],
  [10, 6, 'similar'],
  [21, 6, 'worse'],
  [0, null, undefined]
])('a change from 15 to %i with threshold %s is %s', (score, threshold, expected) => {
  expect(changeBetween({ score: 15, maxScore: 27 }, { score, maxScore: 27 }, threshold)).toBe(expected);
});

test.each(builtInQuestionnaires)(
  'property: $type scores the sum of its answers in exactly one band',
  (questionnaire) => {
    const answerArbitraries = questionnaire.items.map(({ options }) =>
      fc.constantFrom(...options.map(({ value }) => value))
    );
    const property = fc.property(fc.tuple(...answerArbitraries), (givenAnswers) => {
      const { answers, score, bandLabel } = scoreCheckup(questionnaire, givenAnswers, 0);
      expect(score).toBe(sum(answers));
      expect(questionnaire.bands.filter(({ min, max }) => score >= min && score <= max)).toMatchObject([
        { label: bandLabel }
      ]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  }
);
