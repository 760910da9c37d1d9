import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { waitLeft } from '@/domain/lock';
import { SECOND } from '@/domain/time';
import { sayNote } from '@/utils/toast';

import { useAction } from './useAction';
import { useAccount, useServices } from './useRuntime';
import { usePasswordCheck } from './useSession';
import { useWords } from './useWords';

export const useLocked = () => useStore(useAccount().lock.state, ({ locked }) => locked);

const useBiometricCheck = () => {
  const { biometrics } = useServices();
  const { t } = useWords();
  return () => biometrics.confirm(t('lock.prompt'), t('common.cancel'));
};

export const useLockSettings = () => {
  const { lock } = useAccount();
  const { biometrics } = useServices();
  const { t } = useWords();
  const check = useBiometricCheck();
  const { settings } = useStore(lock.state);

  return {
    on: settings !== null,
    biometricsOn: settings?.biometrics ?? false,
    biometricsAvailable: useQuery({ queryKey: ['biometrics'], queryFn: biometrics.available }).data ?? false,
    setPin: useAction(lock.setPin, { done: t('lock.turnedOn') }).run,
    turnOff: useAction(lock.turnOff, { done: t('lock.turnedOff') }).run,
    allowBiometrics: useAction(async (on: boolean) => lock.allowBiometrics(on && (await check()))).run
  };
};

export const useUnlocking = () => {
  const { lock } = useAccount();
  const { settings } = useStore(lock.state);
  const check = useBiometricCheck();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, []);
  const tryBiometrics = useAction(async () => (await check()) && lock.unlock()).run;

  return {
    wasWrong: (settings?.wrongTries ?? 0) > 0,
    secondsToWait: settings ? Math.ceil(waitLeft(settings, now) / SECOND) : 0,
    tryPin: useAction((pin: string) => lock.tryPin(pin, Date.now())).run,
    tryBiometrics: settings?.biometrics ? tryBiometrics : undefined
  };
};

export const useLockResetForm = () => {
  const { lock } = useAccount();
  const { t } = useWords();
  return usePasswordCheck(async () => {
    await lock.turnOff();
    sayNote(t('lock.wasReset'));
  });
};
