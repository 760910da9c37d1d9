import { Counters } from '@/components/staff/Counters';
import { SyncNotices } from '@/components/sync/SyncNotices';
import { TabPage } from '@/components/tabs/TabPage';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { LinkRow } from '@/components/ui/Row';
import { useProfile } from '@/hooks/useRuntime';
import { useWords } from '@/hooks/useWords';

const TOOL_ICONS = {
  Members: 'account-search-outline',
  Issues: 'book-edit-outline',
  Team: 'account-group-outline',
  Settings: 'cog-outline',
  AuditLog: 'format-list-checks'
} as const;

export const StaffScreen = () => {
  const { t } = useWords();
  const { manager } = useProfile();
  const tools = (...names: (keyof typeof TOOL_ICONS)[]) =>
    names.map((to) => (
      <LinkRow key={to} to={to} icon={TOOL_ICONS[to]} {...t(`staff.tools.${to}`, { returnObjects: true })} />
    ));

  return (
    <TabPage title={t('tabs.Staff')}>
      <SyncNotices about={['outbox']} />
      <Counters />
      {tools('Members', 'Issues')}
      {manager && <GroupLabel label={t('staff.roles.manager')} />}
      {manager && tools('Team', 'Settings', 'AuditLog')}
    </TabPage>
  );
};
