import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import type { FieldState } from '@/hooks/useForm';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

type ToggleProps = FieldState<boolean> & { label: string; detail?: string };

export const Tick = ({ label, value, onChange }: ToggleProps) => (
  <Pressable
    role="checkbox"
    aria-label={label}
    aria-checked={value}
    onPress={() => onChange(!value)}
    className="min-h-12 flex-1 flex-row items-center gap-3 active:opacity-70"
  >
    <Icon name={value ? 'checkbox-marked' : 'checkbox-blank-outline'} ink={value ? 'accent' : 'muted'} size={26} />
    <Text className="flex-1">{label}</Text>
  </Pressable>
);

/** The whole card is the switch, so it is one large target with one name. */
export const SwitchRow = ({ label, detail, value, onChange }: ToggleProps) => (
  <Card role="switch" aria-checked={value} onPress={() => onChange(!value)} className="flex-row items-center">
    <View className="flex-1 gap-0.5">
      <Text kind="strong">{label}</Text>
      {detail && <Text kind="detail">{detail}</Text>}
    </View>
    <View
      className={clsx(
        'w-14 rounded-full border-2 p-0.5',
        value ? 'items-end border-accent bg-accent' : 'border-outline bg-well'
      )}
    >
      <View className={clsx('size-6 items-center justify-center rounded-full', value ? 'bg-page' : 'bg-outline')}>
        {value && <Icon name="check" ink="accent" size={16} />}
      </View>
    </View>
  </Card>
);
