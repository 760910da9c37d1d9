import { RemoteList } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import type { AuditEntry } from '@/domain/staff';
import { timeAt } from '@/domain/time';
import { useAuditLog } from '@/hooks/useStaff';
import { useWords } from '@/hooks/useWords';

export const AuditLogScreen = () => {
  const { t, day } = useWords();
  const named = (person: AuditEntry['actor']) => ({ name: person?.displayName ?? t('audit.erasedPerson') });

  const detailOf = ({ at, actor, subject, itemId }: AuditEntry) =>
    [timeAt(at), t('audit.by', named(actor)), subject !== undefined && t('audit.about', named(subject)), itemId]
      .filter(Boolean)
      .join(' · ');

  return (
    <Screen layout="list" title={t('staff.tools.AuditLog.title')}>
      <RemoteList
        remote={useAuditLog()}
        empty={{ icon: 'format-list-checks', title: t('audit.empty'), text: t('audit.emptyText') }}
        groupOf={({ at }) => ({ label: day(at) })}
        row={(entry) => <Row title={t(`audit.actions.${entry.action}`)} detail={detailOf(entry)} />}
      />
    </Screen>
  );
};
