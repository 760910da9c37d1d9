import { array, boolean, type InferType, number, object, string, ValidationError } from 'yup';

import type { Language } from './account';
import { optionalText } from './fields';

export const checkupTypes = [
  'depression',
  'insomnia',
  'panic',
  'gad',
  'ptsd',
  'alcohol',
  'early_psychosis',
  'adhd'
] as const;
export type CheckupType = (typeof checkupTypes)[number];

/** Text per language. A center may hold only one. */
export type Wording = Record<Language, string>;

export const inLanguage = (wording: Wording, language: Language) => wording[language] || wording.en || wording.ko;

export const UNKNOWN_FIELD = 'Unknown field: ${properties}.';
const wording = (max: number) =>
  object({ en: optionalText(max), ko: optionalText(max) })
    .exact(UNKNOWN_FIELD)
    .typeError('Give the text per language, as {"en": "…", "ko": "…"}.');
const requiredWording = (max: number) =>
  wording(max).test('some', 'Give the text in at least one language.', ({ en, ko }) => Boolean(en || ko));
const whole = () => number().typeError('Give a whole number.').required().integer().min(0).max(1000);
const flag = () => boolean().typeError('Give true or false.').default(false);

const itemSchema = object({
  text: requiredWording(500),
  options: array(object({ label: requiredWording(300), value: whole() }).exact(UNKNOWN_FIELD))
    .required()
    .min(2)
    .max(12)
    .test('distinct', 'Two options have the same value.', (options = []) => {
      return new Set(options.map(({ value }) => value)).size === options.length;
    }),
  /** An answer above zero raises the crisis notice, whatever the total. */
  crisis: flag(),
  /** An opening question that is asked but is no part of the result. */
  unscored: flag(),
  /** How many of the following items an answer of zero fills with zeros. */
  zeroSkips: whole().default(0)
}).exact(UNKNOWN_FIELD);

const bandSchema = object({
  min: whole(),
  max: whole(),
  label: requiredWording(60),
  advice: requiredWording(600)
}).exact(UNKNOWN_FIELD);

const shapeSchema = object({
  type: string().trim().lowercase().required().oneOf(checkupTypes),
  title: requiredWording(80),
  timeFrame: requiredWording(80),
  intro: wording(800),
  /** The published scale whose scoring this follows. */
  scale: string().trim().required().max(120),
  /** Whether the items are that scale's official text rather than Ondol's own. */
  official: boolean().default(true),
  /** The smallest difference between two scores that may be called better or worse. */
  clearChange: whole().nullable().default(null),
  items: array(itemSchema).required().min(1).max(60),
  bands: array(bandSchema).required().min(1).max(10)
}).exact(UNKNOWN_FIELD);

export type QuestionnaireText = InferType<typeof shapeSchema>;
export type Item = InferType<typeof itemSchema>;
export type Band = InferType<typeof bandSchema>;

/** `questionnaires/{type}`. The version goes up whenever different content is loaded. */
export type Questionnaire = QuestionnaireText & { version: number };

export const scoredItems = ({ items }: Pick<QuestionnaireText, 'items'>) => items.filter(({ unscored }) => !unscored);

export const scoreRange = (questionnaire: Pick<QuestionnaireText, 'items'>) => {
  const total = (pick: (...values: number[]) => number) =>
    scoredItems(questionnaire).reduce((score, { options }) => score + pick(...options.map(({ value }) => value)), 0);
  const skips = questionnaire.items.some(({ zeroSkips }) => zeroSkips > 0);
  return { min: skips ? 0 : total(Math.min), max: total(Math.max) };
};

const flawIn = (questionnaire: QuestionnaireText) => {
  const { type, items, bands } = questionnaire;
  const { min, max } = scoreRange(questionnaire);
  for (let score = min; score <= max; score++) {
    const count = bands.filter((band) => score >= band.min && score <= band.max).length;
    if (count === 0) return { path: 'bands', message: `There is a gap: no band holds a score of ${score}.` };
    if (count > 1) return { path: 'bands', message: `There is an overlap: ${count} bands hold a score of ${score}.` };
  }
  if (max === min) return { path: 'items', message: 'No item is scored.' };
  if (items.some(({ zeroSkips }, index) => index + zeroSkips >= items.length))
    return { path: 'items', message: 'An item skips past the last one.' };
  if (type === 'depression' && !items.some(({ crisis }) => crisis))
    return { path: 'items', message: 'The depression checkup needs its self-harm item, marked "crisis": true.' };
  return undefined;
};

export const questionnaireSchema = shapeSchema.test('sound', (questionnaire) => {
  const flaw = shapeSchema.isValidSync(questionnaire) && flawIn(questionnaire);
  return flaw ? new ValidationError(flaw.message, questionnaire, flaw.path) : true;
});

/** Whether a questionnaire from the database can be scored. The full check of its shape ran when it was loaded. */
export const isScorable = (questionnaire: Questionnaire) =>
  Array.isArray(questionnaire.items) && Array.isArray(questionnaire.bands) && !flawIn(questionnaire);
