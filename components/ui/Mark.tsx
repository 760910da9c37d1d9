import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { colors } from '@/constants/tokens';

type MarkProps = { size: number };

/** Warmth rising from a floor. assets/mark.svg is the same drawing. */
export const Mark = ({ size }: MarkProps) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={50} fill={colors.warm} opacity={0.08} />
      <Path d="M14 62a36 36 0 0 1 72 0z" fill={colors.warm} opacity={0.16} />
      <Path d="M23 62a27 27 0 0 1 54 0z" fill={colors.warm} opacity={0.3} />
      <Path d="M32 62a18 18 0 0 1 36 0z" fill={colors.warm} />
      <Rect x={20} y={66} width={60} height={5} rx={2.5} fill={colors.warm} />
    </Svg>
  </View>
);
