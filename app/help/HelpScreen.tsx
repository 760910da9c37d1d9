import { HelpLines } from '@/components/help/HelpLines';
import { Screen } from '@/components/ui/Screen';
import { useAccountIfAny } from '@/hooks/useRuntime';
import { useWords } from '@/hooks/useWords';
import type { ScreenProps } from '@/types/routes';

export const HelpScreen = ({ navigation }: ScreenProps<'Help'>) => {
  const { t } = useWords();
  const signedIn = useAccountIfAny() !== null;
  return (
    <Screen title={t('help.title')}>
      <HelpLines
        onPlan={signedIn ? () => navigation.navigate('SafetyPlan') : undefined}
        onBreathe={() => navigation.navigate('Breathing')}
      />
    </Screen>
  );
};
