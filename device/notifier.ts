import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder, Trigger } from '@/domain/reminders';
import { SECOND } from '@/domain/time';
import type { NotificationAnswer, Notifier, Permission } from '@/types/services';

const CHANNEL = 'reminders';
const DOSE_CATEGORY = 'dose';
const BUTTONS = ['taken', 'snooze'] as const;

const triggerInput = (trigger: Trigger): Notifications.NotificationTriggerInput => {
  const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  // iOS refuses a date that has just passed.
  if ('at' in trigger) return { type: DATE, channelId: CHANNEL, date: Math.max(trigger.at, Date.now() + 2 * SECOND) };

  const clock = { channelId: CHANNEL, hour: Number(trigger.time.slice(0, 2)), minute: Number(trigger.time.slice(3)) };
  // The library's week starts on Sunday.
  return trigger.weekday ? { type: WEEKLY, ...clock, weekday: (trigger.weekday % 7) + 1 } : { type: DAILY, ...clock };
};

const permissionOf = ({ granted, status }: Notifications.NotificationPermissionsStatus): Permission => {
  if (granted) return 'granted';
  return status === Notifications.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
};

const answerOf = ({ actionIdentifier, notification }: Notifications.NotificationResponse): NotificationAnswer => {
  const { kind, doseTime } = notification.request.content.data as Reminder;
  return {
    kind,
    doseTime,
    action: BUTTONS.find((button) => button === actionIdentifier) ?? 'open',
    // iOS reports this in seconds.
    rangAt: notification.date * (Platform.OS === 'ios' ? SECOND : 1)
  };
};

const androidSettings = {
  openSettings: async () => {
    const extra = { 'android.provider.extra.APP_PACKAGE': applicationId };
    await startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, { extra });
  },
  openExactAlarmSettings: async () => {
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data: `package:${applicationId}` });
  }
};

export const createNotifier = (): Notifier => ({
  prepare: async (labels) => {
    // Without a handler nothing shows while the app is open.
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false })
    });
    if (Platform.OS === 'android')
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: labels.channel,
        importance: Notifications.AndroidImportance.HIGH
      });
    await Notifications.setNotificationCategoryAsync(
      DOSE_CATEGORY,
      // A button that doesn't open the app is lost if the app was killed.
      BUTTONS.map((button) => ({
        identifier: button,
        buttonTitle: labels[button],
        options: { opensAppToForeground: true }
      }))
    );
  },

  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  askPermission: async () => permissionOf(await Notifications.requestPermissionsAsync()),
  scheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  schedule: async ({ id, title, body, kind, doseTime, trigger }) => {
    const about = doseTime ? { data: { kind, doseTime }, categoryIdentifier: DOSE_CATEGORY } : { data: { kind } };
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, ...about },
      trigger: triggerInput(trigger)
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  clear: async () => {
    Notifications.clearLastNotificationResponse();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onAnswer: (listener) => {
    const report = (response: Notifications.NotificationResponse) => {
      Notifications.clearLastNotificationResponse();
      // Android leaves a notification showing after one of its buttons is pressed.
      void Notifications.dismissNotificationAsync(response.notification.request.identifier);
      listener(answerOf(response));
    };
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) report(launchedBy);
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },

  ...(Platform.OS === 'android' ? androidSettings : { openSettings })
});
