import { grouped, sortedBy } from '../utils/lists';
import { type DoseLog, type Medication, type Regimen, type Slot, slotDate, slotOf, slotTime } from './medication';
import { addDays, dateAt, datesIn, HOUR, instantOf, type Period, type PlainDate, weekdayOf } from './time';

const MISSED_AFTER = 2 * HOUR;

export type Medicine = Medication & { id: string };
export type Dose = { id: string; medicine: Medicine; regimen: Regimen; slot: Slot; log?: DoseLog };
export type DoseStatus = 'pending' | 'missed' | DoseLog['status'];

/** Medicines with their logs by date, which is all that doses are worked out from. */
export type DoseBook = { medicines: Medicine[]; logs: Map<PlainDate, DoseLog[]>; closedAt?: Slot };

export const doseBook = (medicines: Medicine[], logs: DoseLog[]): DoseBook => ({
  medicines,
  logs: grouped(logs, ({ scheduledAt }) => slotDate(scheduledAt))
});

/** The same on every device, so two of them can never log one dose twice. */
export const doseId = (medicationId: string, slot: Slot) => `${slot}_${medicationId}`;

const slotsOf = (regimen: Regimen, date: PlainDate) => {
  const { stopped, startDate, endDate, weekdays, times } = regimen;
  const due = !stopped && date >= startDate && date <= (endDate ?? date) && weekdays.includes(weekdayOf(date));
  return due ? times.map((time) => slotOf(date, time)) : [];
};

/** Follows a day through its changes of regimen. Each change leaves alone what had been logged or was already due. */
const scheduledSlots = (regimens: Regimen[], date: PlainDate, isLogged: (slot: Slot) => boolean) => {
  const kept: Slot[] = [];
  let turns: (Slot | undefined)[] = [];

  for (const regimen of regimens) {
    const stands = (slot?: Slot): slot is Slot =>
      slot !== undefined && slotDate(regimen.since) === date && (isLogged(slot) || slot < regimen.since);
    const planned = slotsOf(regimen, date).map((slot) => (slot >= regimen.since ? slot : undefined));

    if (planned.length === turns.length) {
      // The times only moved, so each is still one dose: moving a taken 08:00 to 09:00 must not ask for a second.
      turns = turns.map((old, turn) => (stands(old) && (isLogged(old) || !planned[turn]) ? old : planned[turn]));
    } else {
      kept.push(...turns.filter(stands));
      turns = planned;
    }
  }
  return [...kept, ...turns.filter((slot) => slot !== undefined)];
};

const dosesOfMedicine = (medicine: Medicine, date: PlainDate, logsOfDay: DoseLog[]): Dose[] => {
  const logs = new Map(
    logsOfDay.filter((log) => log.medicationId === medicine.id).map((log) => [log.scheduledAt, log])
  );
  const regimens = [...medicine.earlier, medicine.regimen].filter(({ since }) => slotDate(since) <= date);
  const slots = new Set([...scheduledSlots(regimens, date, (slot) => logs.has(slot)), ...logs.keys()]);

  return [...slots].map((slot) => ({
    id: doseId(medicine.id, slot),
    medicine,
    regimen: regimens.findLast(({ since }) => since <= slot) ?? medicine.regimen,
    slot,
    log: logs.get(slot)
  }));
};

export const dosesOn = ({ medicines, logs, closedAt }: DoseBook, date: PlainDate) => {
  const doses = medicines.flatMap((medicine) => dosesOfMedicine(medicine, date, logs.get(date) ?? []));
  return sortedBy(doses, ({ id }) => id).filter(({ slot, log }) => !closedAt || slot < closedAt || log);
};

export const dosesIn = (book: DoseBook, period: Period) => datesIn(period).flatMap((date) => dosesOn(book, date));

export const dueAt = (slot: Slot) => instantOf(slotDate(slot), slotTime(slot));

export const statusOf = ({ log, slot }: Dose, now: number): DoseStatus =>
  log?.status ?? (now - dueAt(slot) >= MISSED_AFTER ? 'missed' : 'pending');

// A late evening dose stays on the list through the night, so that it can be marked by someone still awake.
const CARRY_OVER = 6 * HOUR;

export const currentDoses = (book: DoseBook, now: number) => [
  ...dosesOn(book, addDays(dateAt(now), -1)).filter(({ slot }) => now - dueAt(slot) < CARRY_OVER),
  ...dosesOn(book, dateAt(now))
];

/** Up to `count` unlogged doses of one medicine that fall due after an instant. */
export const dosesAhead = (book: DoseBook, medicine: Medicine, after: number, count: number) => {
  const { stopped, times, weekdays, startDate, endDate } = medicine.regimen;
  const tomorrow = addDays(dateAt(after), 1);
  const last = stopped || book.closedAt || times.length === 0 || weekdays.length === 0 ? tomorrow : endDate;
  const found: Dose[] = [];

  for (let date = dateAt(after); found.length < count && date <= (last ?? date); date = addDays(date, 1)) {
    if (date > tomorrow && date < startDate) date = startDate;
    const doses = dosesOn({ ...book, medicines: [medicine] }, date);
    found.push(...doses.filter(({ log, slot }) => !log && dueAt(slot) > after));
  }
  return found.slice(0, count);
};

export const nextDose = (book: DoseBook, now: number): Dose | undefined =>
  sortedBy(
    book.medicines.flatMap((medicine) => dosesAhead(book, medicine, now - MISSED_AFTER, 1)),
    ({ id }) => id
  )[0];

/** Doses still pending count for nothing yet, and as-needed ones apart, since none of them was ever due. */
export const tally = (doses: Dose[], now: number) => {
  const scheduled = doses.filter(({ regimen }) => regimen.times.length > 0).map((dose) => statusOf(dose, now));
  return {
    taken: scheduled.filter((status) => status === 'taken').length,
    due: scheduled.filter((status) => status !== 'pending').length,
    asNeeded: doses.length - scheduled.length
  };
};
