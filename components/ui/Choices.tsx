import { clsx } from 'clsx';
import { Pressable, ScrollView, View } from 'react-native';

import { toggled } from '@/utils/lists';

import { Inline } from './Button';
import { Labelled } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { tintClass } from './tones';

type ChipProps = { label: string; checked: boolean; role: 'radio' | 'checkbox'; onPress: () => void };

const Pill = ({ label, checked, role, onPress }: ChipProps) => (
  <Pressable
    role={role}
    aria-label={label}
    aria-checked={checked}
    onPress={onPress}
    className={clsx(
      'min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-1 rounded-full px-4 active:opacity-70',
      checked ? tintClass.accent : 'border border-card bg-card'
    )}
  >
    {checked && <Icon name="check" ink="accent" size={16} />}
    <Text kind="caption" ink={checked ? 'accent' : 'muted'} className="shrink">
      {label}
    </Text>
  </Pressable>
);

type Options<T> = { label: string; options: readonly T[]; nameOf: (option: T) => string; error?: string };
type OneOfProps<T> = Options<T> & { value: T | null | undefined; onChange: (value: T) => void };
type SomeOfProps<T> = Options<T> & { value: readonly T[]; onChange: (value: T[]) => void };

const radios = <T,>({ options, nameOf, value, onChange }: OneOfProps<T>) =>
  options.map((option) => (
    <Pill
      key={String(option)}
      role="radio"
      label={nameOf(option)}
      checked={option === value}
      onPress={() => onChange(option)}
    />
  ));

/** One line of choices that scrolls sideways, to narrow what is shown below it. */
export const Filter = <T,>(props: OneOfProps<T>) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    className="-mx-4 grow-0"
  >
    <View role="radiogroup" aria-label={props.label} className="flex-row gap-2 px-4">
      {radios(props)}
    </View>
  </ScrollView>
);

export const OneOf = <T,>(props: OneOfProps<T>) => (
  <Labelled label={props.label} error={props.error}>
    <Inline role="radiogroup" aria-label={props.label}>
      {radios(props)}
    </Inline>
  </Labelled>
);

export const SomeOf = <T,>({ label, error, options, nameOf, value, onChange }: SomeOfProps<T>) => (
  <Labelled label={label} error={error}>
    <Inline role="group" aria-label={label}>
      {options.map((option) => (
        <Pill
          key={String(option)}
          role="checkbox"
          label={nameOf(option)}
          checked={value.includes(option)}
          onPress={() => onChange(toggled(value, option))}
        />
      ))}
    </Inline>
  </Labelled>
);
