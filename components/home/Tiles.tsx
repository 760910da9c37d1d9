import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { UnreadBadge } from '@/components/chat/UnreadBadge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';

import { usePlaces } from './places';

const TABS = ['Diary', 'Checkup', 'Challenge'] as const;
const SCREENS = ['Periodicals', 'Counseling', 'Medications', 'SafetyPlan'] as const;

export const Tiles = () => {
  const { t } = useWords();
  const navigation = useNavigation();
  const tiles = [
    ...usePlaces(TABS).map((place) => ({ ...place, open: () => navigation.navigate('Tabs', { screen: place.name }) })),
    ...usePlaces(SCREENS).map((place) => ({ ...place, open: () => navigation.navigate(place.name) }))
  ];

  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {tiles.map(({ name, icon, tone, open }) => (
        <View key={name} className="min-w-[49.9%] grow p-1.5">
          <Card onPress={open} className="grow">
            <IconTile name={icon} tone={tone} />
            <Text kind="strong">{t(`places.${name}.title`)}</Text>
            {name === 'Counseling' && <UnreadBadge />}
          </Card>
        </View>
      ))}
    </View>
  );
};
