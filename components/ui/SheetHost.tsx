import { type ReactNode, useEffect } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWords } from '@/hooks/useWords';

import { Button } from './Button';
import { IconTile } from './Icon';
import { askFirst, closeSheet, type MenuItem, useSheet } from './menu';
import { Text } from './Text';

const choose = (action: () => void) => {
  closeSheet();
  action();
};

const MenuRow = ({ icon, label, onPress, confirm }: MenuItem) => {
  const destructive = confirm && !confirm.gentle;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => (confirm ? askFirst({ label, ...confirm, onPress }) : choose(onPress))}
      className="min-h-14 flex-row items-center gap-3 rounded-xl active:bg-pressed"
    >
      <IconTile name={icon} tone={destructive ? 'danger' : 'accent'} />
      <Text kind="strong" ink={destructive ? 'danger' : 'ink'} className="flex-1">
        {label}
      </Text>
    </Pressable>
  );
};

type SheetProps = { title: string; children: ReactNode };

const Sheet = ({ title, children }: SheetProps) => {
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={closeSheet}
    >
      <View className="flex-1 bg-well/80">
        <View className="min-h-20 flex-1" onStartShouldSetResponder={() => true} onResponderRelease={closeSheet} />
        <View className="shrink rounded-t-2xl bg-card" style={{ paddingBottom: bottom }}>
          <ScrollView contentContainerClassName="gap-2 p-4">{children}</ScrollView>
        </View>
      </View>
    </Modal>
  );
};

/** Shows the menu or question that is open, at the bottom of the screen. Unmounting it closes that. */
export const SheetHost = () => {
  const { t } = useWords();
  const { content } = useSheet();
  useEffect(() => closeSheet, []);
  if (!content) return null;

  return (
    <Sheet title={content.title}>
      <Text kind="heading" role="heading">
        {content.title}
      </Text>
      {content.text ? <Text ink="muted">{content.text}</Text> : null}
      {'items' in content ? (
        <View>{content.items.map((item, index) => item && <MenuRow key={index} {...item} />)}</View>
      ) : (
        <Button
          tone={content.gentle ? 'accent' : 'danger'}
          label={content.label}
          onPress={() => choose(content.onPress)}
          className="mt-2"
        />
      )}
      <Button look="plain" tone="muted" label={t('common.cancel')} onPress={closeSheet} />
    </Sheet>
  );
};
