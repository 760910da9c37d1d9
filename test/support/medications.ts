import { applyInput } from '@/domain/medication';
import { WEEK } from '@/domain/time';

const DEFAULT_MEDICATION_INPUT = {
  name: 'Sertraline',
  strength: '50 mg',
  dose: '1 tablet',
  form: 'tablet',
  asNeeded: false,
  times: ['08:00'],
  weekdays: WEEK,
  startDate: '2027-01-01',
  endDate: null,
  notes: '',
  remindersOn: true
};

/** Converts `YYYY-MM-DDTHH:mm` in the local time zone to epoch milliseconds. */
export const parseLocalTime = (dateTime) => new Date(dateTime).getTime();

export const buildMedicine = ({ id = 'medicine', ...input } = {}, createdAt = '2027-01-01T00:00') => ({
  id,
  ...applyInput(undefined, { ...DEFAULT_MEDICATION_INPUT, ...input }, parseLocalTime(createdAt))
});

export const editMedicine = (medicine, changes, editedAt) => ({
  id: medicine.id,
  ...applyInput(medicine, { ...DEFAULT_MEDICATION_INPUT, ...medicine.regimen, ...changes }, parseLocalTime(editedAt))
});

export const buildTakenLog = (scheduledAt, medicationId = 'medicine') => ({
  medicationId,
  scheduledAt,
  status: 'taken',
  loggedAt: parseLocalTime(scheduledAt)
});
