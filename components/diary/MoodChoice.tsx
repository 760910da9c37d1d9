import { clsx } from 'clsx';
import { Pressable, Text as NativeText, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { type Mood, moods } from '@/domain/diary';
import { useWords } from '@/hooks/useWords';

const FACES: Record<Mood, string> = { 1: '😞', 2: '😕', 3: '😐', 4: '🙂', 5: '😄' };

/** Always stands beside the mood's word, so it keeps its size and is not spoken. */
export const MoodFace = ({ mood }: { mood: Mood }) => (
  <NativeText aria-hidden allowFontScaling={false} className="text-[26px] leading-[34px] text-ink">
    {FACES[mood]}
  </NativeText>
);

type MoodChoiceProps = { value: Mood | null; onChange: (mood: Mood) => void };

export const MoodChoice = ({ value, onChange }: MoodChoiceProps) => {
  const { t } = useWords();
  return (
    <View role="radiogroup" aria-label={t('diary.mood')} className="flex-row flex-wrap gap-1">
      {moods.map((mood) => (
        <Pressable
          key={mood}
          role="radio"
          aria-label={t(`diary.moods.${mood}`)}
          aria-checked={mood === value}
          onPress={() => onChange(mood)}
          className={clsx(
            'min-w-[17%] grow items-center rounded-xl px-0.5 py-2 active:opacity-70',
            mood === value ? 'bg-accent' : 'bg-well/70'
          )}
        >
          <MoodFace mood={mood} />
          <Text kind="tiny" ink={mood === value ? 'page' : 'ink'}>
            {t(`diary.moods.${mood}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
};
