import dayjs from 'dayjs';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** `YYYY-MM-DD`. It has no zone, so it never moves. */
export type PlainDate = string;
/** `HH:mm`, on a 24-hour clock. */
export type ClockTime = string;
/** Both ends included. */
export type Period = { from: PlainDate; to: PlainDate };

/** Monday is 1 and Sunday is 7. */
export const WEEK = [1, 2, 3, 4, 5, 6, 7];

/** The date that this device's clock shows at an instant. */
export const dateAt = (instant: number): PlainDate => dayjs(instant).format('YYYY-MM-DD');

export const timeAt = (instant: number): ClockTime => dayjs(instant).format('HH:mm');

/** When this device's clock shows a time. A time that a clock change skips or repeats gives one instant. */
export const instantOf = (date: PlainDate, time: ClockTime = '00:00') => dayjs(`${date}T${time}`).valueOf();

// Plain dates are counted in UTC, where every day is 24 hours long.
export const addDays = (date: PlainDate, days: number): PlainDate =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

const daysBetween = (from: PlainDate, to: PlainDate) => (Date.parse(to) - Date.parse(from)) / DAY;

export const weekdayOf = (date: PlainDate) => new Date(date).getUTCDay() || 7;

export const lastDays = (count: number, today: PlainDate): Period => ({ from: addDays(today, 1 - count), to: today });

export const isWithin = (date: PlainDate, { from, to }: Period) => date >= from && date <= to;

export const datesIn = ({ from, to }: Period) =>
  Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, index) => addDays(from, index));
