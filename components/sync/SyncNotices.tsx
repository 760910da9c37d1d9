import { useNavigation } from '@react-navigation/native';

import { Notice } from '@/components/ui/Notice';
import type { Kind } from '@/domain/records';
import { useRestoredCount, useUnreadable, useUnsynced } from '@/hooks/useRecords';
import { useSessionLost } from '@/hooks/useRuntime';
import { useWords } from '@/hooks/useWords';

type SyncNoticesProps = { about: readonly Kind[] };

/** Silent while all is well, and while merely offline. */
export const SyncNotices = ({ about }: SyncNoticesProps) => {
  const { t } = useWords();
  const navigation = useNavigation();
  const sessionLost = useSessionLost();
  const restored = useRestoredCount();
  const unreadable = useUnreadable();
  const unsynced = useUnsynced(about);

  return (
    <>
      {sessionLost && (
        <Notice
          tone="caution"
          icon="lock-outline"
          text={t('sync.sessionLost')}
          action={{ label: t('sync.reconnect'), onPress: () => navigation.navigate('Reconnect') }}
        />
      )}
      {restored > 0 && <Notice icon="cloud-download-outline" text={t('sync.restoring', { count: restored })} />}
      {unreadable.count > 0 && (
        <Notice
          urgent
          tone="caution"
          text={t('sync.unreadable', { count: unreadable.count })}
          action={{ label: t('sync.repair'), busy: unreadable.repair.busy, onPress: unreadable.repair.run }}
        />
      )}
      {unsynced.count > 0 && (
        <Notice
          tone="caution"
          icon="cloud-alert-outline"
          text={t('sync.failed', { count: unsynced.count })}
          action={{ label: t('common.retry'), busy: unsynced.retry.busy, onPress: unsynced.retry.run }}
        />
      )}
    </>
  );
};
