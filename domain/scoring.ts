import { sortedBy, sum } from '../utils/lists';
import {
  type CheckupType,
  type Item,
  type Questionnaire,
  scoredItems,
  scoreRange,
  type Wording
} from './questionnaire';

/** It keeps its own band and advice, so a later edition of the questionnaire leaves it as it was. */
export type CheckupResult = {
  questionnaireId: CheckupType;
  version: number;
  answers: number[];
  score: number;
  maxScore: number;
  bandLabel: Wording;
  advice: Wording;
  crisis: boolean;
  takenAt: number;
};

/** Option values by item position. */
export type Answers = Record<number, number | undefined>;

/** The positions of the items to ask, given the answers so far. */
export const askedItems = (items: Item[], answers: Answers) => {
  const asked: number[] = [];
  for (let index = 0; index < items.length; index += 1 + (answers[index] === 0 ? (items[index]?.zeroSkips ?? 0) : 0))
    asked.push(index);
  return asked;
};

/** The result, or nothing while an item is unanswered. */
export const scoreCheckup = (questionnaire: Questionnaire, given: Answers, now: number): CheckupResult | undefined => {
  const { items, bands } = questionnaire;
  const asked = askedItems(items, given);
  if (!asked.every((index) => items[index]?.options.some(({ value }) => value === given[index]))) return undefined;

  const answered = items.map((item, index) => ({ item, value: asked.includes(index) ? (given[index] ?? 0) : 0 }));
  const answers = answered.filter(({ item }) => !item.unscored).map(({ value }) => value);
  const score = sum(answers);
  const band = bands.find(({ min, max }) => score >= min && score <= max);

  return (
    band && {
      questionnaireId: questionnaire.type,
      version: questionnaire.version,
      answers,
      score,
      maxScore: scoreRange(questionnaire).max,
      bandLabel: band.label,
      advice: band.advice,
      crisis: answered.some(({ item, value }) => item.crisis && value > 0),
      takenAt: now
    }
  );
};

export const latestFirst = <Result extends CheckupResult>(results: readonly Result[]) =>
  sortedBy(results, ({ takenAt }) => -takenAt);

/** A difference smaller than the scale's own threshold is noise, and a scale without one gets no verdict. */
export const changeBetween = (earlier: CheckupResult, later: CheckupResult, clearChange: number | null) => {
  if (clearChange === null || earlier.maxScore !== later.maxScore) return undefined;
  if (Math.abs(later.score - earlier.score) < clearChange) return 'similar';
  return later.score < earlier.score ? 'better' : 'worse';
};

/** What was answered to the self-harm item, if the edition that was answered is at hand. */
export const crisisAnswer = ({ version, answers }: CheckupResult, questionnaire: Questionnaire | undefined) => {
  const items = questionnaire?.version === version ? scoredItems(questionnaire) : [];
  const index = items.findIndex(({ crisis }, position) => crisis && answers[position]);
  return items[index]?.options.find(({ value }) => value === answers[index])?.label;
};
