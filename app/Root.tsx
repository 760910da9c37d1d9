import MaterialIcon from '@expo/vector-icons/MaterialCommunityIcons';
import latoRegular from '@expo-google-fonts/lato/400Regular/Lato_400Regular.ttf';
import latoBold from '@expo-google-fonts/lato/700Bold/Lato_700Bold.ttf';
import latoBlack from '@expo-google-fonts/lato/900Black/Lato_900Black.ttf';
import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';

import { Trouble } from '@/components/help/Trouble';
import { Typeface } from '@/components/ui/Text';
import { fonts } from '@/constants/tokens';
import { AccountContext, useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { useWords } from '@/hooks/useWords';

import { SignedIn, SignedOut } from './navigators';
import { navigationTheme } from './themes';

const FONT_FILES = {
  [fonts.regular]: latoRegular,
  [fonts.bold]: latoBold,
  [fonts.black]: latoBlack,
  ...MaterialIcon.font
};

const Stage = () => {
  const { open } = useRuntime().session;
  const session = useSession();

  switch (session.phase) {
    case 'opening':
      return null;
    case 'failed':
      return <Trouble cause="storage" onRetry={() => void open()} />;
    default:
      return (
        <AccountContext key={session.phase} value={session.phase === 'signedIn' ? session.account : null}>
          <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
            {session.phase === 'signedIn' ? <SignedIn /> : <SignedOut />}
          </NavigationContainer>
        </AccountContext>
      );
  }
};

export const Root = () => {
  const { language } = useWords();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = useSession().phase !== 'opening' && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  return (
    <Typeface value={language === 'ko' ? 'system' : 'lato'}>
      <View role="main" className="flex-1 bg-page">
        <ErrorBoundary
          fallbackRender={({ resetErrorBoundary }) => <Trouble cause="screen" onRetry={resetErrorBoundary} />}
        >
          {ready && <Stage />}
        </ErrorBoundary>
      </View>
    </Typeface>
  );
};
