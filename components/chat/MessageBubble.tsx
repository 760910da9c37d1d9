import { clsx } from 'clsx';
import { View } from 'react-native';

import { Button, Inline } from '@/components/ui/Button';
import { askFirst } from '@/components/ui/menu';
import { Text } from '@/components/ui/Text';
import { tintClass } from '@/components/ui/tones';
import type { Bubble } from '@/domain/chat';
import { timeAt } from '@/domain/time';
import { useWords } from '@/hooks/useWords';

type MessageBubbleProps = {
  bubble: Bubble;
  startsDay: boolean;
  afterHours: boolean;
  onResend: () => void;
  onWithdraw: () => void;
};

export const MessageBubble = ({
  bubble: { body, at, own, state },
  startsDay,
  afterHours,
  onResend,
  onWithdraw
}: MessageBubbleProps) => {
  const { t, day } = useWords();
  const failed = state === 'failed';
  return (
    <View className={clsx('gap-1 px-4 pb-3', own ? 'items-end' : 'items-start')}>
      {startsDay && (
        <Text kind="label" className="self-center py-3">
          {day(at)}
        </Text>
      )}
      <View className={clsx('max-w-[85%] rounded-2xl px-4 py-2.5', own ? tintClass.accent : 'bg-card')}>
        <Text selectable>{body}</Text>
      </View>
      <Text kind="tiny" ink={failed ? 'caution' : 'muted'} aria-live={failed ? 'polite' : undefined}>
        {own ? `${timeAt(at)} · ${t(`chat.state.${state}`)}` : timeAt(at)}
      </Text>
      {afterHours && !failed && (
        <Text kind="tiny" ink="calm">
          {t('chat.afterHours')}
        </Text>
      )}
      {failed && (
        <Inline>
          <Button
            small
            look="plain"
            tone="muted"
            label={t('common.delete')}
            onPress={() =>
              askFirst({
                ...t('chat.askWithdraw', { returnObjects: true }),
                label: t('common.delete'),
                onPress: onWithdraw
              })
            }
          />
          <Button small look="tinted" icon="refresh" label={t('common.retry')} onPress={onResend} />
        </Inline>
      )}
    </View>
  );
};
