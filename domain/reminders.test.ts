import { buildMedicine, buildTakenLog, editMedicine, parseLocalTime } from '@/test/support/medications';

import { doseBook } from './doses';
import { planReminders, slotRungFor } from './reminders';
import { dateAt } from './time';

const NOW = parseLocalTime('2027-01-01T06:00');
const THREE_TIMES = ['08:00', '13:00', '20:00'];

const buildPlan = (medicines, { now = NOW, logs = [], snoozes = [], diary = null } = {}) =>
  planReminders({ book: doseBook(medicines, logs), snoozes, diary }, now);
const getTriggerDates = (plan) => plan.map(({ trigger }) => dateAt(trigger.at));

describe('five medicines at the same three times for 90 days', () => {
  const medicines = ['a', 'b', 'c', 'd', 'e'].map((id) =>
    buildMedicine({ id, times: THREE_TIMES, endDate: '2027-03-31' })
  );
  const diary = { time: '21:00', writtenToday: false };

  test('day 10 has one notification per time', () => {
    expect(getTriggerDates(buildPlan(medicines)).filter((date) => date === '2027-01-10')).toHaveLength(3);
  });

  test('fewer than 60 notifications are pending, diary reminders included', () => {
    expect(buildPlan(medicines, { diary }).length).toBeLessThan(60);
  });

  test('the last notification asks the user to open the app', () => {
    expect(buildPlan(medicines).at(-1).kind).toBe('lastDose');
  });

  test('diary reminders displace no dose reminder', () => {
    expect(buildPlan(medicines, { diary }).filter(({ kind }) => kind !== 'diary')).toEqual(buildPlan(medicines));
  });
});

test('a started medicine without an end date uses a repeating trigger', () => {
  expect(buildPlan([buildMedicine()])).toEqual([{ kind: 'dose', trigger: { time: '08:00' }, doseTime: '08:00' }]);
});

test('selected weekdays use weekly triggers', () => {
  expect(buildPlan([buildMedicine({ weekdays: [1, 7] })])).toMatchObject([
    { trigger: { weekday: 1 } },
    { trigger: { weekday: 7 } }
  ]);
});

test('notifications cover startDate through endDate inclusive', () => {
  const plan = buildPlan([buildMedicine({ startDate: '2027-02-01', endDate: '2027-02-03' })]);
  expect(getTriggerDates(plan)).toEqual(['2027-02-01', '2027-02-02', '2027-02-03']);
});

test('an open-ended medicine does not fire before its startDate', () => {
  expect(getTriggerDates(buildPlan([buildMedicine({ startDate: '2027-02-01' })]))[0]).toBe('2027-02-01');
});

test('moving 16:00 to 17:50 at 15:00 leaves one notification', () => {
  const medicine = editMedicine(buildMedicine({ times: ['16:00'] }), { times: ['17:50'] }, '2027-01-05T15:00');
  expect(buildPlan([medicine], { now: parseLocalTime('2027-01-05T15:00') })).toMatchObject([
    { trigger: { time: '17:50' } }
  ]);
});

test.each([
  ['02:30', '2027-03-14'],
  ['01:30', '2027-11-07']
])('a %s dose fires once on the DST transition of %s', (time, date) => {
  expect(getTriggerDates(buildPlan([buildMedicine({ times: [time], startDate: date, endDate: date })]))).toEqual([
    date
  ]);
});

test('a snooze is dropped once its dose is logged', () => {
  const options = {
    now: parseLocalTime('2027-01-01T08:01'),
    snoozes: [{ slot: '2027-01-01T08:00', until: parseLocalTime('2027-01-01T08:10') }]
  };
  expect(buildPlan([buildMedicine()], options)).toHaveLength(2);
  expect(buildPlan([buildMedicine()], { ...options, logs: [buildTakenLog('2027-01-01T08:00')] })).toHaveLength(1);
});

test.each([{ remindersOn: false }, { asNeeded: true }])('a medicine with %o schedules nothing', (input) => {
  expect(buildPlan([buildMedicine(input)])).toEqual([]);
});

test('a 23:55 notification delivered after midnight refers to the previous day', () => {
  expect(slotRungFor('23:55', parseLocalTime('2027-01-06T00:05'))).toBe('2027-01-05T23:55');
});
