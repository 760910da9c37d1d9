import { View } from 'react-native';
import Svg, { G, Line, Path, Text as SvgText } from 'react-native-svg';

import { colors, fonts } from '@/constants/tokens';
import { CHART, plot, type Series } from '@/domain/chart';

import { Text } from './Text';

export type TrendChartProps = { series: Series; from: string; to: string; summary: string };

export const TrendChart = ({ series, from, to, summary }: TrendChartProps) => {
  const { dots, dotSize, line, rules } = plot(series);
  return (
    <View className="gap-1">
      <View aria-hidden style={{ aspectRatio: CHART.width / CHART.height }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${CHART.width} ${CHART.height}`}>
          {rules.map(({ value, y }) => (
            <G key={value}>
              <Line x1={CHART.left} x2={CHART.width} y1={y} y2={y} stroke={colors.outline} strokeOpacity={0.35} />
              <SvgText x={0} y={y + 4} fill={colors.muted} fontSize={12} fontFamily={fonts.regular}>
                {String(value)}
              </SvgText>
            </G>
          ))}
          <Path d={line} fill="none" stroke={colors.accent} strokeWidth={2} strokeLinejoin="round" />
          <Path d={dots} stroke={colors.accent} strokeWidth={dotSize} strokeLinecap="round" />
        </Svg>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text kind="detail">{from}</Text>
        {to !== from && <Text kind="detail">{to}</Text>}
      </View>
      <Text className="pt-1">{summary}</Text>
    </View>
  );
};
