import { Button, Inline } from '@/components/ui/Button';
import { TextField } from '@/components/ui/Field';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Meter } from '@/components/ui/Meter';
import { ErrorLine } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { StepHeading } from '@/components/ui/StepHeading';
import { Text } from '@/components/ui/Text';
import { limits } from '@/domain/limits';
import { type PlanStepId, planSteps, takesContacts } from '@/domain/safetyPlan';
import { usePlanStepForm } from '@/hooks/useSafetyPlan';
import { useWords } from '@/hooks/useWords';

import { ContactFields } from './ContactFields';

type PlanStepFormProps = { step: PlanStepId; onSaved: (next: PlanStepId | undefined) => void };

export const PlanStepForm = ({ step, onSaved }: PlanStepFormProps) => {
  const { t } = useWords();
  const { form, saveAndGo, unkept } = usePlanStepForm(step, onSaved);
  const number = planSteps.indexOf(step) + 1;
  const next = planSteps[number];

  const footer = (
    <>
      <ErrorLine error={form.error} />
      <Inline>
        <Button
          look={next ? 'tinted' : 'solid'}
          className="grow"
          label={t('plan.finish')}
          onPress={() => saveAndGo(undefined)}
        />
        {next && <Button className="grow" label={t('common.next')} onPress={() => saveAndGo(next)} />}
      </Inline>
    </>
  );

  return (
    <Screen layout="form" title={t('plan.title')} footer={footer}>
      <LeaveGuard unsaved={unkept} />
      <Meter label={t('plan.title')} fraction={number / planSteps.length} />
      <Text kind="label">{t('common.stepOf', { number, total: planSteps.length })}</Text>
      <StepHeading text={t(`plan.steps.${step}.title`)} />
      <Text ink="muted">{t(`plan.steps.${step}.guide`)}</Text>
      {takesContacts(step) && <ContactFields form={form} />}
      <TextField
        multiline
        label={t(takesContacts(step) ? 'plan.notes' : 'plan.words')}
        placeholder={t(`plan.steps.${step}.example`)}
        counted={limits.planStep}
        {...form.field('text')}
      />
    </Screen>
  );
};
