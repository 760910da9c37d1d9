import { UnreadBadge } from '@/components/chat/UnreadBadge';
import { usePlaces } from '@/components/home/places';
import { TabPage } from '@/components/tabs/TabPage';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { LinkRow } from '@/components/ui/Row';
import { useWords } from '@/hooks/useWords';

export const MoreScreen = () => {
  const { t } = useWords();
  const care = usePlaces(['Periodicals', 'Counseling', 'Medications', 'SafetyPlan', 'Summary']);
  const general = usePlaces(['Account', 'Reminders', 'Contact', 'Disclaimer', 'Privacy']);
  return (
    <TabPage title={t('tabs.More')}>
      {care.map(({ name, ...look }) => (
        <LinkRow
          key={name}
          to={name}
          {...look}
          title={t(`places.${name}.title`)}
          detail={t(`places.${name}.detail`)}
          badge={name === 'Counseling' && <UnreadBadge />}
        />
      ))}
      <GroupLabel label={t('home.general')} />
      {general.map(({ name, ...look }) => (
        <LinkRow key={name} to={name} {...look} title={t(`places.${name}.title`)} />
      ))}
    </TabPage>
  );
};
