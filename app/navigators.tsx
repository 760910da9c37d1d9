import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { LockGate } from '@/components/lock/LockGate';
import { useProfile } from '@/hooks/useRuntime';
import type { Routes } from '@/types/routes';

import { managerScreens, memberScreens, publicScreens, staffScreens } from './screens';
import { WelcomeScreen } from './welcome/WelcomeScreen';

const Stack = createNativeStackNavigator<Routes>();
const screenOptions = { headerShown: false };

const screensOf = (table: Record<string, () => unknown>) =>
  Object.entries(table).map(([name, screen]) => (
    <Stack.Screen key={name} name={name as keyof Routes} getComponent={screen as () => ComponentType} />
  ));

export const SignedOut = () => (
  <Stack.Navigator screenOptions={screenOptions}>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    {screensOf(publicScreens)}
  </Stack.Navigator>
);

/** Staff screens exist only for staff, so they close by themselves when the role ends. */
export const SignedIn = () => {
  const { role, manager } = useProfile();
  return (
    <LockGate>
      <Stack.Navigator screenOptions={screenOptions}>
        {screensOf({ ...memberScreens, ...publicScreens })}
        {role === 'counselor' && screensOf(staffScreens)}
        {manager && screensOf(managerScreens)}
      </Stack.Navigator>
    </LockGate>
  );
};
