import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { askFirst } from '@/components/ui/menu';
import { Meter } from '@/components/ui/Meter';
import { Row } from '@/components/ui/Row';
import type { DeletionRequest } from '@/domain/account';
import { DAY } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import { useErasing } from '@/hooks/useStaff';
import { useWords } from '@/hooks/useWords';

type DeletionCardProps = { request: DeletionRequest };

export const DeletionCard = ({ request: { id, displayName: name, email, dueAt, progress } }: DeletionCardProps) => {
  const { t } = useWords();
  const erase = useErasing();
  const count = Math.max(0, Math.round((dueAt - useNow()) / DAY));
  const tone = count <= 7 ? 'caution' : 'calm';
  const label = t('deletions.erase');
  const ask = () =>
    askFirst({
      ...t('deletions.ask', { returnObjects: true, name }),
      label,
      onPress: () => erase.run({ memberId: id })
    });

  return (
    <Row
      edge={tone}
      title={name}
      detail={email}
      badge={<Badge tone={tone} label={t('deletions.daysLeft', { count })} />}
    >
      <Button
        small
        look="tinted"
        tone="danger"
        className="my-2"
        busy={erase.busy}
        label={label}
        spoken={`${label}: ${name}`}
        onPress={ask}
      />
      {progress > 0 && <Meter label={t('deletions.progress')} fraction={progress} />}
    </Row>
  );
};
