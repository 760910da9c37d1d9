import { clsx } from 'clsx';
import { View } from 'react-native';

import { Inline } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Band } from '@/domain/questionnaire';
import type { CheckupResult } from '@/domain/scoring';
import { useWords } from '@/hooks/useWords';
import { sortedBy } from '@/utils/lists';

type ResultFigureProps = { result: CheckupResult; bands: Band[] | undefined };

export const ResultFigure = ({ result, bands }: ResultFigureProps) => {
  const { t, own, moment } = useWords();
  const { score, maxScore, bandLabel, advice, takenAt } = result;
  return (
    <Card>
      <Text kind="label">{moment(takenAt)}</Text>
      <Inline accessible role="img" aria-label={t('checkups.score', { score, max: maxScore })}>
        <Text kind="figure">{score}</Text>
        <Text kind="heading" ink="muted" className="pt-6">{`/ ${maxScore}`}</Text>
      </Inline>
      <Text kind="section" ink="calm">
        {own(bandLabel)}
      </Text>
      {bands && (
        <View aria-hidden className="flex-row gap-1 pt-1">
          {sortedBy(bands, ({ min }) => min).map(({ min, max }) => (
            <View key={min} className="basis-0 gap-2" style={{ flexGrow: Math.min(max, maxScore) - min + 1 }}>
              <View className={clsx('h-2 rounded-full', score >= min && score <= max ? 'bg-calm' : 'bg-calm/30')} />
              <Text kind="tiny" ink="muted">
                {min}
              </Text>
            </View>
          ))}
          <View
            className="absolute -ml-2 size-4 rounded-full border-2 border-card bg-ink"
            style={{ top: 0, left: `${((score + 0.5) / (maxScore + 1)) * 100}%` }}
          />
        </View>
      )}
      <Text>{own(advice)}</Text>
    </Card>
  );
};
