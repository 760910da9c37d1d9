import { clsx } from 'clsx';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Covered } from '@/components/ui/covered';
import { SheetHost } from '@/components/ui/SheetHost';
import { useLocked } from '@/hooks/useLock';
import { useForeground } from '@/hooks/useRuntime';

import { LockScreen } from './LockScreen';

type LockGateProps = { children: ReactNode };

/** The app stays mounted under the lock, out of sight and reach, so that nothing being typed is lost. */
export const LockGate = ({ children }: LockGateProps) => {
  const locked = useLocked();
  const away = !useForeground() && locked;
  useEffect(() => {
    // Otherwise the keyboard would come back still typing into the hidden screen.
    if (away) void KeyboardController.dismiss();
  }, [away]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={locked}
        className={clsx('flex-1', locked && 'pointer-events-none invisible opacity-0')}
      >
        <Covered value={locked}>{children}</Covered>
      </View>
      {locked ? (
        <View className="absolute inset-0 bg-page">
          <LockScreen />
        </View>
      ) : (
        <SheetHost />
      )}
    </>
  );
};
