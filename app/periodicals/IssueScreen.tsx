import { type ReactNode, useState } from 'react';
import { type NativeScrollEvent, ScrollView } from 'react-native';

import { Article } from '@/components/periodicals/Article';
import { Meter } from '@/components/ui/Meter';
import { Screen } from '@/components/ui/Screen';
import { Gone, Loaded, OfflineLabel } from '@/components/ui/States';
import { useIssueBody } from '@/hooks/usePeriodicals';
import { useWords } from '@/hooks/useWords';
import type { ScreenProps } from '@/types/routes';

const fractionRead = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) =>
  contentOffset.y / Math.max(1, contentSize.height - layoutMeasurement.height);

/** Holds the scroll position by itself, so that scrolling doesn't draw the article again. */
const Reading = ({ children }: { children: ReactNode }) => {
  const [fraction, setFraction] = useState(0);
  return (
    <>
      <Meter label={useWords().t('periodicals.progress')} fraction={fraction} />
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setFraction(fractionRead(nativeEvent))}
        contentContainerClassName="grow gap-3 p-4 pb-10"
      >
        {children}
      </ScrollView>
    </>
  );
};

export const IssueScreen = ({ route }: ScreenProps<'Issue'>) => {
  const { t } = useWords();
  const { issue } = route.params;
  const remote = useIssueBody(issue.id, 'private');
  return (
    <Screen layout="list" title={t('places.Periodicals.title')}>
      <Reading>
        <OfflineLabel remote={remote} />
        <Loaded remote={remote}>{(text) => (text ? <Article issue={issue} body={text.body} /> : <Gone />)}</Loaded>
      </Reading>
    </Screen>
  );
};
