import { askFirst } from '@/components/ui/menu';
import { Meter } from '@/components/ui/Meter';
import { Row } from '@/components/ui/Row';
import { useDeletionRequest, useExport, useSignOut } from '@/hooks/useSession';
import { useWords } from '@/hooks/useWords';

export const LeavingRows = () => {
  const { t } = useWords();
  const exporting = useExport();
  const deletion = useDeletionRequest();
  const signOut = useSignOut((count, onPress) =>
    askFirst({
      title: t('account.askSignOut'),
      text: count > 0 ? t('account.wouldLose', { count }) : t('account.allSynced'),
      label: t(count > 0 ? 'account.signOutAnyway' : 'account.signOut'),
      gentle: count === 0,
      onPress
    })
  );
  const askDeletion = () => askFirst({ ...t('account.askDeletion', { returnObjects: true }), onPress: deletion.run });

  return (
    <>
      <Row
        opens="nothing"
        icon="tray-arrow-down"
        tone="calm"
        title={t('account.export')}
        detail={t('account.exportDetail')}
        busy={exporting.busy}
        onPress={exporting.run}
      />
      {exporting.busy && <Meter label={t('account.export')} fraction={exporting.progress} />}
      <Row
        opens="nothing"
        icon="logout"
        tone="muted"
        title={t('account.signOut')}
        busy={signOut.busy}
        onPress={signOut.run}
      />
      <Row
        opens="nothing"
        icon="trash-can-outline"
        tone="danger"
        title={t('account.requestDeletion')}
        busy={deletion.busy}
        onPress={askDeletion}
      />
    </>
  );
};
