import MaterialIcon from '@expo/vector-icons/MaterialCommunityIcons';
import { clsx } from 'clsx';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { colors } from '@/constants/tokens';

import { type Ink, tintClass, type Tone } from './tones';

export type Glyph = ComponentProps<typeof MaterialIcon>['name'];

type IconProps = { name: Glyph; ink?: Ink; size?: number };

/** Always decoration. The control or text beside it carries the meaning. */
export const Icon = ({ name, ink = 'muted', size = 22 }: IconProps) => (
  <MaterialIcon aria-hidden name={name} size={size} color={colors[ink]} />
);

type IconTileProps = { name: Glyph; tone?: Tone };

export const IconTile = ({ name, tone = 'accent' }: IconTileProps) => (
  <View className={clsx('size-10 items-center justify-center rounded-xl', tintClass[tone])}>
    <Icon name={name} ink={tone} />
  </View>
);
