import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { RemoteList } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useAllIssues } from '@/hooks/usePeriodicals';
import { useWords } from '@/hooks/useWords';
import type { ScreenProps } from '@/types/routes';

export const IssuesScreen = ({ navigation }: ScreenProps<'Issues'>) => {
  const { t, date } = useWords();
  const add = (
    <Button icon="plus" label={t('periodicals.new')} onPress={() => navigation.navigate('IssueEditor', {})} />
  );
  return (
    <Screen layout="list" title={t('staff.tools.Issues.title')} footer={add}>
      <RemoteList
        remote={useAllIssues()}
        empty={{ icon: 'book-edit-outline', title: t('periodicals.empty'), text: t('periodicals.staffEmptyText') }}
        row={(issue) => (
          <Row
            title={issue.title || t('periodicals.untitled')}
            detail={date(issue.issueDate)}
            badge={
              <Badge
                tone={issue.published ? 'accent' : 'warm'}
                label={t(issue.published ? 'periodicals.published' : 'periodicals.draft')}
              />
            }
            onPress={() => navigation.navigate('IssueEditor', { issue })}
          />
        )}
      />
    </Screen>
  );
};
