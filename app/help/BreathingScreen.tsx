import { Breathing } from '@/components/help/Breathing';
import { Screen } from '@/components/ui/Screen';
import { useWords } from '@/hooks/useWords';

export const BreathingScreen = () => (
  <Screen title={useWords().t('breathing.title')}>
    <Breathing />
  </Screen>
);
