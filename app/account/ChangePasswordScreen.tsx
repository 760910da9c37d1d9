import { PasswordField, Submit } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { ForgotPasswordLink } from '@/components/welcome/ForgotPasswordLink';
import { usePasswordForm } from '@/hooks/useAccountForms';
import { useProfile } from '@/hooks/useRuntime';
import { useWords } from '@/hooks/useWords';
import type { ScreenProps } from '@/types/routes';

export const ChangePasswordScreen = ({ navigation }: ScreenProps<'ChangePassword'>) => {
  const { t } = useWords();
  const { email } = useProfile();
  const form = usePasswordForm(navigation.goBack);
  return (
    <Screen layout="form" title={t('account.changePassword')} footer={<Submit form={form} label={t('common.save')} />}>
      <PasswordField label={t('account.currentPassword')} {...form.field('password')} />
      <PasswordField fresh label={t('account.newPassword')} {...form.field('newPassword')} />
      <ForgotPasswordLink email={email} />
    </Screen>
  );
};
