import { useState } from 'react';

import { Card } from '@/components/ui/Card';
import { Filter } from '@/components/ui/Choices';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { TrendChart, type TrendChartProps } from '@/components/ui/TrendChart';
import type { DiaryEntry } from '@/domain/diary';
import { moodTrend } from '@/domain/lookingBack';
import { lastDays, type Period, type PlainDate } from '@/domain/time';
import { useWords, type Words } from '@/hooks/useWords';

const SPANS = [30, 90, 365] as const;
export type Span = (typeof SPANS)[number];

type SpanFilterProps = { value: Span; onChange: (days: Span) => void };

export const SpanFilter = (props: SpanFilterProps) => {
  const { t } = useWords();
  return (
    <Filter
      label={t('lookingBack.period')}
      options={SPANS}
      nameOf={(days) => t(`lookingBack.spans.${days}`)}
      {...props}
    />
  );
};

export const moodChart = (
  { t, date }: Words,
  trend: ReturnType<typeof moodTrend>,
  period: Period
): TrendChartProps => ({
  series: { values: trend.values, min: 1, max: 5 },
  from: date(period.from),
  to: date(period.to),
  summary:
    trend.average === null
      ? t('lookingBack.nothingWritten')
      : t('lookingBack.average', { count: trend.daysWritten, average: trend.average.toFixed(1) })
});

type MoodTrendProps = { entries: DiaryEntry[]; today: PlainDate };

export const MoodTrend = ({ entries, today }: MoodTrendProps) => {
  const words = useWords();
  const [days, setDays] = useState<Span>(30);
  const period = lastDays(days, today);
  return (
    <>
      <GroupLabel label={words.t('summary.parts.mood')} />
      <SpanFilter value={days} onChange={setDays} />
      <Card>
        <TrendChart {...moodChart(words, moodTrend(entries, period), period)} />
      </Card>
    </>
  );
};
