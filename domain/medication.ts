import { array, boolean, type InferType, number, object, string } from 'yup';

import { dateField, optionalText, problem, requiredText, timeField } from './fields';
import { limits } from './limits';
import { type ClockTime, dateAt, type PlainDate, timeAt } from './time';

export const medicineForms = ['tablet', 'capsule', 'liquid', 'other'] as const;
export type MedicineForm = (typeof medicineForms)[number];

/** `YYYY-MM-DDTHH:mm` on the phone's clock. Unlike an instant, it stays put when the person travels. */
export type Slot = string;

export const slotOf = (date: PlainDate, time: ClockTime): Slot => `${date}T${time}`;
export const slotAt = (instant: number) => slotOf(dateAt(instant), timeAt(instant));
export const slotDate = (slot: Slot): PlainDate => slot.slice(0, 10);
export const slotTime = (slot: Slot): ClockTime => slot.slice(11);

/** How a medicine is taken from `since` until the next regimen. With no times, it is taken as needed. */
export type Regimen = {
  since: Slot;
  strength: string;
  dose: string;
  times: ClockTime[];
  weekdays: number[];
  startDate: PlainDate;
  endDate: PlainDate | null;
  stopped: boolean;
};

export type Medication = {
  name: string;
  form: MedicineForm;
  notes: string;
  remindersOn: boolean;
  regimen: Regimen;
  /** Oldest first, so that history outlives edits. */
  earlier: Regimen[];
};

/** Pending and missed are worked out from the clock and never written, so neither can overwrite "taken". */
export type DoseLog = { medicationId: string; scheduledAt: Slot; status: 'taken' | 'skipped'; loggedAt: number };

export const medicationSchema = object({
  name: requiredText(limits.medicineName),
  strength: optionalText(limits.medicineAmount),
  dose: optionalText(limits.medicineAmount),
  form: string().required().oneOf(medicineForms),
  asNeeded: boolean().required(),
  times: array(string().defined())
    .required()
    .when('asNeeded', {
      is: false,
      then: (times) =>
        times
          .of(timeField())
          .min(1, problem('noTimes'))
          .max(limits.medicineTimes, problem('tooMany', limits.medicineTimes))
          .test('distinct', problem('repeatedTime'), (all) => new Set(all).size === all.length)
    }),
  weekdays: array(number().required())
    .required()
    .when('asNeeded', { is: false, then: (days) => days.min(1, problem('noDays')) }),
  startDate: dateField(),
  endDate: string()
    .nullable()
    .defined()
    .test('order', problem('endBeforeStart'), (end, { parent }) => !end || end >= (parent as Regimen).startDate),
  notes: optionalText(limits.medicineNotes),
  remindersOn: boolean().required()
});
export type MedicationInput = InferType<typeof medicationSchema>;

const withRegimen = (medication: Medication, changes: Partial<Regimen>, now: number): Medication => {
  const { name, form, notes, remindersOn, regimen, earlier } = medication;
  const details = { name, form, notes, remindersOn };
  const next = { ...regimen, ...changes };
  if (JSON.stringify(next) === JSON.stringify(regimen)) return { ...details, regimen, earlier };

  // After a flight west, the clock can show a time before an earlier change. The newest change then replaces it.
  const since = slotAt(now);
  return {
    ...details,
    regimen: { ...next, since },
    earlier: [...earlier, regimen].filter((old) => old.since <= since)
  };
};

/** A change holds from now on. The past keeps the regimen that it had. */
export const applyInput = (before: Medication | undefined, input: MedicationInput, now: number): Medication => {
  const { name, form, notes, remindersOn, strength, dose, startDate, endDate } = input;
  const times = input.asNeeded ? [] : [...input.times].sort();
  const schedule = { strength, dose, times, weekdays: [...input.weekdays].sort(), startDate, endDate };
  const details = { name, form, notes, remindersOn };
  return before
    ? withRegimen({ ...before, ...details }, schedule, now)
    : { ...details, regimen: { ...schedule, since: slotAt(now), stopped: false }, earlier: [] };
};

export const withStopped = (medication: Medication, stopped: boolean, now: number) =>
  withRegimen(medication, { stopped }, now);

export const isFinished = ({ regimen }: Medication, today: PlainDate) =>
  regimen.stopped || (regimen.endDate !== null && regimen.endDate < today);

export const amountOf = ({ strength, dose }: Pick<Regimen, 'strength' | 'dose'>) =>
  [strength, dose].filter(Boolean).join(' · ');
