import { useState } from 'react';
import { View } from 'react-native';

import { usePersonMenu } from '@/components/staff/personMenu';
import { PersonRow } from '@/components/staff/PersonRow';
import { SearchField } from '@/components/ui/Field';
import { RemoteList } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useColleagues, useMemberSearch } from '@/hooks/useStaff';
import { useWords } from '@/hooks/useWords';

export const MembersScreen = () => {
  const { t } = useWords();
  const [text, setText] = useState('');
  const members = useMemberSearch(text);
  const colleagues = useColleagues();
  const openMenu = usePersonMenu(colleagues.data ?? []);

  return (
    <Screen layout="list" title={t('staff.tools.Members.title')}>
      <View className="px-4 pb-1">
        <SearchField label={t('staff.search')} value={text} onChange={setText} />
      </View>
      <RemoteList
        // Nothing can be done for a member until the counselors are known.
        remote={colleagues.data ? members : colleagues}
        empty={{ icon: 'account-search-outline', title: t('staff.nobody'), text: t('staff.nobodyText') }}
        row={(person) => {
          const name = colleagues.data?.find(({ id }) => id === person.assignedCounselorId)?.displayName;
          return (
            <PersonRow
              person={person}
              note={name && t('staff.counselorIs', { name })}
              onPress={() => openMenu(person)}
            />
          );
        }}
      />
    </Screen>
  );
};
