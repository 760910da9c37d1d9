import type { i18n as Translator } from 'i18next';
import { createStore } from 'zustand/vanilla';

import { doseBook } from '@/domain/doses';
import { planReminders, type Reminder, type ReminderSources, type Snooze } from '@/domain/reminders';
import { type ClockTime, dateAt, MINUTE, SECOND } from '@/domain/time';
import type { AccountStores } from '@/stores/account';
import type { Conditions } from '@/stores/conditions';
import type { RecordStore } from '@/stores/records';
import { savedOn } from '@/stores/recordViews';
import type { Notifier, Permission, PlannedNotification } from '@/types/services';
import { createChore } from '@/utils/async';

export const DIARY_REMINDER = 'diaryReminder';
export const SNOOZES = 'snoozes';
const TEST_ID = 'test';

type Upkeep = {
  account: Pick<AccountStores, 'records' | 'notes' | 'profile'>;
  notifier: Notifier;
  conditions: Conditions;
  i18n: Translator;
};

export const doseBookOf = (records: RecordStore) =>
  doseBook(savedOn(records.shelf('medications')), savedOn(records.shelf('doseLogs')));

const sourcesOf = ({ records, notes, profile }: Upkeep['account'], now: number): ReminderSources => {
  const time = notes.get<ClockTime>(DIARY_REMINDER);
  const today = dateAt(now);
  return {
    book: profile.getState().role === 'case_member' ? doseBookOf(records) : doseBook([], []),
    snoozes: notes.get<Snooze[]>(SNOOZES) ?? [],
    diary: time ? { time, writtenToday: savedOn(records.shelf('diary')).some(({ date }) => date === today) } : null
  };
};

const zoneOffset = () => new Date().getTimezoneOffset();

/** The one reconciler: it makes the phone's scheduled notifications match the plan, whenever either may differ. */
export const startReminders = ({ account, notifier, conditions, i18n }: Upkeep) => {
  const state = createStore<{ permission?: Permission; failing: boolean }>(() => ({ failing: false }));
  let preparedIn: string | undefined;
  let offset = zoneOffset();
  // Android still lists notifications whose alarms a force-stop has cleared, so each launch sets every one again.
  let trustsList = false;

  // The id spells out everything about a notification, so one that should differ is simply another one.
  const worded = (reminder: Reminder): PlannedNotification => ({
    ...reminder,
    id: [reminder.kind, ...Object.values(reminder.trigger), reminder.doseTime, i18n.language, offset].join('_'),
    title: i18n.t('appName'),
    body: i18n.t(`reminders.body.${reminder.kind}`)
  });

  const reconcile = async () => {
    if (preparedIn !== i18n.language) await notifier.prepare(i18n.t('reminders.labels', { returnObjects: true }));
    preparedIn = i18n.language;
    offset = zoneOffset();
    const permission = await notifier.permission();
    state.setState({ permission });

    const scheduled = await notifier.scheduledIds();
    const now = Date.now();
    const wanted = permission === 'granted' ? planReminders(sourcesOf(account, now), now).map(worded) : [];
    for (const id of scheduled) if (id !== TEST_ID && !wanted.some((each) => each.id === id)) await notifier.cancel(id);
    for (const each of wanted) if (!trustsList || !scheduled.includes(each.id)) await notifier.schedule(each);
    trustsList = true;
  };

  const chore = createChore(async () => {
    let failing = true;
    try {
      await reconcile();
      failing = false;
    } finally {
      state.setState({ failing });
    }
  });
  const run = () => void chore.run();
  const runIfChanged =
    <T>(...keys: (keyof T)[]) =>
    (now: T, before: T) =>
      keys.some((key) => now[key] !== before[key]) && run();

  const zoneWatch = setInterval(() => offset !== zoneOffset() && run(), MINUTE);
  i18n.on('languageChanged', run);
  const subscriptions = [
    account.records.state.subscribe(runIfChanged('medications', 'doseLogs', 'diary')),
    account.notes.state.subscribe(runIfChanged(DIARY_REMINDER, SNOOZES)),
    account.profile.subscribe(runIfChanged('role')),
    conditions.subscribe((now, before) => {
      if (!now.foreground || before.foreground) return;
      // The person may have just allowed exact alarms, which applies only to alarms set afterwards.
      trustsList = false;
      run();
    })
  ];
  run();

  const askPermission = async () => {
    await chore.run();
    if (state.getState().permission !== 'granted') await notifier.askPermission().then(chore.run);
    return state.getState().permission === 'granted';
  };

  return {
    state,
    askPermission,
    sendTest: () =>
      notifier.schedule({ ...worded({ kind: 'test', trigger: { at: Date.now() + 5 * SECOND } }), id: TEST_ID }),

    /** Settles once nothing more will be scheduled. */
    stop: () => {
      clearInterval(zoneWatch);
      i18n.off('languageChanged', run);
      for (const stop of [...subscriptions, chore.stop]) stop();
      return chore.idle();
    }
  };
};
