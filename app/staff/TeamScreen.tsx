import { usePersonMenu } from '@/components/staff/personMenu';
import { PersonRow } from '@/components/staff/PersonRow';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useColleagues } from '@/hooks/useStaff';
import { useWords } from '@/hooks/useWords';
import type { ScreenProps } from '@/types/routes';

export const TeamScreen = ({ navigation }: ScreenProps<'Team'>) => {
  const { t } = useWords();
  const colleagues = useColleagues();
  const openMenu = usePersonMenu(colleagues.data ?? []);
  const add = <Button icon="plus" label={t('staff.findColleague')} onPress={() => navigation.navigate('Members')} />;
  return (
    <Screen title={t('staff.tools.Team.title')} footer={add}>
      <Text ink="muted">{t('staff.teamIntro')}</Text>
      <Loaded remote={colleagues}>
        {(team) =>
          team.map((person) => (
            <PersonRow
              key={person.id}
              person={person}
              note={t('staff.caseload', { count: person.caseload })}
              onPress={() => openMenu(person)}
            />
          ))
        }
      </Loaded>
    </Screen>
  );
};
