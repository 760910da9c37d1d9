import { clsx } from 'clsx';
import dayjs from 'dayjs';
import { createContext, use, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { Inline, RoundButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { colors, moodColors } from '@/constants/tokens';
import { type DiaryEntry, type Mood, moods } from '@/domain/diary';
import { dailyMoods } from '@/domain/lookingBack';
import { type PlainDate, WEEK } from '@/domain/time';
import { useWords } from '@/hooks/useWords';

const THEME = { calendarBackground: colors.card, weekVerticalMargin: 1 };

type Choosing = { chosen: PlainDate | undefined; onChoose: (date: PlainDate) => void };

// The calendar passes its days nothing but their date.
const MonthContext = createContext<(Choosing & { means: Map<PlainDate, number> }) | null>(null);

const Day = ({ date }: { date?: DateData }) => {
  const words = useWords();
  const month = use(MonthContext);
  const mean = date && month?.means.get(date.dateString);
  const cell = 'min-h-12 w-[94%] items-center justify-center rounded-xl py-1';

  if (!date || !mean)
    return (
      <View className={cell}>
        <Text kind="detail">{date?.day}</Text>
      </View>
    );

  const mood = Math.round(mean) as Mood;
  return (
    <Pressable
      role="button"
      aria-label={`${words.date(date.dateString, 'dayCell')}: ${words.t(`diary.moods.${mood}`)}`}
      onPress={() => month?.onChoose(date.dateString)}
      className={clsx(
        cell,
        'border-2 active:opacity-70',
        month?.chosen === date.dateString ? 'border-ink' : 'border-card'
      )}
      style={{ backgroundColor: moodColors[mood] }}
    >
      <Text kind="caption" ink="page">
        {date.day}
      </Text>
      <Pips mood={mood} />
    </Pressable>
  );
};

/** One to five dots, so that a mood can be told without its colour. */
const Pips = ({ mood }: { mood: Mood }) => (
  <View className="flex-row gap-[1px]">
    {moods.slice(0, mood).map((pip) => (
      <View key={pip} className="size-1 rounded-full bg-page" />
    ))}
  </View>
);

const Weekdays = () => {
  const { weekday } = useWords();
  return (
    <View aria-hidden className="flex-row pb-2">
      {WEEK.map((day) => (
        <Text key={day} kind="tiny" ink="muted" numberOfLines={1} adjustsFontSizeToFit className="flex-1 text-center">
          {weekday(day)}
        </Text>
      ))}
    </View>
  );
};

type MoodCalendarProps = Choosing & { entries: DiaryEntry[]; today: PlainDate };

export const MoodCalendar = ({ entries, today, ...choosing }: MoodCalendarProps) => {
  const { t, date } = useWords();
  const [monthsBack, setMonthsBack] = useState(0);
  const month = dayjs(today).subtract(monthsBack, 'month').format('YYYY-MM');
  const from = `${month}-01`;

  return (
    <View className="gap-1 rounded-2xl bg-card p-1">
      <View className="flex-row items-center">
        <RoundButton
          icon="chevron-left"
          label={t('lookingBack.earlier')}
          onPress={() => setMonthsBack(monthsBack + 1)}
        />
        <Text kind="heading" aria-live="polite" className="flex-1 text-center">
          {date(from, 'month')}
        </Text>
        <RoundButton
          icon="chevron-right"
          label={t('lookingBack.later')}
          onPress={monthsBack > 0 ? () => setMonthsBack(monthsBack - 1) : undefined}
        />
      </View>
      <MonthContext value={{ ...choosing, means: dailyMoods(entries, { from, to: `${month}-31` }) }}>
        <Calendar
          initialDate={from}
          firstDay={1}
          hideExtraDays
          customHeader={Weekdays}
          dayComponent={Day}
          theme={THEME}
        />
      </MonthContext>
      <Inline aria-hidden className="justify-center p-3">
        {moods.map((mood) => (
          <View key={mood} className="items-center gap-1">
            <View
              className="h-3 w-10 items-center justify-center rounded-full"
              style={{ backgroundColor: moodColors[mood] }}
            >
              <Pips mood={mood} />
            </View>
            <Text kind="tiny" ink="muted">
              {t(`diary.moods.${mood}`)}
            </Text>
          </View>
        ))}
      </Inline>
    </View>
  );
};
