import { clsx } from 'clsx';
import { ActivityIndicator, Pressable, View, type ViewProps } from 'react-native';

import { colors } from '@/constants/tokens';

import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { type Ink, solidClass, tintClass, type Tone } from './tones';

export type ButtonProps = {
  label: string;
  /** Without it the button is disabled. */
  onPress: (() => void) | undefined;
  /** For a screen reader, where the label alone doesn't say what it acts on. */
  spoken?: string;
  look?: 'solid' | 'tinted' | 'plain';
  tone?: Tone;
  icon?: Glyph;
  small?: boolean;
  busy?: boolean;
  className?: string;
};

export const Button = (props: ButtonProps) => {
  const { label, onPress, spoken, look = 'solid', tone = 'accent', icon, small, busy, className } = props;
  const ink = look === 'solid' ? 'page' : tone;
  return (
    <Pressable
      role="button"
      aria-label={spoken ?? label}
      aria-busy={busy}
      disabled={!onPress || busy}
      onPress={() => onPress?.()}
      className={clsx(
        'min-h-12 max-w-full flex-row items-center justify-center gap-2 rounded-xl py-2 active:opacity-70',
        small ? 'px-3' : 'px-4',
        { solid: solidClass[tone], tinted: tintClass[tone], plain: '' }[look],
        !onPress && 'opacity-40',
        className
      )}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[ink]} /> : icon && <Icon name={icon} ink={ink} size={20} />}
      <Text kind={small ? 'caption' : 'strong'} ink={ink} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
};

type RoundButtonProps = Pick<ButtonProps, 'label' | 'onPress'> & { icon: Glyph; solid?: boolean; ink?: Ink };

export const RoundButton = ({ label, onPress, icon, solid, ink = 'ink' }: RoundButtonProps) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={!onPress}
    onPress={() => onPress?.()}
    className={clsx(
      'size-12 items-center justify-center rounded-full',
      solid ? 'bg-accent active:opacity-70' : 'active:bg-pressed',
      !onPress && 'opacity-40'
    )}
  >
    <Icon name={icon} ink={solid ? 'page' : ink} size={24} />
  </Pressable>
);

/** Lays its children side by side, and wraps them when the text is large or the phone small. */
export const Inline = ({ className, ...props }: ViewProps) => (
  <View className={clsx('flex-row flex-wrap items-center gap-2', className)} {...props} />
);
