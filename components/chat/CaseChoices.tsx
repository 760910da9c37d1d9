import { SwitchRow } from '@/components/ui/Toggles';
import { usePreferences } from '@/hooks/useAccountForms';
import { useOwnThread } from '@/hooks/useChat';
import { useProfile } from '@/hooks/useRuntime';
import { useWords } from '@/hooks/useWords';

export const CaseChoices = () => {
  const { t } = useWords();
  const { shareResults, replyNotice } = useProfile();
  const name = useOwnThread()?.counselorName ?? t('chat.yourCounselor');
  const save = usePreferences().run;
  return (
    <>
      <SwitchRow
        label={t('sharing.label')}
        detail={t('sharing.detail', { name })}
        value={shareResults}
        onChange={(on) => save({ shareResults: on })}
      />
      <SwitchRow
        label={t('chat.notice')}
        detail={t('chat.noticeDetail')}
        value={replyNotice}
        onChange={(on) => save({ replyNotice: on })}
      />
    </>
  );
};
