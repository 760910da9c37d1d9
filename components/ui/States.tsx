import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { colors } from '@/constants/tokens';
import { reasonOf } from '@/domain/failure';
import type { Remote } from '@/hooks/useLive';
import { useWords } from '@/hooks/useWords';

import { Badge } from './Badge';
import { Button, type ButtonProps } from './Button';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

export type BlankProps = { icon: Glyph; title: string; text: string; action?: ButtonProps };

/** Fills the place of content that is empty or could not be had, and says what to do next. */
export const Blank = ({ icon, title, text, action }: BlankProps) => (
  <View className="grow items-center justify-center gap-3 px-6 py-10">
    <View className="size-20 items-center justify-center rounded-full bg-card">
      <Icon name={icon} size={36} />
    </View>
    <Text kind="heading" className="text-center">
      {title}
    </Text>
    <Text ink="muted" className="text-center">
      {text}
    </Text>
    {action && <Button className="mt-2" {...action} />}
  </View>
);

export const Waiting = () => (
  <View className="grow items-center justify-center p-6">
    <ActivityIndicator aria-label={useWords().t('common.loading')} size="large" color={colors.accent} />
  </View>
);

type RemoteProps<T> = { remote: Remote<T> };

export const NotLoaded = ({ remote: { failure, retry } }: RemoteProps<unknown>) => {
  const words = useWords();
  if (!failure) return <Waiting />;
  return (
    <Blank
      icon={reasonOf(failure) === 'offline' ? 'cloud-off-outline' : 'cloud-alert-outline'}
      title={words.t('common.notLoaded')}
      text={words.failure(failure)}
      action={{ label: words.t('common.retry'), onPress: retry }}
    />
  );
};

export const Loaded = <T,>({ remote, children }: RemoteProps<T> & { children: (data: T) => ReactNode }) =>
  remote.data === undefined ? <NotLoaded remote={remote} /> : children(remote.data);

/** Marks content that is a copy from the last time the server was reached. */
export const OfflineLabel = ({ remote }: RemoteProps<unknown>) => {
  const { t } = useWords();
  return remote.failure && remote.data !== undefined ? <Badge tone="caution" label={t('common.offlineCopy')} /> : null;
};

/** For something that was deleted, perhaps on another device, while its screen was open. */
export const Gone = () => {
  const { t } = useWords();
  return <Blank icon="file-remove-outline" title={t('common.notHere')} text={t('failure.gone')} />;
};
