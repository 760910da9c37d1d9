import { useNavigation } from '@react-navigation/native';

import { MoodChoice } from '@/components/diary/MoodChoice';
import { Button, Inline } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { type PlainDate, weekdayOf } from '@/domain/time';
import { useQuickMood } from '@/hooks/useDiary';
import { useRecords } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';

type PromptCardProps = { today: PlainDate };

export const PromptCard = ({ today }: PromptCardProps) => {
  const { t, day } = useWords();
  const navigation = useNavigation();
  const { entry, choose } = useQuickMood(today);
  const lastWritten = useRecords('diary').reduce((latest, { date }) => (date > latest ? date : latest), '');

  return (
    <Card tint="accent">
      <Text kind="label" ink="accent">
        {t('home.promptLabel')}
      </Text>
      <Text kind="heading">{t('home.prompts', { returnObjects: true })[weekdayOf(today) - 1]}</Text>
      <MoodChoice value={entry?.mood ?? null} onChange={choose} />
      {entry ? (
        <Inline className="justify-between">
          <Text kind="detail" ink="ink" aria-live="polite">
            {t('home.moodSaved')}
          </Text>
          <Button
            small
            icon="pencil-outline"
            label={t('home.addWords')}
            onPress={() => navigation.navigate('DiaryEditor', { id: entry.id })}
          />
        </Inline>
      ) : (
        <Text kind="detail">{lastWritten ? t('home.lastEntry', { day: day(lastWritten) }) : t('diary.empty')}</Text>
      )}
    </Card>
  );
};
