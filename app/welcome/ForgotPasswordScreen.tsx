import { Screen } from '@/components/ui/Screen';
import { PasswordReset } from '@/components/welcome/PasswordReset';
import { useWords } from '@/hooks/useWords';
import type { ScreenProps } from '@/types/routes';

export const ForgotPasswordScreen = ({ navigation, route }: ScreenProps<'ForgotPassword'>) => (
  <Screen layout="form" title={useWords().t('welcome.resetTitle')}>
    <PasswordReset email={route.params.email} onDone={navigation.goBack} />
  </Screen>
);
