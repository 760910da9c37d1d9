import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import { HelpButton } from '@/components/help/HelpButton';
import { Button } from '@/components/ui/Button';
import { Mark } from '@/components/ui/Mark';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { useUnlocking } from '@/hooks/useLock';
import { useForeground } from '@/hooks/useRuntime';
import { useWords } from '@/hooks/useWords';

import { PinInput } from './PinInput';

type UnlockProps = { onHelp: () => void; onForgot: () => void };

export const Unlock = ({ onHelp, onForgot }: UnlockProps) => {
  const { t } = useWords();
  const { wasWrong, secondsToWait, tryPin, tryBiometrics } = useUnlocking();
  const foreground = useForeground();
  const offerBiometrics = useEffectEvent(() => tryBiometrics?.());
  useEffect(() => {
    if (foreground) offerBiometrics();
  }, [foreground]);

  const header = (
    <View className="items-end px-4 py-2">
      <HelpButton onPress={onHelp} />
    </View>
  );

  return (
    <Page layout="form" header={header}>
      <View className="items-center gap-3 py-4">
        <Mark size={96} />
        <Text kind="section" role="heading">
          {t('lock.locked')}
        </Text>
      </View>
      {secondsToWait > 0 ? (
        <Notice tone="caution" icon="timer-sand" text={t('lock.wait', { count: secondsToWait })} />
      ) : (
        foreground && <PinInput label={t('lock.pin')} error={wasWrong ? t('lock.wrong') : undefined} onPin={tryPin} />
      )}
      {tryBiometrics && (
        <Button look="tinted" icon="fingerprint" label={t('lock.biometrics')} onPress={tryBiometrics} />
      )}
      <Button look="plain" label={t('lock.forgot')} onPress={onForgot} />
    </Page>
  );
};
