import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from './Text';
import { tintClass, type Tone } from './tones';

type BadgeProps = { label: string; tone?: Tone };

export const Badge = ({ label, tone = 'accent' }: BadgeProps) => (
  <View className={clsx('max-w-full self-start rounded-xl px-2.5 py-1', tintClass[tone])}>
    <Text kind="tiny" ink={tone}>
      {label}
    </Text>
  </View>
);
