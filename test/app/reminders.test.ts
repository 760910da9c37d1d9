import { MINUTE } from '@/domain/time';
import { createTranslator } from '@/locales/translator';
import { beginAccount } from '@/stores/account';
import { createConditions } from '@/stores/conditions';
import { savedOn } from '@/stores/recordViews';
import { answerReminder } from '@/sync/doseLogging';
import { startReminders } from '@/sync/reminders';

import { flushPromises } from '../support/flushPromises';
import { buildMedicine, parseLocalTime } from '../support/medications';
import { buildProfile, createMemoryNotifier, createMemoryPersistence } from '../support/memoryServices';

const NOW = parseLocalTime('2027-01-05T08:00');

let account, notifier, conditions, i18n, reminders;

const startReconciler = async () => {
  reminders = startReminders({ account, notifier, conditions, i18n });
  await flushPromises();
};

const getScheduledTimes = () => notifier.listNotifications().map(({ doseTime }) => doseTime);

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  account = await beginAccount(createMemoryPersistence(), buildProfile());
  notifier = createMemoryNotifier();
  conditions = createConditions();
  i18n = createTranslator('en');
  await account.records.save('medications', 'medicine', buildMedicine({ times: ['08:00', '20:00'] }));
  await startReconciler();
});

afterEach(async () => {
  await reminders.stop();
  jest.restoreAllMocks();
});

test('an edit replaces the scheduled notifications', async () => {
  await account.records.save('medications', 'medicine', buildMedicine({ times: ['17:50'] }));
  await flushPromises();
  expect(getScheduledTimes()).toEqual(['17:50']);
});

test('a launch after the system cleared its schedule restores each reminder once', async () => {
  await reminders.stop();
  await notifier.clear();
  notifier.schedule.mockClear();
  await startReconciler();
  expect(getScheduledTimes()).toEqual(['08:00', '20:00']);
  expect(notifier.schedule).toHaveBeenCalledTimes(2);
});

test('returning to the foreground restores cleared reminders', async () => {
  conditions.setState({ foreground: false });
  await notifier.clear();
  conditions.setState({ foreground: true });
  await flushPromises();
  expect(getScheduledTimes()).toEqual(['08:00', '20:00']);
});

test('losing the case role cancels every dose reminder', async () => {
  await account.keepProfile(buildProfile({ role: 'resident', caseEndedAt: NOW }));
  await flushPromises();
  expect(getScheduledTimes()).toEqual([]);
});

test('a time zone change reschedules every reminder', async () => {
  notifier.schedule.mockClear();
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-540);
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(notifier.schedule).toHaveBeenCalledTimes(2);
  expect(getScheduledTimes()).toHaveLength(2);
});

test('a language change translates scheduled notifications', async () => {
  await i18n.changeLanguage('ko');
  await flushPromises();
  expect(notifier.listNotifications()).toMatchObject(Array(2).fill({ body: expect.stringMatching(/[가-힣]/) }));
});

test('no notification field contains the medicine name', () => {
  expect(JSON.stringify(notifier.listNotifications())).not.toContain('Sertraline');
});

test('the Taken action logs nothing when several doses are due', async () => {
  await account.records.save('medications', 'second', buildMedicine({ id: 'second' }));
  const outcome = await answerReminder(account, { action: 'taken', doseTime: '08:00', rangAt: NOW });
  expect(outcome).toBe('several');
  expect(savedOn(account.records.shelf('doseLogs'))).toEqual([]);
});
