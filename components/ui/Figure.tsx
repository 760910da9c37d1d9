import { View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';
import type { Tone } from './tones';

type FigureProps = { label: string; figure: string; detail: string; tint?: Tone; onPress: () => void };

/** A half-width card that leads with one figure. */
export const Figure = ({ label, figure, detail, tint, onPress }: FigureProps) => (
  <Card tint={tint} onPress={onPress} className="min-w-[45%] flex-1">
    <Text kind="label">{label}</Text>
    <View>
      <Text kind="title" ink={tint}>
        {figure}
      </Text>
      <Text kind="detail">{detail}</Text>
    </View>
  </Card>
);
