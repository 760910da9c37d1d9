import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Figure } from '@/components/ui/Figure';
import { nextDose } from '@/domain/doses';
import { slotDate, slotTime } from '@/domain/medication';
import { useCheckupLookup, useResults } from '@/hooks/useCheckups';
import { useDoseBook } from '@/hooks/useMedications';
import { useNow } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useRuntime';
import { useWords } from '@/hooks/useWords';

export const Figures = () => {
  const { t, own, day } = useWords();
  const navigation = useNavigation();
  const lookUp = useCheckupLookup();
  const [result] = useResults();
  const upcoming = nextDose(useDoseBook(), useNow());
  const dose = useProfile().role === 'case_member' ? upcoming : undefined;
  if (!result && !dose) return null;

  return (
    <View className="flex-row gap-3">
      {result && (
        <Figure
          label={t('home.latestCheckup')}
          figure={String(result.score)}
          detail={`${lookUp(result.questionnaireId).title} · ${own(result.bandLabel)}`}
          onPress={() => navigation.navigate('Result', { id: result.id })}
        />
      )}
      {dose && (
        <Figure
          label={t('home.nextDose')}
          figure={slotTime(dose.slot)}
          detail={`${day(slotDate(dose.slot))} · ${dose.medicine.name}`}
          onPress={() => navigation.navigate('Medications')}
        />
      )}
    </View>
  );
};
