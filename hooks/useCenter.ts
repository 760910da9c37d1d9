import { saveSettings, watchCenter, watchHeldWords } from '@/api/center';
import { type Center, centerSchema } from '@/domain/center';
import { Failure } from '@/domain/failure';
import { heldWordsSchema } from '@/domain/holding';
import { isOpenAt, nextOpeningDate, wallClock } from '@/domain/hours';
import { timeAt } from '@/domain/time';
import { sayDone } from '@/utils/toast';

import { useAction, useServer } from './useAction';
import { useForm } from './useForm';
import { useLive } from './useLive';
import { useNow } from './useNow';
import { useServices } from './useRuntime';
import { useWords } from './useWords';

/** Always has an answer: the server's, else the last one seen, else the one built into the app. */
export const useCenter = () => {
  const { builtInCenter } = useServices();
  return useLive(['center'], watchCenter(), { keep: 'public' }).data ?? builtInCenter;
};

export const useCenterContacts = () => {
  const { t } = useWords();
  const { name, phone, crisisPhone, emergencyPhone } = useCenter();
  return [
    { name: t('help.crisisLine'), phone: crisisPhone },
    { name: t('help.emergency'), phone: emergencyPhone },
    { name, phone }
  ];
};

/** Whether the center is open now, with a line that says until or from when. */
export const useOpening = () => {
  const center = useCenter();
  const now = useNow();
  const { t, date } = useWords();
  const open = isOpenAt(center, now);
  const there = wallClock(center.timezone, now);
  const next = nextOpeningDate(center, now);

  const opens = t(next === there.date ? 'center.opensToday' : 'center.opensOn', {
    day: date(next, 'short'),
    time: center.open
  });
  const line = open ? t('center.openUntil', { time: center.close }) : opens;
  return { center, open, detail: there.time === timeAt(now) ? line : t('center.inCenterTime', { line }) };
};

export const useDial = () => {
  const { dial } = useServices();
  return useAction((phone: string) => dial(phone).catch((cause) => Promise.reject(new Failure('noDialer', cause)))).run;
};

/** Straight from the server, since an edit that started from an old copy would undo a colleague's. */
export const useEditableSettings = () => {
  const { builtInCenter } = useServices();
  const center = useLive(['settings'], watchCenter());
  const held = useLive(['heldWords'], watchHeldWords());
  const waiting = [center, held].find(({ data }) => data === undefined);
  const data = waiting ? undefined : { ...(center.data ?? builtInCenter), words: held.data?.words ?? [] };
  return { ...(waiting ?? center), data };
};

const settingsSchema = centerSchema.concat(heldWordsSchema);

export const useSettingsForm = (settings: Center & { words: string[] }, onDone: () => void) => {
  const { t } = useWords();
  const save = useServer(saveSettings);
  return useForm(settingsSchema, settings, async (input) => {
    await save(input);
    sayDone(t('settings.saved'));
    onDone();
  });
};
