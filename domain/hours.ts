import type { Center } from './center';
import { addDays, type ClockTime, type PlainDate, weekdayOf } from './time';

type ServiceHours = Pick<Center, 'days' | 'open' | 'close' | 'timezone' | 'holidays'>;

// Building a formatter is slow, and a chat asks once for every bubble.
const clocks = new Map<string, Intl.DateTimeFormat>();

/** The date and time on the center's wall, wherever the phone is. dayjs's timezone plugin is unreliable on Hermes. */
export const wallClock = (timeZone: string, instant: number): { date: PlainDate; time: ClockTime } => {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit'
    });
  clocks.set(timeZone, clock);
  const part = Object.fromEntries(clock.formatToParts(instant).map(({ type, value }) => [type, value]));
  return { date: `${part.year}-${part.month}-${part.day}`, time: `${part.hour}:${part.minute}` };
};

const isWorkingDay = (hours: ServiceHours, date: PlainDate) =>
  hours.days.includes(weekdayOf(date)) && !hours.holidays.includes(date);

export const isOpenAt = (hours: ServiceHours, instant: number) => {
  const { date, time } = wallClock(hours.timezone, instant);
  return isWorkingDay(hours, date) && time >= hours.open && time < hours.close;
};

/** The date, on the center's calendar, of the first opening after an instant. */
export const nextOpeningDate = (hours: ServiceHours, instant: number) => {
  const { date, time } = wallClock(hours.timezone, instant);
  let next = time < hours.open ? date : addDays(date, 1);
  while (!isWorkingDay(hours, next)) next = addDays(next, 1);
  return next;
};
