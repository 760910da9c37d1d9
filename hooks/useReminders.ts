import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { Failure } from '@/domain/failure';
import type { ClockTime } from '@/domain/time';
import { answerReminder } from '@/sync/doseLogging';
import { DIARY_REMINDER } from '@/sync/reminders';
import type { NotificationAnswer } from '@/types/services';
import { sayNote } from '@/utils/toast';

import { useAction } from './useAction';
import { useNote } from './useNotes';
import { useAccount, useServices } from './useRuntime';
import { useWords } from './useWords';

export const useReminderSetup = () => {
  const { reminders } = useAccount();
  const { openSettings, openExactAlarmSettings } = useServices().notifier;
  const { t } = useWords();
  const open = useAction((settings: () => Promise<void>) => settings()).run;

  const sendTest = async () => {
    if (!(await reminders.askPermission())) throw new Failure('noPermission');
    await reminders.sendTest();
  };

  return {
    ...useStore(reminders.state),
    askPermission: useAction(reminders.askPermission).run,
    sendTest: useAction(sendTest, { done: t('reminders.testSent') }).run,
    openSettings: () => open(openSettings),
    openExactAlarmSettings: openExactAlarmSettings && (() => open(openExactAlarmSettings))
  };
};

export const useDiaryReminder = () => {
  const { notes, reminders } = useAccount();
  const choose = async (time: ClockTime | undefined) => {
    await notes.put(DIARY_REMINDER, time);
    if (time) await reminders.askPermission();
  };
  return { time: useNote<ClockTime>(DIARY_REMINDER), choose: useAction(choose).run };
};

/** Acts on a tapped notification, and asks for the screen that it is about. */
export const useReminderAnswers = (show: (kind: NotificationAnswer['kind']) => void) => {
  const account = useAccount();
  const { notifier } = useServices();
  const { t } = useWords();

  const { run } = useAction(async (answer: NotificationAnswer) => {
    show(answer.kind);
    const outcome = account.profile.getState().role === 'case_member' && (await answerReminder(account, answer));
    if (outcome) sayNote(t(`reminders.answered.${outcome}`));
  });
  const onAnswer = useEffectEvent(run);
  useEffect(() => notifier.onAnswer((answer) => onAnswer(answer)), [notifier]);
};
