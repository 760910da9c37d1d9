import { clsx } from 'clsx';
import { type ComponentProps, createContext, type Ref, use } from 'react';
import { Text as NativeText } from 'react-native';

import { type Ink, inkClass } from './tones';

const KINDS = {
  figure: { size: 'text-5xl', weight: 'heavy' },
  title: { size: 'text-3xl', weight: 'strong' },
  section: { size: 'text-2xl', weight: 'heavy' },
  heading: { size: 'text-xl', weight: 'heavy' },
  strong: { size: 'text-base', weight: 'strong' },
  body: { size: 'text-base', weight: 'text' },
  caption: { size: 'text-sm', weight: 'strong' },
  detail: { size: 'text-sm', weight: 'text' },
  tiny: { size: 'text-xs', weight: 'strong' },
  label: { size: 'text-xs uppercase tracking-wider', weight: 'strong' }
} as const;

const FACES = {
  lato: { text: 'font-text', strong: 'font-strong', heavy: 'font-heavy' },
  system: { text: 'font-normal', strong: 'font-bold', heavy: 'font-extrabold' }
};

/** Lato has no Hangul, and a fallback font loses its weight, so Korean is set in the system's font. */
export const Typeface = createContext<keyof typeof FACES>('lato');

type TextProps = ComponentProps<typeof NativeText> & { kind?: keyof typeof KINDS; ink?: Ink; ref?: Ref<NativeText> };

export const Text = ({ kind = 'body', ink, className, ...props }: TextProps) => {
  const { size, weight } = KINDS[kind];
  const color = inkClass[ink ?? (kind === 'detail' || kind === 'label' ? 'muted' : 'ink')];
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      className={clsx('min-w-0', size, FACES[use(Typeface)][weight], color, className)}
      {...props}
    />
  );
};
