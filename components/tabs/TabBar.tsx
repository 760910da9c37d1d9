import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, View } from 'react-native';

import { type Glyph, Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useOwnThread } from '@/hooks/useChat';
import { useWords } from '@/hooks/useWords';
import type { TabRoutes } from '@/types/routes';

const ICONS: Record<keyof TabRoutes, [active: Glyph, idle: Glyph]> = {
  Home: ['home-variant', 'home-variant-outline'],
  Staff: ['briefcase', 'briefcase-outline'],
  Diary: ['notebook', 'notebook-outline'],
  Checkup: ['clipboard-check', 'clipboard-check-outline'],
  Challenge: ['sprout', 'sprout-outline'],
  More: ['dots-horizontal-circle', 'dots-horizontal-circle-outline']
};

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const { t } = useWords();
  const unread = useOwnThread()?.unreadReplies ?? 0;

  return (
    <View role="tablist" className="flex-row border-t-2 border-accent bg-page" style={{ paddingBottom: insets.bottom }}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const active = index === state.index;
        const count = name === 'More' ? unread : 0;
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={active}
            aria-label={count > 0 ? `${t(`tabs.${name}`)}, ${t('chat.unread', { count })}` : t(`tabs.${name}`)}
            onPress={() => navigation.navigate(name)}
            className="min-h-14 min-w-12 flex-auto items-center justify-center gap-0.5 px-0.5 py-1.5 active:bg-card"
          >
            <View>
              <Icon name={ICONS[name][active ? 0 : 1]} ink={active ? 'accent' : 'muted'} size={24} />
              {count > 0 && (
                <View className="absolute -right-1 top-0 size-3 rounded-full border-2 border-page bg-warm" />
              )}
            </View>
            <Text kind="tiny" ink={active ? 'accent' : 'muted'} numberOfLines={1} adjustsFontSizeToFit>
              {t(`tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
};
