import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from '@/device/notifier';

jest.mock('expo-application', () => ({ applicationId: 'app.ondol' }));

jest.mock('expo-linking');

const NOW = Date.parse('2027-01-05T08:00Z');
const DOSE_NOTIFICATION = { id: 'id', title: 'Ondol', body: 'Body', kind: 'dose', doseTime: '08:05' };
const LABELS = { channel: 'Reminders', taken: 'Taken', snooze: 'Snooze' };

const notifier = createNotifier();

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: NOW });
});

test.each([
  ['daily', { time: '08:05' }, { type: 'daily', hour: 8, minute: 5 }],
  ['Monday', { time: '08:05', weekday: 1 }, { type: 'weekly', weekday: 2, hour: 8, minute: 5 }],
  ['Sunday', { time: '08:05', weekday: 7 }, { type: 'weekly', weekday: 1, hour: 8, minute: 5 }],
  ['future date', { at: NOW + 60_000 }, { type: 'date', date: NOW + 60_000 }],
  ['just-elapsed date', { at: NOW - 1 }, { type: 'date', date: NOW + 2000 }]
])('schedule converts a %s trigger', async (_label, trigger, expectedTrigger) => {
  await notifier.schedule({ ...DOSE_NOTIFICATION, trigger });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id',
    content: expect.objectContaining({ title: 'Ondol', body: 'Body', categoryIdentifier: 'dose' }),
    trigger: { ...expectedTrigger, channelId: 'reminders' }
  });
});

test('prepare creates a notification channel on Android only', async () => {
  await notifier.prepare(LABELS);
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});

test('prepare registers actions that open the app', async () => {
  await notifier.prepare(LABELS);
  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('dose', [
    { identifier: 'taken', buttonTitle: 'Taken', options: { opensAppToForeground: true } },
    { identifier: 'snooze', buttonTitle: 'Snooze', options: { opensAppToForeground: true } }
  ]);
});

test('prepare enables banners in the foreground', async () => {
  await notifier.prepare(LABELS);
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test.each(['granted', 'denied', 'undetermined'])('permission reports %s', async (status) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, granted: status === 'granted' });
  expect(await notifier.permission()).toBe(status);
});

test('openSettings uses an intent on Android and expo-linking on iOS', async () => {
  await notifier.openSettings();
  const intentArguments = [
    'android.settings.APP_NOTIFICATION_SETTINGS',
    { extra: { 'android.provider.extra.APP_PACKAGE': 'app.ondol' } }
  ];
  expect(startActivityAsync.mock.calls).toEqual(Platform.select({ android: [intentArguments], ios: [] }));
  expect(openSettings).toHaveBeenCalledTimes(Platform.select({ android: 0, ios: 1 }));
});

test('the exact-alarm setting is offered on Android only', () => {
  expect('openExactAlarmSettings' in notifier).toBe(Platform.OS === 'android');
});

test('onAnswer reports the response that launched the app, with rangAt in milliseconds', () => {
  const request = { identifier: 'id', content: { data: { kind: 'dose', doseTime: '08:00' } } };
  const date = Platform.select({ android: NOW, ios: NOW / 1000 });
  Notifications.getLastNotificationResponse.mockReturnValue({
    actionIdentifier: 'taken',
    notification: { date, request }
  });
  const listener = jest.fn();
  notifier.onAnswer(listener);
  expect(listener.mock.calls).toEqual([[{ kind: 'dose', doseTime: '08:00', action: 'taken', rangAt: NOW }]]);
});

test('clear removes scheduled and delivered notifications', async () => {
  await notifier.clear();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
