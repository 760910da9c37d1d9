import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Member } from '@/domain/staff';
import { useWords } from '@/hooks/useWords';

const ROLE_TONES = { resident: 'muted', case_member: 'accent', counselor: 'calm', manager: 'warm' } as const;

type PersonRowProps = { person: Member; note?: string; onPress: () => void };

export const PersonRow = ({ person, note, onPress }: PersonRowProps) => {
  const { t } = useWords();
  const role = person.manager ? 'manager' : person.role;
  return (
    <Row
      opens="menu"
      title={person.displayName}
      detail={person.email}
      badge={<Badge tone={ROLE_TONES[role]} label={t(`staff.roles.${role}`)} />}
      onPress={onPress}
    >
      {note && <Text kind="detail">{note}</Text>}
      {!person.confirmed && (
        <Text kind="detail" ink="caution">
          {t('account.unconfirmed')}
        </Text>
      )}
    </Row>
  );
};
