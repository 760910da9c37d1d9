import { useState } from 'react';

import { NewPin } from '@/components/lock/NewPin';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SwitchRow } from '@/components/ui/Toggles';
import { useLockSettings } from '@/hooks/useLock';
import { useWords } from '@/hooks/useWords';

export const AppLockScreen = () => {
  const { t } = useWords();
  const lock = useLockSettings();
  const [choosing, setChoosing] = useState(false);

  const toggle = (on: boolean) => {
    setChoosing(on);
    if (!on && lock.on) lock.turnOff();
  };
  const finish = (pin: string) => {
    setChoosing(false);
    lock.setPin(pin);
  };

  return (
    <Screen layout="form" title={t('lock.title')}>
      <SwitchRow
        label={t('lock.usePin')}
        detail={t('lock.usePinDetail')}
        value={lock.on || choosing}
        onChange={toggle}
      />
      {choosing && <NewPin onChosen={finish} />}
      {lock.on && !choosing && (
        <Row icon="dialpad" opens="nothing" title={t('lock.change')} onPress={() => setChoosing(true)} />
      )}
      {lock.on && lock.biometricsAvailable && (
        <SwitchRow
          label={t('lock.biometrics')}
          detail={t('lock.biometricsDetail')}
          value={lock.biometricsOn}
          onChange={lock.allowBiometrics}
        />
      )}
      <Text kind="detail">{t('lock.note')}</Text>
    </Screen>
  );
};
