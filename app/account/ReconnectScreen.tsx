import { PasswordField, Submit } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ForgotPasswordLink } from '@/components/welcome/ForgotPasswordLink';
import { useProfile } from '@/hooks/useRuntime';
import { usePasswordCheck } from '@/hooks/useSession';
import { useWords } from '@/hooks/useWords';
import type { ScreenProps } from '@/types/routes';

export const ReconnectScreen = ({ navigation }: ScreenProps<'Reconnect'>) => {
  const { t } = useWords();
  const { email } = useProfile();
  const form = usePasswordCheck(navigation.goBack);
  return (
    <Screen layout="form" title={t('sync.reconnect')} footer={<Submit form={form} label={t('welcome.signIn')} />}>
      <Text ink="muted">{t('sync.reconnectText', { email })}</Text>
      <PasswordField label={t('common.password')} onSubmitEditing={form.submit} {...form.field('password')} />
      <ForgotPasswordLink email={email} />
    </Screen>
  );
};
