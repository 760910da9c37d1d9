import { useMemo, useState } from 'react';

import { doseBook, type Medicine } from '@/domain/doses';
import {
  applyInput,
  type DoseLog,
  type MedicationInput,
  medicationSchema,
  type Slot,
  slotAt,
  withStopped
} from '@/domain/medication';
import { newId } from '@/domain/records';
import { WEEK } from '@/domain/time';
import { savedOn } from '@/stores/recordViews';
import { logDose } from '@/sync/doseLogging';

import { useAction } from './useAction';
import { useForm } from './useForm';
import { useNote } from './useNotes';
import { useToday } from './useNow';
import { useRecords } from './useRecords';
import { useAccount, useProfile, useServices } from './useRuntime';
import { useWords } from './useWords';

export const useDoseBook = () => {
  const medicines = useRecords('medications');
  const logs = useRecords('doseLogs');
  const { caseEndedAt } = useProfile();
  return useMemo(() => {
    // Nothing can be logged after a case has ended, so nothing after it counts as missed.
    const closedAt = caseEndedAt === null ? undefined : slotAt(caseEndedAt);
    return { ...doseBook(medicines, logs), closedAt };
  }, [medicines, logs, caseEndedAt]);
};

export const useDoseLogging = () => {
  const { records } = useAccount();
  const { pulse } = useServices();
  const log = ({ medicationId, slot, status }: Pick<DoseLog, 'medicationId' | 'status'> & { slot: Slot }) =>
    logDose(records, medicationId, slot, status);
  return {
    log: useAction(log, { onDone: pulse }).run,
    undo: useAction((doseId: string) => records.remove('doseLogs', [doseId])).run
  };
};

export const useMedicineChanges = () => {
  const { records } = useAccount();
  const { t } = useWords();

  const toggleStopped = (medicine: Medicine) =>
    records.save('medications', medicine.id, withStopped(medicine, !medicine.regimen.stopped, Date.now()));

  const remove = async (medicineId: string) => {
    await records.openRest();
    const logs = savedOn(records.shelf('doseLogs')).filter(({ medicationId }) => medicationId === medicineId);
    await records.remove('medications', [medicineId]);
    await records.remove(
      'doseLogs',
      logs.map(({ id }) => id)
    );
  };

  return {
    toggleStopped: useAction(toggleStopped).run,
    remove: useAction(remove, { done: t('medications.deleted') }).run
  };
};

export const useMedicationForm = (medicine: Medicine | undefined, onDone: () => void) => {
  const { records, reminders } = useAccount();
  const startDate = useToday();
  const [id] = useState(() => medicine?.id ?? newId(Date.now()));

  const blank = { name: '', form: 'tablet', notes: '', remindersOn: true } as const;
  const regimen = medicine?.regimen ?? {
    strength: '',
    dose: '',
    times: ['08:00'],
    weekdays: WEEK,
    startDate,
    endDate: null
  };
  const initial: MedicationInput = { ...(medicine ?? blank), ...regimen, asNeeded: regimen.times.length === 0 };

  return useForm(medicationSchema, initial, async (input) => {
    await records.save('medications', id, applyInput(medicine, input, Date.now()));
    // Whatever the answer, the banner on the list says where reminders stand.
    if (input.remindersOn && !input.asNeeded) reminders.askPermission().catch(() => {});
    onDone();
  });
};

const CASE_END_SEEN = 'caseEndSeen';

export const useCaseEndNotice = () => {
  const { notes } = useAccount();
  const { caseEndedAt } = useProfile();
  const seen = useNote<number>(CASE_END_SEEN);
  return {
    unread: caseEndedAt !== null && seen !== caseEndedAt,
    acknowledge: useAction(() => notes.put(CASE_END_SEEN, caseEndedAt)).run
  };
};
