import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from './Text';
import { solidClass, type Tone } from './tones';

export type GroupLabelProps = { label: string; dot?: Tone; count?: number };

export const GroupLabel = ({ label, dot, count }: GroupLabelProps) => (
  <View className="flex-row items-center gap-2 pt-2">
    {dot && <View className={clsx('size-2 rounded-full', solidClass[dot])} />}
    <Text kind="label" role="heading" aria-level={2} className="flex-1">
      {label}
    </Text>
    {count !== undefined && <Text kind="label">{count}</Text>}
  </View>
);
