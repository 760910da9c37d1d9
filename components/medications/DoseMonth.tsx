import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { type Dose, tally } from '@/domain/doses';
import { slotDate } from '@/domain/medication';
import { datesIn, type Period, type PlainDate } from '@/domain/time';
import { useWords } from '@/hooks/useWords';
import { grouped } from '@/utils/lists';

const markOf = ({ taken, due, asNeeded }: ReturnType<typeof tally>): Glyph => {
  if (due === 0) return asNeeded > 0 ? 'check' : 'circle-small';
  if (taken === due) return 'check-circle';
  return taken > 0 ? 'circle-half-full' : 'circle-outline';
};

type DoseMonthProps = {
  doses: Dose[];
  period: Period;
  now: number;
  chosen: PlainDate;
  onChoose: (date: PlainDate) => void;
};

export const DoseMonth = ({ doses, period, now, chosen, onChoose }: DoseMonthProps) => {
  const words = useWords();
  const byDate = grouped(doses, ({ slot }) => slotDate(slot));
  return (
    <Card>
      <Text kind="label">{words.t('medications.last30')}</Text>
      <Text kind="heading">{words.t('medications.taken', tally(doses, now))}</Text>
      <View role="radiogroup" aria-label={words.t('medications.last30')} className="-mx-2 flex-row flex-wrap">
        {datesIn(period).map((date) => {
          const count = tally(byDate.get(date) ?? [], now);
          return (
            <Pressable
              key={date}
              role="radio"
              aria-checked={date === chosen}
              aria-label={`${words.date(date, 'dayCell')}: ${words.t('medications.taken', count)}`}
              onPress={() => onChoose(date)}
              className={clsx(
                'min-h-12 w-[16.6%] items-center rounded-xl border py-1 active:bg-pressed',
                date === chosen ? 'border-accent' : 'border-card'
              )}
            >
              <Text kind="tiny" ink="muted">
                {Number(date.slice(8))}
              </Text>
              <Icon name={markOf(count)} ink={count.taken + count.asNeeded > 0 ? 'accent' : 'muted'} />
            </Pressable>
          );
        })}
      </View>
    </Card>
  );
};
