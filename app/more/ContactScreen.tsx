import { CallbackRow } from '@/components/callbacks/CallbackRow';
import { CenterCard } from '@/components/help/CenterCard';
import { OpeningHours } from '@/components/help/OpeningHours';
import { LinkRow, Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCenter } from '@/hooks/useCenter';
import { useToday } from '@/hooks/useNow';
import { useWords } from '@/hooks/useWords';

export const ContactScreen = () => {
  const { t, day } = useWords();
  const { address, holidays } = useCenter();
  const today = useToday();
  const coming = holidays.filter((date) => date >= today).sort();
  return (
    <Screen title={t('places.Contact.title')}>
      <CenterCard />
      <CallbackRow />
      <OpeningHours />
      {coming.length > 0 && (
        <Row
          icon="calendar-remove-outline"
          tone="calm"
          title={t('center.holidays')}
          detail={coming.slice(0, 4).map(day).join(' · ')}
        />
      )}
      {address !== '' && <Row icon="map-marker-outline" tone="calm" title={t('center.address')} detail={address} />}
      <Text kind="detail">{t('center.inquiries')}</Text>
      <LinkRow to="Help" icon="lifebuoy" tone="danger" title={t('help.title')} detail={t('help.anyHour')} />
    </Screen>
  );
};
