import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';

/** Phones don't speak an alert by its role alone. */
const useAnnounced = (message: string | undefined | false) =>
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

type NoticeProps = {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: Glyph;
  /** Spoken as soon as it appears. */
  urgent?: boolean;
  action?: ButtonProps;
  children?: ReactNode;
};

export const Notice = ({
  text,
  title,
  tone = 'calm',
  icon = 'information-outline',
  urgent,
  action,
  children
}: NoticeProps) => {
  useAnnounced(urgent && [title, text].filter(Boolean).join(' '));
  return (
    <Card tint={tone}>
      <View role={urgent ? 'alert' : undefined} className="flex-row gap-3">
        <Icon name={icon} ink={tone} />
        <View className="flex-1 gap-1">
          {title && (
            <Text kind="strong" ink={tone}>
              {title}
            </Text>
          )}
          <Text kind="detail" ink="ink">
            {text}
          </Text>
        </View>
      </View>
      {action && <Button small tone={tone} {...action} />}
      {children}
    </Card>
  );
};

type ErrorLineProps = { error: string | undefined };

export const ErrorLine = ({ error }: ErrorLineProps) => {
  useAnnounced(error);
  if (!error) return null;
  return (
    <View role="alert" className="flex-row gap-1.5">
      <Icon name="alert-circle-outline" ink="danger" size={18} />
      <Text kind="detail" ink="danger" className="shrink">
        {error}
      </Text>
    </View>
  );
};
