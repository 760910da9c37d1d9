import type { Trigger } from '@/domain/reminders';
import { dateAt, instantOf, SECOND, weekdayOf } from '@/domain/time';
import type { NotificationAnswer, Notifier, Permission, PlannedNotification } from '@/types/services';

import { showBanner } from './banner';

// In localStorage, so that the schedule and the permission outlive a reload as a phone's do.
const SCHEDULE = 'system/notifications';
const PERMISSION = 'system/permission';

const scheduled = () => JSON.parse(localStorage.getItem(SCHEDULE) ?? '[]') as PlannedNotification[];
const store = (all: PlannedNotification[]) => Promise.resolve(localStorage.setItem(SCHEDULE, JSON.stringify(all)));
const without = (id: string) => scheduled().filter((other) => other.id !== id);
const permission = () => (localStorage.getItem(PERMISSION) ?? 'undetermined') as Permission;

const listeners = new Set<(answer: NotificationAnswer) => void>();
let labels = { taken: '', snooze: '' };

const ring = ({ id, title, body, kind, doseTime, trigger }: PlannedNotification) => {
  const rangAt = Date.now();
  const answer = (action: NotificationAnswer['action']) => () =>
    listeners.forEach((listener) => listener({ kind, doseTime, action, rangAt }));
  const buttons = doseTime ? { [labels.taken]: answer('taken'), [labels.snooze]: answer('snooze') } : {};
  showBanner('Notification', `${title}: ${body}`, { ...buttons, Open: answer('open') });
  if ('at' in trigger) void store(without(id));
};

const timeToday = (trigger: Trigger) => {
  if ('at' in trigger) return trigger.at;
  const today = dateAt(Date.now());
  return !trigger.weekday || trigger.weekday === weekdayOf(today) ? instantOf(today, trigger.time) : 0;
};

let checkedAt = Date.now();
setInterval(() => {
  const now = Date.now();
  for (const each of scheduled()) if (timeToday(each.trigger) > checkedAt && timeToday(each.trigger) <= now) ring(each);
  checkedAt = now;
}, SECOND / 2);

const prompt = () =>
  new Promise<Permission>((resolve) => {
    const choose = (choice: Permission) => () => {
      localStorage.setItem(PERMISSION, choice);
      resolve(choice);
    };
    showBanner('Permission', 'Allow Ondol to send notifications?', {
      Allow: choose('granted'),
      Deny: choose('denied')
    });
  });

export const notifier: Notifier = {
  prepare: (given) => Promise.resolve(void (labels = given)),
  permission: () => Promise.resolve(permission()),
  askPermission: () => (permission() === 'undetermined' ? prompt() : Promise.resolve(permission())),
  scheduledIds: () => Promise.resolve(scheduled().map(({ id }) => id)),
  schedule: (notification) => store([...without(notification.id), notification]),
  cancel: (id) => store(without(id)),
  clear: () => store([]),
  openSettings: async () => void (await prompt()),
  onAnswer: (listener) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }
};
