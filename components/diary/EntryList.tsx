import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Blank, type BlankProps, Waiting } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { firstLine } from '@/domain/diary';
import type { Saved } from '@/domain/records';
import { useAllRead } from '@/hooks/useRecords';
import { useOnline } from '@/hooks/useRuntime';
import { useWords } from '@/hooks/useWords';

import { MoodFace } from './MoodChoice';

type EntryRowProps = { entry: Saved<'diary'> };

export const EntryRow = memo(function EntryRow({ entry: { id, date, mood, body, state } }: EntryRowProps) {
  const words = useWords();
  const navigation = useNavigation();
  const online = useOnline();
  const flag = state === 'failed' || (state === 'waiting' && !online) ? state : undefined;
  return (
    <Row
      lead={<MoodFace mood={mood} />}
      title={`${words.date(date, 'short')} · ${words.t(`diary.moods.${mood}`)}`}
      badge={flag && <Badge tone={flag === 'failed' ? 'caution' : 'muted'} label={words.t(`sync.state.${flag}`)} />}
      onPress={() => navigation.navigate('DiaryEditor', { id })}
    >
      <Text kind="detail" numberOfLines={1}>
        {firstLine(body) || words.t('diary.moodOnly')}
      </Text>
    </Row>
  );
});

type EntryListProps = { entries: Saved<'diary'>[]; header: ReactNode; empty: BlankProps | undefined };

export const EntryList = ({ entries, header, empty }: EntryListProps) => {
  const { date } = useWords();
  const allRead = useAllRead();
  return (
    <List
      items={entries}
      row={(entry) => <EntryRow entry={entry} />}
      groupOf={(entry) => ({ label: date(entry.date, 'month') })}
      header={header}
      footer={!allRead && <Waiting />}
      empty={allRead && empty && <Blank {...empty} />}
    />
  );
};
