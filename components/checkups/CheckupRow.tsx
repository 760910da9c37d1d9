import { useNavigation } from '@react-navigation/native';

import { Badge } from '@/components/ui/Badge';
import type { Glyph } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { type CheckupType, type Questionnaire, scoredItems } from '@/domain/questionnaire';
import { useIsUnderWay } from '@/hooks/useCheckups';
import { useWords } from '@/hooks/useWords';

const CHECKUP_ICONS: Record<CheckupType, Glyph> = {
  depression: 'weather-cloudy',
  insomnia: 'weather-night',
  panic: 'heart-pulse',
  gad: 'waves',
  ptsd: 'umbrella-outline',
  alcohol: 'glass-wine',
  early_psychosis: 'thought-bubble-outline',
  adhd: 'butterfly-outline'
};

type CheckupRowProps = { questionnaire: Questionnaire };

export const CheckupRow = ({ questionnaire }: CheckupRowProps) => {
  const { t, own } = useWords();
  const navigation = useNavigation();
  const { type, title, timeFrame } = questionnaire;
  return (
    <Row
      icon={CHECKUP_ICONS[type]}
      tone="calm"
      title={own(title)}
      detail={`${t('checkups.questions', { count: scoredItems(questionnaire).length })} · ${own(timeFrame)}`}
      badge={useIsUnderWay(questionnaire) && <Badge tone="warm" label={t('checkups.underWay')} />}
      onPress={() => navigation.navigate('Questionnaire', { type })}
    />
  );
};
