import { clsx } from 'clsx';
import { Pressable, View, type ViewProps } from 'react-native';

import { solidClass, tintClass, type Tone } from './tones';

type CardProps = ViewProps & { tint?: Tone; edge?: Tone; onPress?: () => void };

export const Card = ({ tint, edge, onPress, className, children, ...props }: CardProps) => {
  const look = clsx('gap-3 overflow-hidden rounded-2xl p-4', tint ? tintClass[tint] : 'bg-card', className);
  const stripe = edge && <View className={clsx('absolute inset-y-0 left-0 w-1', solidClass[edge])} />;

  return onPress ? (
    <Pressable role="button" onPress={() => onPress()} className={clsx(look, 'active:bg-pressed')} {...props}>
      {stripe}
      {children}
    </Pressable>
  ) : (
    <View className={look} {...props}>
      {stripe}
      {children}
    </View>
  );
};
