import { PlanStepForm } from '@/components/plan/PlanStepForm';
import type { ScreenProps } from '@/types/routes';

export const PlanEditorScreen = ({ navigation, route: { params } }: ScreenProps<'PlanEditor'>) => (
  <PlanStepForm
    key={params.step}
    step={params.step}
    onSaved={(step) => (step ? navigation.setParams({ step }) : navigation.goBack())}
  />
);
