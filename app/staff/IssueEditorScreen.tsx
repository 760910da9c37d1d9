import { IssueEditor } from '@/components/periodicals/IssueEditor';
import { Screen } from '@/components/ui/Screen';
import { NotLoaded } from '@/components/ui/States';
import { useIssueBody } from '@/hooks/usePeriodicals';
import { useWords } from '@/hooks/useWords';
import type { ScreenProps } from '@/types/routes';

export const IssueEditorScreen = ({ navigation, route }: ScreenProps<'IssueEditor'>) => {
  const { t } = useWords();
  const { issue } = route.params;
  // Never from a copy, so that an edit starts from what the server has now.
  const remote = useIssueBody(issue?.id, false);

  if (issue && remote.data === undefined)
    return (
      <Screen title={t('periodicals.edit')}>
        <NotLoaded remote={remote} />
      </Screen>
    );
  return <IssueEditor issue={issue && { ...issue, body: remote.data?.body ?? '' }} onDone={navigation.goBack} />;
};
