import { PlanStepCard } from '@/components/plan/PlanStepCard';
import { SyncNotices } from '@/components/sync/SyncNotices';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { isWritten, planSteps } from '@/domain/safetyPlan';
import { useSafetyPlan } from '@/hooks/useSafetyPlan';
import { useWords } from '@/hooks/useWords';
import type { ScreenProps } from '@/types/routes';

export const SafetyPlanScreen = ({ navigation }: ScreenProps<'SafetyPlan'>) => {
  const { t } = useWords();
  const plan = useSafetyPlan();
  return (
    <Screen title={t('plan.title')}>
      {Object.values(plan).some(isWritten) ? (
        <Text ink="muted">{t('plan.howToUse')}</Text>
      ) : (
        <Notice
          tone="warm"
          icon="shield-check-outline"
          {...t('plan.invite', { returnObjects: true })}
          action={{ label: t('plan.start'), onPress: () => navigation.navigate('PlanEditor', { step: planSteps[0] }) }}
        />
      )}
      {planSteps.map((id) => (
        <PlanStepCard key={id} id={id} step={plan[id]} />
      ))}
      <SyncNotices about={['safetyPlan']} />
    </Screen>
  );
};
