import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { SECOND } from '@/domain/time';
import { useServices } from '@/hooks/useRuntime';
import { useWords } from '@/hooks/useWords';

// Six breaths of ten seconds, each longer out than in.
const SECONDS = { in: 4, out: 6, ready: 1, done: 1 };
const HALF_BREATHS = 12;

const phaseAt = (step: number | undefined) => {
  if (step === undefined) return 'ready';
  if (step >= HALF_BREATHS) return 'done';
  return step % 2 === 0 ? 'in' : 'out';
};

export const Breathing = () => {
  const { t } = useWords();
  const { pulse } = useServices();
  const still = useReducedMotion();
  const [step, setStep] = useState<number>();
  const phase = phaseAt(step);
  const running = phase === 'in' || phase === 'out';
  const duration = SECONDS[phase] * SECOND;

  useEffect(() => {
    if (!running) return undefined;
    pulse();
    const timer = setTimeout(() => setStep((step ?? 0) + 1), duration);
    return () => clearTimeout(timer);
  }, [running, step, duration, pulse]);

  const swell = useAnimatedStyle(() => ({
    transform: [{ scale: still ? 1 : withTiming(phase === 'in' ? 1 : 0.6, { duration }) }]
  }));

  return (
    <>
      <Meter label={t('breathing.title')} fraction={(step ?? 0) / HALF_BREATHS} />
      <View className="grow items-center justify-center gap-3">
        <Animated.View style={swell}>
          <View className="size-56 items-center justify-center rounded-full bg-warm/10">
            <View className="size-40 items-center justify-center rounded-full bg-warm/20">
              <View className="size-24 rounded-full bg-warm" />
            </View>
          </View>
        </Animated.View>
        <Text kind="section" aria-live="polite" className="pt-4 text-center">
          {t(`breathing.${phase}.title`)}
        </Text>
        <Text ink="muted" className="min-h-14 text-center">
          {t(`breathing.${phase}.text`)}
        </Text>
      </View>
      <Button
        look={running ? 'tinted' : 'solid'}
        label={t(running ? 'breathing.stop' : 'breathing.start')}
        onPress={() => setStep(running ? undefined : 0)}
      />
    </>
  );
};
