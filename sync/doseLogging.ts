import { doseId } from '@/domain/doses';
import type { DoseLog, Slot } from '@/domain/medication';
import { openDosesAt, slotRungFor, SNOOZE, type Snooze } from '@/domain/reminders';
import type { RecordStore } from '@/stores/records';
import type { NotificationAnswer } from '@/types/services';

import type { Stores } from './merge';
import { doseBookOf, SNOOZES } from './reminders';

export const logDose = (records: RecordStore, medicationId: string, scheduledAt: Slot, status: DoseLog['status']) =>
  records.save('doseLogs', doseId(medicationId, scheduledAt), {
    medicationId,
    scheduledAt,
    status,
    loggedAt: Date.now()
  });

/** Does what a notification's button asked, and says what came of it. */
export const answerReminder = async ({ records, notes }: Stores, { action, doseTime, rangAt }: NotificationAnswer) => {
  if (action === 'open' || !doseTime) return undefined;
  const slot = slotRungFor(doseTime, rangAt);
  const [dose, another] = openDosesAt(doseBookOf(records), slot);
  if (!dose) return undefined;

  if (action === 'snooze') {
    const others = (notes.get<Snooze[]>(SNOOZES) ?? []).filter((old) => old.slot !== slot && old.until > Date.now());
    await notes.put(SNOOZES, [...others, { slot, until: Date.now() + SNOOZE }]);
    return 'snoozed';
  }
  // The notification names no medicine, so with several due only the person knows which were taken.
  if (another) return 'several';
  await logDose(records, dose.medicine.id, slot, 'taken');
  return 'taken';
};
