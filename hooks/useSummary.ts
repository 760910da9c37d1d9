import { useMemo } from 'react';

import { summarise } from '@/domain/summary';
import { dateAt, lastDays } from '@/domain/time';

import { useAction } from './useAction';
import { useDoseBook } from './useMedications';
import { useNow } from './useNow';
import { useRecords } from './useRecords';
import { useServices } from './useRuntime';
import { useSafetyPlan } from './useSafetyPlan';

export type Summary = ReturnType<typeof useSummary>;

export const useSummary = (days: number) => {
  const now = useNow();
  const entries = useRecords('diary');
  const results = useRecords('results');
  const book = useDoseBook();
  const figures = useMemo(() => {
    const period = lastDays(days, dateAt(now));
    return { period, ...summarise({ entries, results, book }, period, now) };
  }, [entries, results, book, days, now]);
  return { ...figures, plan: useSafetyPlan() };
};

export const usePaper = () => {
  const { print, sharePdf } = useServices();
  return {
    print: useAction(print),
    share: useAction((html: string) => sharePdf(`ondol-${dateAt(Date.now())}.pdf`, html))
  };
};
