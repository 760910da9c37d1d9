import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { DraftCard } from '@/components/diary/DraftCard';
import { EntryList } from '@/components/diary/EntryList';
import { SyncNotices } from '@/components/sync/SyncNotices';
import { TabPage } from '@/components/tabs/TabPage';
import { Button, Inline, RoundButton } from '@/components/ui/Button';
import { newId } from '@/domain/records';
import { useDraftIds, useEntries } from '@/hooks/useDiary';
import { useUnreadable } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';

export const DiaryScreen = () => {
  const { t } = useWords();
  const navigation = useNavigation();
  const entries = useEntries();
  const draftIds = useDraftIds();
  const readable = useUnreadable().count === 0;
  const write = () => navigation.navigate('DiaryEditor', { id: newId(Date.now()) });

  return (
    <TabPage layout="list" title={t('tabs.Diary')}>
      <View className="flex-row gap-2 px-4 pb-2 pt-1">
        <Inline className="flex-1">
          <Button
            small
            look="tinted"
            tone="calm"
            icon="calendar-month-outline"
            label={t('lookingBack.title')}
            onPress={() => navigation.navigate('LookingBack')}
          />
          <Button
            small
            look="tinted"
            tone="calm"
            icon="magnify"
            label={t('lookingBack.search')}
            onPress={() => navigation.navigate('DiarySearch')}
          />
        </Inline>
        <RoundButton solid icon="plus" label={t('diary.newEntry')} onPress={write} />
      </View>
      <EntryList
        entries={entries}
        empty={
          readable
            ? {
                icon: 'notebook-outline',
                title: t('diary.empty'),
                text: t('diary.emptyText'),
                action: { label: t('diary.write'), onPress: write }
              }
            : undefined
        }
        header={
          <>
            <SyncNotices about={['diary']} />
            {draftIds.map((id) => (
              <DraftCard key={id} id={id} />
            ))}
          </>
        }
      />
    </TabPage>
  );
};
