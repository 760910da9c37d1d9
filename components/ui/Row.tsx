import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { colors } from '@/constants/tokens';
import type { PlainRoute } from '@/types/routes';

import { Inline } from './Button';
import { Card } from './Card';
import { type Glyph, Icon, IconTile } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';

type RowProps = {
  title: string;
  detail?: string;
  icon?: Glyph;
  tone?: Tone;
  edge?: Tone;
  /** In place of the icon. */
  lead?: ReactNode;
  badge?: ReactNode;
  /** What pressing leads to. */
  opens?: 'screen' | 'menu' | 'nothing';
  busy?: boolean;
  onPress?: () => void;
  children?: ReactNode;
};

const HINTS = { screen: 'chevron-right', menu: 'dots-vertical', nothing: undefined } as const;

export const Row = ({
  title,
  detail,
  icon,
  tone,
  edge,
  lead,
  badge,
  opens = 'screen',
  busy,
  onPress,
  children
}: RowProps) => {
  const hint = onPress && HINTS[opens];
  return (
    <Card edge={edge} onPress={onPress} className="flex-row items-center">
      {icon ? <IconTile name={icon} tone={tone} /> : lead}
      <View className="flex-1 gap-0.5">
        <Inline className="justify-between">
          <Text kind="strong" className="shrink">
            {title}
          </Text>
          {badge}
        </Inline>
        {detail ? <Text kind="detail">{detail}</Text> : null}
        {children}
      </View>
      {busy ? <ActivityIndicator aria-hidden color={colors.accent} /> : hint && <Icon name={hint} />}
    </Card>
  );
};

export const LinkRow = ({ to, ...row }: RowProps & { to: PlainRoute }) => {
  const navigation = useNavigation();
  return <Row {...row} onPress={() => navigation.dispatch(CommonActions.navigate(to))} />;
};
