import * as fc from 'fast-check';

import { buildMedicine, buildTakenLog, editMedicine, parseLocalTime } from '@/test/support/medications';
import { PROPERTY_OPTIONS } from '@/test/support/propertyOptions';

import { currentDoses, doseBook, dosesIn, dosesOn, nextDose, statusOf, tally } from './doses';
import { withStopped } from './medication';
import { addDays, datesIn, WEEK } from './time';

const getSlots = (doses) => doses.map(({ slot }) => slot);
const getSlotsOn = (medicine, date, logs = []) => getSlots(dosesOn(doseBook([medicine], logs), date));

test.each([
  ['09:59', 'pending'],
  ['10:00', 'missed']
])('at %s an unlogged 08:00 dose is %s', (time, expectedStatus) => {
  const [dose] = dosesOn(doseBook([buildMedicine()], []), '2027-01-05');
  expect(statusOf(dose, parseLocalTime(`2027-01-05T${time}`))).toBe(expectedStatus);
});

test('moving 16:00 to 17:50 at 15:00 leaves one dose that day', () => {
  const medicine = editMedicine(buildMedicine({ times: ['16:00'] }), { times: ['17:50'] }, '2027-01-05T15:00');
  expect(getSlotsOn(medicine, '2027-01-05')).toEqual(['2027-01-05T17:50']);
});

test('moving a dose that is already taken does not add a second dose that day', () => {
  const medicine = editMedicine(buildMedicine(), { times: ['09:00'] }, '2027-01-05T08:30');
  expect(getSlotsOn(medicine, '2027-01-05', [buildTakenLog('2027-01-05T08:00')])).toEqual(['2027-01-05T08:00']);
});

test('ten taken days keep their strength and time after an edit', () => {
  const period = { from: '2027-01-01', to: '2027-01-10' };
  const logs = datesIn(period).map((date) => buildTakenLog(`${date}T08:00`));
  const medicine = editMedicine(buildMedicine(), { strength: '100 mg', times: ['09:00'] }, '2027-01-10T20:00');

  expect(dosesIn(doseBook([medicine], logs), period)).toMatchObject(
    logs.map(({ scheduledAt }) => ({ slot: scheduledAt, regimen: { strength: '50 mg' }, log: { status: 'taken' } }))
  );
});

test('a medicine added at noon has no dose that morning', () => {
  const medicine = buildMedicine({ times: ['08:00', '20:00'] }, '2027-01-05T12:00');
  expect(getSlotsOn(medicine, '2027-01-05')).toEqual(['2027-01-05T20:00']);
});

test('at 00:20 the previous day’s 23:30 dose is listed and logged separately from today’s', () => {
  const now = parseLocalTime('2027-01-06T00:20');
  const book = doseBook([buildMedicine({ times: ['23:30'] })], [buildTakenLog('2027-01-05T23:30')]);
  expect(currentDoses(book, now).map((dose) => [dose.slot, statusOf(dose, now)])).toEqual([
    ['2027-01-05T23:30', 'taken'],
    ['2027-01-06T23:30', 'pending']
  ]);
});

test.each([
  ['02:30', '2027-03-14'],
  ['01:30', '2027-11-07']
])('a %s dose occurs once on the DST transition of %s', (time, date) => {
  expect(getSlotsOn(buildMedicine({ times: [time] }), date)).toEqual([`${date}T${time}`]);
});

test('a stopped medicine keeps earlier doses and has no later ones', () => {
  const medicine = { id: 'medicine', ...withStopped(buildMedicine(), true, parseLocalTime('2027-01-02T12:00')) };
  const doses = dosesIn(doseBook([medicine], []), { from: '2027-01-01', to: '2027-01-05' });
  expect(getSlots(doses)).toEqual(['2027-01-01T08:00', '2027-01-02T08:00']);
});

test('nextDose skips a logged dose', () => {
  const book = doseBook([buildMedicine()], [buildTakenLog('2027-01-05T08:00')]);
  expect(nextDose(book, parseLocalTime('2027-01-05T07:00')).slot).toBe('2027-01-06T08:00');
});

test('tally excludes pending and as-needed doses from the due count', () => {
  const medicines = [buildMedicine(), buildMedicine({ id: 'asNeeded', asNeeded: true })];
  const logs = [buildTakenLog('2027-01-01T08:00'), buildTakenLog('2027-01-02T14:07', 'asNeeded')];
  const doses = dosesIn(doseBook(medicines, logs), { from: '2027-01-01', to: '2027-01-03' });
  expect(tally(doses, parseLocalTime('2027-01-03T08:30'))).toEqual({ taken: 1, due: 2, asNeeded: 1 });
});

describe('properties', () => {
  const padNumber = (value) => String(value).padStart(2, '0');
  const timeArbitrary = fc.tuple(fc.nat(23), fc.nat(59)).map((parts) => parts.map(padNumber).join(':'));
  const timesArbitrary = fc.uniqueArray(timeArbitrary, { minLength: 1, maxLength: 8 });
  const dateArbitrary = fc.nat(365).map((dayOffset) => addDays('2027-01-02', dayOffset));

  test('a course of whole weeks has weeks × weekdays × times doses', () => {
    const property = fc.property(
      timesArbitrary,
      fc.subarray(WEEK),
      dateArbitrary,
      fc.integer({ min: 1, max: 4 }),
      (times, weekdays, startDate, weekCount) => {
        const endDate = addDays(startDate, weekCount * 7 - 1);
        const book = doseBook([buildMedicine({ times, weekdays, startDate, endDate })], []);
        const doses = dosesIn(book, { from: addDays(startDate, -7), to: addDays(endDate, 7) });
        expect(doses).toHaveLength(weekCount * weekdays.length * times.length);
      }
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('an edit never changes the previous day', () => {
    const property = fc.property(
      timesArbitrary,
      timesArbitrary,
      dateArbitrary,
      timeArbitrary,
      (oldTimes, newTimes, date, time) => {
        const original = buildMedicine({ times: oldTimes });
        const edited = editMedicine(original, { times: newTimes }, `${date}T${time}`);
        expect(getSlotsOn(edited, addDays(date, -1))).toEqual(getSlotsOn(original, addDays(date, -1)));
      }
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('moving a once-daily time never yields two doses that day', () => {
    const property = fc.property(
      timeArbitrary,
      timeArbitrary,
      timeArbitrary,
      fc.boolean(),
      (oldTime, newTime, editTime, isTaken) => {
        const medicine = editMedicine(
          buildMedicine({ times: [oldTime] }),
          { times: [newTime] },
          `2027-01-05T${editTime}`
        );
        const logs = isTaken ? [buildTakenLog(`2027-01-05T${oldTime}`)] : [];
        expect(getSlotsOn(medicine, '2027-01-05', logs).length).toBeLessThanOrEqual(1);
      }
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
