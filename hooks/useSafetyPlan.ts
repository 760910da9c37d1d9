import { useRef } from 'react';

import { type PlanStep, type PlanStepId, planStepSchema, type SafetyPlan } from '@/domain/safetyPlan';

import { useForm } from './useForm';
import { useDraft, useKeptAsDraft } from './useNotes';
import { useRecord, useRecords } from './useRecords';
import { useAccount } from './useRuntime';

export const useSafetyPlan = (): SafetyPlan =>
  Object.fromEntries(useRecords('safetyPlan').map((step) => [step.id, step]));

export const usePlanStepForm = (step: PlanStepId, onSaved: (next: PlanStepId | undefined) => void) => {
  const destination = useRef<PlanStepId>(undefined);
  const { records } = useAccount();
  const saved = useRecord('safetyPlan', step);
  const draft = useDraft<PlanStep>(`draft/plan/${step}`);
  const initial = draft.found ?? { text: saved?.text ?? '', contacts: saved?.contacts ?? [] };

  const form = useForm(planStepSchema, initial, async (input, changed) => {
    // Passing over a step writes nothing, so it can't blank what another device has written there.
    if (changed || draft.found) await records.save('safetyPlan', step, input);
    draft.close();
    onSaved(destination.current);
  });
  useKeptAsDraft(draft, form);

  const saveAndGo = (next: PlanStepId | undefined) => {
    destination.current = next;
    form.submit();
  };
  return { form, saveAndGo, unkept: form.unsaved && draft.failure !== undefined };
};
