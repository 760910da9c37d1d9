import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useCenter } from '@/hooks/useCenter';
import { useWords } from '@/hooks/useWords';

import { CallButton } from './CallButton';
import { CenterCard } from './CenterCard';

type HelpLinesProps = { onPlan?: () => void; onBreathe?: () => void };

/** Needs no account or network, and shows nothing personal, so it also serves the lock screen. */
export const HelpLines = ({ onPlan, onBreathe }: HelpLinesProps) => {
  const { t } = useWords();
  const { crisisPhone, emergencyPhone } = useCenter();
  return (
    <>
      <Card tint="danger">
        <Text kind="heading">{t('help.crisisLine')}</Text>
        <Text>{t('help.crisisText')}</Text>
        <CallButton tone="danger" phone={crisisPhone} />
      </Card>
      <Card>
        <Text kind="strong">{t('help.emergencyText')}</Text>
        <CallButton look="tinted" tone="danger" phone={emergencyPhone} />
      </Card>
      {onPlan && (
        <Row icon="shield-check-outline" tone="warm" title={t('plan.title')} detail={t('plan.hint')} onPress={onPlan} />
      )}
      {onBreathe && (
        <Row
          icon="weather-windy"
          tone="calm"
          title={t('breathing.title')}
          detail={t('breathing.hint')}
          onPress={onBreathe}
        />
      )}
      <CenterCard />
    </>
  );
};
