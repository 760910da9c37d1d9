import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/support/propertyOptions';

import { usualHours } from './center';
import { isOpenAt, nextOpeningDate } from './hours';
import { HOUR } from './time';

const HOURS = { ...usualHours, timezone: 'Asia/Seoul', holidays: ['2027-03-01'] };

test.each([
  ['2027-01-04T08:59+09:00', false],
  ['2027-01-04T09:00+09:00', true],
  ['2027-01-04T17:59+09:00', true],
  ['2027-01-04T18:00+09:00', false],
  ['2027-01-02T10:00+09:00', false],
  ['2027-03-01T10:00+09:00', false],
  ['2027-01-03T20:00-05:00', true]
])('isOpenAt %s is %s', (dateTime, expected) => {
  expect(isOpenAt(HOURS, Date.parse(dateTime))).toBe(expected);
});

test('nextOpeningDate skips a weekend followed by a holiday', () => {
  expect(nextOpeningDate(HOURS, Date.parse('2027-02-26T18:00+09:00'))).toBe('2027-03-02');
});

describe('properties', () => {
  const instantArbitrary = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2030-01-01') });

  test('isOpenAt agrees with fixed-offset arithmetic', () => {
    const property = fc.property(instantArbitrary, (instant) => {
      const seoulTime = new Date(instant + 9 * HOUR);
      const isWeekday = ![0, 6].includes(seoulTime.getUTCDay());
      const isHoliday = seoulTime.toISOString().startsWith('2027-03-01');
      const hour = seoulTime.getUTCHours();
      expect(isOpenAt(HOURS, instant)).toBe(isWeekday && !isHoliday && hour >= 9 && hour < 18);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('nextOpeningDate returns a future time at which the center is open', () => {
    const property = fc.property(instantArbitrary, (instant) => {
      const openingTime = Date.parse(`${nextOpeningDate(HOURS, instant)}T09:00+09:00`);
      expect(openingTime).toBeGreaterThan(instant);
      expect(isOpenAt(HOURS, openingTime)).toBe(true);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
