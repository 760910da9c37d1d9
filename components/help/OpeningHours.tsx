import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { useOpening } from '@/hooks/useCenter';
import { useWords } from '@/hooks/useWords';

type OpeningHoursProps = { onPress?: () => void };

export const OpeningHours = ({ onPress }: OpeningHoursProps) => {
  const { t, weekdays } = useWords();
  const { center, open } = useOpening();
  return (
    <Row
      icon="clock-outline"
      tone="calm"
      title={t('center.hours')}
      detail={`${weekdays(center.days)} ${center.open}–${center.close}`}
      badge={onPress && <Badge tone={open ? 'accent' : 'muted'} label={t(open ? 'center.open' : 'center.closed')} />}
      onPress={onPress}
    />
  );
};
