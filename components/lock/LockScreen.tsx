import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { Breathing } from '@/components/help/Breathing';
import { HelpLines } from '@/components/help/HelpLines';
import { Button } from '@/components/ui/Button';
import { PasswordField, Submit } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { PasswordReset } from '@/components/welcome/PasswordReset';
import { useLockResetForm } from '@/hooks/useLock';
import { useWords } from '@/hooks/useWords';

import { Unlock } from './Unlock';

const PinReset = ({ onForgot }: { onForgot: () => void }) => {
  const { t } = useWords();
  const form = useLockResetForm();
  return (
    <>
      <Text ink="muted">{t('lock.resetText')}</Text>
      <PasswordField label={t('common.password')} {...form.field('password')} />
      <Submit form={form} label={t('lock.reset')} />
      <Button look="plain" label={t('welcome.forgot')} onPress={onForgot} />
    </>
  );
};

/** The few pages that work while locked. They are outside the navigator, so no route leads past the lock. */
export const LockScreen = () => {
  const { t } = useWords();
  const navigation = useNavigation();
  const [page, setPage] = useState<'pin' | 'help' | 'breathing' | 'reset' | 'password'>('pin');
  const show = (next: typeof page) => () => setPage(next);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (page === 'pin') BackHandler.exitApp();
      setPage('pin');
      return true;
    });
    return () => subscription.remove();
  }, [page]);

  // The plan opens beneath the lock, and shows once the PIN is given.
  const openPlan = () => {
    navigation.navigate('SafetyPlan');
    setPage('pin');
  };

  if (page === 'pin') return <Unlock onHelp={show('help')} onForgot={show('reset')} />;

  const pages = {
    help: { title: t('help.title'), children: <HelpLines onPlan={openPlan} onBreathe={show('breathing')} /> },
    breathing: { title: t('breathing.title'), onBack: show('help'), children: <Breathing /> },
    reset: { title: t('lock.forgot'), layout: 'form', children: <PinReset onForgot={show('password')} /> },
    password: {
      title: t('welcome.resetTitle'),
      layout: 'form',
      children: <PasswordReset email="" onDone={show('reset')} />
    }
  } as const;
  return <Screen key={page} onBack={show('pin')} {...pages[page]} />;
};
