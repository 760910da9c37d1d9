import type { Wording } from '@/domain/questionnaire';

/** English, then Korean. */
export type Pair = [en: string, ko: string];

export const both = (...[en, ko]: Pair): Wording => ({ en, ko });

/** Options whose values count up from zero. */
export const counting = (...labels: Pair[]) => labels.map((label, value) => ({ label: both(...label), value }));

export const asking = (options: ReturnType<typeof counting>, ...texts: Pair[]) =>
  texts.map((text) => ({ text: both(...text), options }));

export const band = (min: number, max: number, label: Pair, advice: Pair) => ({
  min,
  max,
  label: both(...label),
  advice: both(...advice)
});

export const twoWeeks = both('Past 2 weeks', '지난 2주');
export const oneMonth = both('Past month', '지난 한 달');

export const howManyDays = counting(
  ['On no days', '하루도 없었어요'],
  ['On a few days', '며칠 있었어요'],
  ['On most days', '절반 넘는 날에 그랬어요'],
  ['Every day, or close to it', '매일이다시피 그랬어요']
);

export const howMuch = counting(
  ['No', '아니요'],
  ['A little', '조금요'],
  ['A fair amount', '어느 정도요'],
  ['A lot', '많이요'],
  ['A very great deal', '아주 많이요']
);
