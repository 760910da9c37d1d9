// The part of expo-notifications that device/notifier.ts uses.

export const SchedulableTriggerInputTypes = { DATE: 'date', DAILY: 'daily', WEEKLY: 'weekly' };
export const PermissionStatus = { UNDETERMINED: 'undetermined' };
export const AndroidImportance = { HIGH: 6 };

export const addNotificationResponseReceivedListener = jest.fn();
export const cancelAllScheduledNotificationsAsync = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();
export const dismissNotificationAsync = jest.fn();
export const getLastNotificationResponse = jest.fn();
export const getPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const setNotificationCategoryAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
