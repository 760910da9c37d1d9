import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { CallButton } from '@/components/help/CallButton';
import { RoundButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { isWritten, type PlanStep, type PlanStepId, planSteps } from '@/domain/safetyPlan';
import { useCenterContacts } from '@/hooks/useCenter';
import { useWords } from '@/hooks/useWords';

type PlanStepCardProps = { id: PlanStepId; step: PlanStep | undefined };

export const PlanStepCard = ({ id, step }: PlanStepCardProps) => {
  const { t } = useWords();
  const navigation = useNavigation();
  const center = useCenterContacts();
  const title = t(`plan.steps.${id}.title`);
  const contacts = [...(id === 'professionals' ? center : []), ...(step?.contacts ?? [])];

  return (
    <Card>
      <View className="-my-2 -mr-2 flex-row items-center gap-3">
        <Text kind="section" ink="warm">
          {planSteps.indexOf(id) + 1}
        </Text>
        <Text kind="strong" role="heading" aria-level={2} className="flex-1">
          {title}
        </Text>
        <RoundButton
          icon="pencil-outline"
          ink="muted"
          label={`${t('common.edit')}: ${title}`}
          onPress={() => navigation.navigate('PlanEditor', { step: id })}
        />
      </View>
      {step?.text ? <Text>{step.text}</Text> : null}
      {!isWritten(step) && contacts.length === 0 && <Text kind="detail">{t('plan.blank')}</Text>}
      {contacts.map((contact, index) => (
        <CallButton key={index} look="tinted" {...contact} />
      ))}
    </Card>
  );
};
