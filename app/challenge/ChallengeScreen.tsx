import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { PostCard } from '@/components/challenge/PostCard';
import { TabPage } from '@/components/tabs/TabPage';
import { Button, Inline } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Filter } from '@/components/ui/Choices';
import { RemoteList } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { categories } from '@/domain/challenge';
import { type FeedFilter, useFeed } from '@/hooks/useChallenge';
import { useProfile } from '@/hooks/useRuntime';
import { useWords } from '@/hooks/useWords';

const FILTERS: FeedFilter[] = ['all', 'mine', ...categories];

export const ChallengeScreen = () => {
  const { t } = useWords();
  const navigation = useNavigation();
  const { blockedAliases } = useProfile();
  const [filter, setFilter] = useState<FeedFilter>('all');
  const { posts, cheeredIds, report } = useFeed(filter);

  return (
    <TabPage layout="list" title={t('tabs.Challenge')}>
      <View className="px-4 pb-3 pt-1">
        <Filter
          label={t('challenge.show')}
          options={FILTERS}
          nameOf={(each) => t(`challenge.filters.${each}`)}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <RemoteList
        remote={posts}
        empty={{ icon: 'sprout-outline', title: t('challenge.empty'), text: t('challenge.emptyText') }}
        row={(post) => (
          <PostCard
            post={post}
            cheered={cheeredIds.includes(post.id)}
            onReport={(reason) => report({ postId: post.id, reason })}
          />
        )}
        header={
          <Card tint="warm">
            <Text kind="heading">{t('challenge.invite')}</Text>
            <Inline>
              <Button
                small
                tone="warm"
                icon="plus"
                label={t('challenge.newPost')}
                onPress={() => navigation.navigate('PostEditor', {})}
              />
              {blockedAliases.length > 0 && (
                <Button
                  small
                  look="plain"
                  tone="warm"
                  label={t('challenge.blocked')}
                  onPress={() => navigation.navigate('Blocked')}
                />
              )}
            </Inline>
          </Card>
        }
      />
    </TabPage>
  );
};
