import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { firstLine } from '@/domain/diary';
import { useDiaryDraft } from '@/hooks/useDiary';
import { useWords } from '@/hooks/useWords';

type DraftCardProps = { id: string };

export const DraftCard = ({ id }: DraftCardProps) => {
  const { t, day } = useWords();
  const navigation = useNavigation();
  const draft = useDiaryDraft(id);
  if (!draft) return null;
  return (
    <Card tint="warm" onPress={() => navigation.navigate('DiaryEditor', { id })}>
      <View className="gap-1">
        <Text kind="label" ink="warm">{`${t('diary.draft')} · ${day(draft.date)}`}</Text>
        <Text numberOfLines={1}>{firstLine(draft.body) || t('diary.noWordsYet')}</Text>
        {draft.overruled && <Text kind="detail">{t('diary.overruled')}</Text>}
      </View>
    </Card>
  );
};
