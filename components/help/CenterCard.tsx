import { Badge } from '@/components/ui/Badge';
import { Inline } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useOpening } from '@/hooks/useCenter';
import { useWords } from '@/hooks/useWords';

import { CallButton } from './CallButton';

export const CenterCard = () => {
  const { t } = useWords();
  const { center, open, detail } = useOpening();
  return (
    <Card>
      <Text kind="heading">{center.name}</Text>
      <Inline>
        <Badge tone={open ? 'accent' : 'muted'} label={t(open ? 'center.open' : 'center.closed')} />
        <Text kind="detail" className="shrink">
          {detail}
        </Text>
      </Inline>
      <CallButton look="tinted" phone={center.phone} />
      {!open && (
        <Text kind="detail" ink="caution">
          {t('center.mayNotAnswer')}
        </Text>
      )}
    </Card>
  );
};
