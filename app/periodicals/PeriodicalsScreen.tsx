import { View } from 'react-native';

import { Cover } from '@/components/periodicals/Cover';
import { Card } from '@/components/ui/Card';
import { RemoteList } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { usePublishedIssues } from '@/hooks/usePeriodicals';
import { useWords } from '@/hooks/useWords';
import type { ScreenProps } from '@/types/routes';

export const PeriodicalsScreen = ({ navigation }: ScreenProps<'Periodicals'>) => {
  const { t, date } = useWords();
  return (
    <Screen layout="list" title={t('places.Periodicals.title')}>
      <RemoteList
        remote={usePublishedIssues()}
        empty={{
          icon: 'book-open-page-variant-outline',
          title: t('periodicals.empty'),
          text: t('periodicals.emptyText')
        }}
        row={(issue) => (
          <Card onPress={() => navigation.navigate('Issue', { issue })}>
            <Cover issue={issue} />
            <View className="gap-1">
              <Text kind="label">{date(issue.issueDate)}</Text>
              <Text kind="heading">{issue.title}</Text>
            </View>
          </Card>
        )}
      />
    </Screen>
  );
};
