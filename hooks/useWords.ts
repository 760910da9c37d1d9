import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/domain/account';
import type { aliasWords } from '@/domain/challenge';
import { reasonOf } from '@/domain/failure';
import type { Problem } from '@/domain/fields';
import { inLanguage, type Wording } from '@/domain/questionnaire';
import { DAY, HOUR, MINUTE, type PlainDate, WEEK } from '@/domain/time';

type AliasParts = [(typeof aliasWords.qualities)[number], (typeof aliasWords.creatures)[number], string];

/** Text, dates and times in the person's language. */
export const useWords = () => {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;

  const date = (when: PlainDate | number, style: 'long' | 'short' | 'dated' | 'dayCell' | 'month' = 'dated') =>
    dayjs(when)
      .locale(language)
      .format(t(`dates.${style}`));

  const day = (when: PlainDate | number) => {
    if (dayjs().isSame(when, 'day')) return t('dates.today');
    if (dayjs().subtract(1, 'day').isSame(when, 'day')) return t('dates.yesterday');
    if (dayjs().add(1, 'day').isSame(when, 'day')) return t('dates.tomorrow');
    return date(when, dayjs().isSame(when, 'year') ? 'short' : 'dated');
  };

  const weekday = (number: number) => dayjs().locale(language).day(number).format('ddd');

  const weekdays = (numbers: number[]) => {
    const days = WEEK.filter((number) => numbers.includes(number));
    const [first, last] = [Math.min(...days), Math.max(...days)];
    if (days.length === WEEK.length) return t('dates.daily');
    return days.length > 2 && last - first < days.length
      ? `${weekday(first)}–${weekday(last)}`
      : days.map(weekday).join(', ');
  };

  return {
    t,
    language,
    date,
    day,
    moment: (instant: number) => `${day(instant)} ${dayjs(instant).format('HH:mm')}`,
    weekday,
    weekdays,
    own: (wording: Wording) => inLanguage(wording, language),
    failure: (error: unknown) => t(`failure.${reasonOf(error)}`),
    problem: ({ key, limit }: Problem) => t(`problem.${key}`, { limit: limit?.toLocaleString('en-US') }),

    span: (ms: number) => {
      if (ms >= DAY) return t('dates.days', { count: Math.floor(ms / DAY) });
      if (ms >= HOUR) return t('dates.hours', { count: Math.floor(ms / HOUR) });
      return t('dates.minutes', { count: Math.max(1, Math.floor(ms / MINUTE)) });
    },

    alias: (alias: string) => {
      const [quality, creature, number] = alias.split('-') as AliasParts;
      return `${t(`challenge.qualities.${quality}`)} ${t(`challenge.creatures.${creature}`)} ${number}`;
    }
  };
};

export type Words = ReturnType<typeof useWords>;
