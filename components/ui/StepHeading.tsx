import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useServices } from '@/hooks/useRuntime';

import { Text } from './Text';

type StepHeadingProps = { text: string };

/** The heading of one step of many. A screen reader's focus moves to it whenever it changes. */
export const StepHeading = ({ text }: StepHeadingProps) => {
  const { moveFocus } = useServices();
  const heading = useRef<View>(null);
  useEffect(() => {
    if (heading.current) moveFocus(heading.current);
  }, [moveFocus, text]);

  return (
    <View ref={heading} accessible role="heading" tabIndex={-1} className="py-2 outline-none">
      <Text kind="heading">{text}</Text>
    </View>
  );
};
