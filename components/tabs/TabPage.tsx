import { View } from 'react-native';

import { HelpButton } from '@/components/help/HelpButton';
import { Page, type PageProps } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';

type TabPageProps = Omit<PageProps, 'header' | 'aboveTabs'> & { title: string };

/** A tab's page. Help is one tap away on every one of them. */
export const TabPage = ({ title, ...page }: TabPageProps) => (
  <Page
    {...page}
    aboveTabs
    header={
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-4 py-2">
        <Text kind="title" role="heading">
          {title}
        </Text>
        <HelpButton />
      </View>
    }
  />
);
