import { array, type InferType, object } from 'yup';

import { optionalText, phoneField, problem, requiredText } from './fields';
import { limits } from './limits';

/** Each step is a record of its own, so edits to different steps on two devices both survive. */
export const planSteps = ['signs', 'alone', 'distractions', 'people', 'professionals', 'surroundings'] as const;
export type PlanStepId = (typeof planSteps)[number];

export const takesContacts = (step: PlanStepId) => step === 'people' || step === 'professionals';

export const planStepSchema = object({
  text: optionalText(limits.planStep),
  contacts: array(object({ name: requiredText(limits.name), phone: phoneField() }))
    .required()
    .max(limits.planContacts, problem('tooMany', limits.planContacts))
});
export type PlanStep = InferType<typeof planStepSchema>;

export type SafetyPlan = Partial<Record<PlanStepId, PlanStep>>;

export const isWritten = (step?: PlanStep): step is PlanStep => Boolean(step?.text || step?.contacts.length);
