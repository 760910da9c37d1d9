import { useState } from 'react';

import { type Span, SpanFilter } from '@/components/diary/MoodTrend';
import { printedPage } from '@/components/summary/printedPage';
import { writeSheet } from '@/components/summary/sheet';
import { SheetPreview } from '@/components/summary/SheetPreview';
import { Button, Inline } from '@/components/ui/Button';
import { SomeOf } from '@/components/ui/Choices';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { Screen } from '@/components/ui/Screen';
import { Waiting } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { hasOrHadCase } from '@/domain/account';
import { type SummaryPart, summaryParts } from '@/domain/summary';
import { useCenterContacts } from '@/hooks/useCenter';
import { useCheckupLookup } from '@/hooks/useCheckups';
import { useAllRead } from '@/hooks/useRecords';
import { useProfile } from '@/hooks/useRuntime';
import { usePaper, useSummary } from '@/hooks/useSummary';
import { useWords } from '@/hooks/useWords';

export const SummaryScreen = () => {
  const words = useWords();
  const profile = useProfile();
  const lookUp = useCheckupLookup();
  const centerContacts = useCenterContacts();
  const allRead = useAllRead();
  const { print, share } = usePaper();
  const offered = summaryParts.filter((part) => part !== 'medicines' || hasOrHadCase(profile));
  const [days, setDays] = useState<Span>(30);
  // The safety plan is the most personal part, so it is there only when asked for.
  const [parts, setParts] = useState<SummaryPart[]>(offered.filter((part) => part !== 'plan'));

  const { t } = words;
  const sheet = writeSheet(words, useSummary(days), {
    name: profile.displayName,
    parts,
    centerContacts,
    titleOf: (type) => lookUp(type).title
  });
  const handTo = ({ run, busy }: typeof print) => ({
    busy,
    onPress: allRead && parts.length > 0 ? () => run(printedPage(sheet)) : undefined
  });

  const footer = (
    <Inline>
      <Button look="tinted" className="grow" icon="printer-outline" label={t('summary.print')} {...handTo(print)} />
      <Button className="grow" icon="share-variant-outline" label={t('summary.share')} {...handTo(share)} />
    </Inline>
  );

  return (
    <Screen title={t('places.Summary.title')} footer={footer}>
      <Text ink="muted">{t('summary.intro')}</Text>
      <SpanFilter value={days} onChange={setDays} />
      <SomeOf
        label={t('summary.include')}
        options={offered}
        nameOf={(part) => t(`summary.parts.${part}`)}
        value={parts}
        onChange={setParts}
      />
      <GroupLabel label={t('summary.preview')} />
      {allRead ? <SheetPreview sheet={sheet} /> : <Waiting />}
    </Screen>
  );
};
