import { useNavigation } from '@react-navigation/native';

import { CallButton } from '@/components/help/CallButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useOpening } from '@/hooks/useCenter';
import { useWords } from '@/hooks/useWords';

export const CrisisNotice = () => {
  const { t } = useWords();
  const navigation = useNavigation();
  const { center, open } = useOpening();
  return (
    <Notice urgent tone="danger" icon="lifebuoy" title={t('checkups.crisisTitle')} text={t('checkups.crisisText')}>
      <CallButton tone="danger" name={t('help.crisisLine')} phone={center.crisisPhone} />
      <CallButton look="tinted" tone="danger" name={t('help.emergency')} phone={center.emergencyPhone} />
      <CallButton
        look="tinted"
        tone="danger"
        name={t(open ? 'center.short' : 'center.shortClosed')}
        phone={center.phone}
      />
      <Button
        look="plain"
        tone="warm"
        icon="shield-check-outline"
        label={t('plan.title')}
        onPress={() => navigation.navigate('SafetyPlan')}
      />
    </Notice>
  );
};
