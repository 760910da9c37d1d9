import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { colors, moodColors } from '@/constants/tokens';
import { dataUrl, type Issue } from '@/domain/periodical';
import { useIssueImage } from '@/hooks/usePeriodicals';

const SKIES = [colors.calm, colors.accent, moodColors[1], colors.warm];
const RIDGES = [0, 1, 2];

/** Hills under a low sun. An issue's id decides the shapes, and its month the colour. */
const Landscape = ({ issue: { id, issueDate } }: CoverProps) => {
  const vary = (salt: number, range: number) =>
    [...id].reduce((hash, letter) => (hash * 131 + letter.charCodeAt(0) * salt) % 9973, salt) % range;
  const sky = SKIES[Number(issueDate.slice(5, 7)) % SKIES.length];
  const sun = { cx: 60 + vary(7, 200), cy: 58 + vary(11, 18) };

  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 160" preserveAspectRatio="xMidYMid slice">
      <Rect width={320} height={160} fill={sky} opacity={0.45} />
      {[58, 40, 24].map((radius) => (
        <Circle key={radius} {...sun} r={radius} fill={colors.warm} opacity={radius > 24 ? 0.18 : 1} />
      ))}
      {RIDGES.map((ridge) => {
        const y = (point: number) => 72 + ridge * 24 + vary(13 + ridge * 5 + point, 36);
        const d = `M0 ${y(0)}C60 ${y(1) - 24} 100 ${y(2)} 160 ${y(2)}S260 ${y(3) - 20} 320 ${y(4)}V160H0z`;
        return (
          <Path
            key={ridge}
            d={d}
            fill={[colors.pressed, colors.page, colors.well][ridge]}
            opacity={ridge === 0 ? 1 : 0.7}
          />
        );
      })}
    </Svg>
  );
};

type CoverProps = { issue: Issue };

export const Cover = ({ issue }: CoverProps) => {
  const picture = useIssueImage(issue.id, issue.coverUrl);
  return (
    <View aria-hidden={!picture} className="aspect-[2] overflow-hidden rounded-xl bg-well">
      {picture ? (
        <Image
          accessible
          source={dataUrl(picture)}
          cachePolicy="memory"
          accessibilityLabel={issue.coverAlt}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Landscape issue={issue} />
      )}
    </View>
  );
};
