import { grouped, sortedBy } from '../utils/lists';
import { type DoseBook, dosesAhead, dosesOn, dueAt, type Medicine } from './doses';
import { type Slot, slotDate, slotOf, slotTime } from './medication';
import { addDays, type ClockTime, dateAt, instantOf, MINUTE, type PlainDate, WEEK, weekdayOf } from './time';

// iOS keeps only 64 pending notifications. With one test reminder these come to 60, and the diary has a share of its
// own, so it never takes a dose's place.
const DOSE_SHARE = 52;
const DIARY_SHARE = 7;
// The rest of the doses' share always stays free for dated reminders and snoozes.
const MOST_REPEATING = 36;
const MOST_SNOOZES = 4;

export const SNOOZE = 10 * MINUTE;

export type Trigger = { at: number } | { time: ClockTime; weekday?: number };

export type Reminder = {
  /** `lastDose` ends a window that ran out of room, and asks the person to open the app. */
  kind: 'dose' | 'lastDose' | 'diary' | 'test';
  trigger: Trigger;
  /** The time of the doses that it is about. */
  doseTime?: ClockTime;
};

export type Snooze = { slot: Slot; until: number };

export type ReminderSources = {
  book: DoseBook;
  snoozes: Snooze[];
  diary: { time: ClockTime; writtenToday: boolean } | null;
};

type Repeat = { time: ClockTime; weekday?: number };

const repeatsFor = (medicines: Medicine[]): Repeat[] => {
  const all = medicines.flatMap(({ regimen }) =>
    regimen.times.flatMap((time) => regimen.weekdays.map((weekday) => ({ time, weekday })))
  );
  return [...grouped(all, ({ time }) => time)].flatMap(([time, same]) => {
    const weekdays = WEEK.filter((day) => same.some(({ weekday }) => weekday === day));
    return weekdays.length === WEEK.length ? { time } : weekdays.map((weekday) => ({ time, weekday }));
  });
};

/** A repeating trigger has no start or end, so it suits only a medicine that has started and goes on. */
const endless = (medicines: Medicine[], today: PlainDate) =>
  sortedBy(medicines, ({ regimen }) => -regimen.weekdays.length)
    .filter(({ regimen }) => regimen.startDate <= today && regimen.endDate === null)
    .reduce<Medicine[]>(
      (fit, next) => (repeatsFor([...fit, next]).length <= MOST_REPEATING ? [...fit, next] : fit),
      []
    );

export const openDosesAt = (book: DoseBook, slot: Slot) =>
  dosesOn(book, slotDate(slot)).filter((dose) => dose.slot === slot && !dose.log);

const doseReminders = ({ book, snoozes }: ReminderSources, now: number): Reminder[] => {
  const medicines = book.medicines.filter(({ remindersOn, regimen }) => remindersOn && !regimen.stopped);
  const repeating = endless(medicines, dateAt(now));
  const repeats = repeatsFor(repeating);
  const ringsAnyway = (slot: Slot) =>
    repeats.some(({ time, weekday }) => time === slotTime(slot) && (!weekday || weekday === weekdayOf(slotDate(slot))));

  const snoozed = snoozes
    .filter(({ slot, until }) => until > now && openDosesAt({ ...book, medicines }, slot).length > 0)
    .slice(-MOST_SNOOZES);

  const room = DOSE_SHARE - repeats.length - snoozed.length;
  const ahead = medicines
    .filter((medicine) => !repeating.includes(medicine))
    // Far enough to fill the room even if only one dose a week needs a reminder of its own.
    .flatMap((medicine) => dosesAhead(book, medicine, now, (room + 1) * WEEK.length * medicine.regimen.times.length));
  const dated = [...new Set(ahead.map(({ slot }) => slot))].filter((slot) => !ringsAnyway(slot)).sort();

  return [
    ...repeats.map((trigger): Reminder => ({ kind: 'dose', trigger, doseTime: trigger.time })),
    ...snoozed.map(({ slot, until }): Reminder => ({ kind: 'dose', trigger: { at: until }, doseTime: slotTime(slot) })),
    ...dated.slice(0, room).map((slot, index): Reminder => ({
      kind: index === room - 1 && dated.length > room ? 'lastDose' : 'dose',
      trigger: { at: dueAt(slot) },
      doseTime: slotTime(slot)
    }))
  ];
};

const diaryReminders = ({ diary }: ReminderSources, now: number): Reminder[] =>
  diary
    ? Array.from({ length: DIARY_SHARE + 1 }, (_, day) => instantOf(addDays(dateAt(now), day), diary.time))
        .filter((at, day) => at > now && !(day === 0 && diary.writtenToday))
        .slice(0, DIARY_SHARE)
        .map((at) => ({ kind: 'diary', trigger: { at } }))
    : [];

/** Everything that the phone should have scheduled: one notification per time, however many medicines share it. */
export const planReminders = (sources: ReminderSources, now: number) => [
  ...doseReminders(sources, now),
  ...diaryReminders(sources, now)
];

/** The doses that a notification meant: the last time the clock showed their time when it rang. */
export const slotRungFor = (doseTime: ClockTime, rangAt: number) => {
  const sameDay = slotOf(dateAt(rangAt), doseTime);
  return dueAt(sameDay) <= rangAt + MINUTE ? sameDay : slotOf(addDays(dateAt(rangAt), -1), doseTime);
};
