import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWords } from '@/hooks/useWords';

import { RoundButton } from './Button';
import { Page, type PageProps } from './Page';
import { Text } from './Text';

type ScreenProps = Omit<PageProps, 'header' | 'aboveTabs'> & {
  title: string;
  actions?: ReactNode;
  onBack?: () => void;
};

/** A page with a title and a way back. */
export const Screen = ({ title, actions, onBack, ...page }: ScreenProps) => {
  const { t } = useWords();
  const navigation = useNavigation();
  const header = (
    <View className="flex-row items-center gap-1 p-1">
      <RoundButton icon="arrow-left" label={t('common.goBack')} onPress={onBack ?? navigation.goBack} />
      <Text kind="heading" role="heading" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      {actions}
    </View>
  );
  return <Page header={header} {...page} />;
};
