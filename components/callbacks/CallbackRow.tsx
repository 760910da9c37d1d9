import { Badge } from '@/components/ui/Badge';
import { LinkRow } from '@/components/ui/Row';
import { useOwnCallback } from '@/hooks/useCallbacks';
import { useWords } from '@/hooks/useWords';

export const CallbackRow = () => {
  const { t } = useWords();
  const request = useOwnCallback().data;
  return (
    <LinkRow
      to="Callback"
      icon="phone-incoming-outline"
      title={t('callbacks.ask')}
      detail={t('callbacks.askDetail')}
      badge={
        request && (
          <Badge tone={request.status === 'done' ? 'muted' : 'warm'} label={t(`callbacks.status.${request.status}`)} />
        )
      }
    />
  );
};
