import { EmailField, PasswordField, Submit } from '@/components/ui/Field';
import { useSignInForm } from '@/hooks/useSession';
import { useWords } from '@/hooks/useWords';

import { ForgotPasswordLink } from './ForgotPasswordLink';

export const SignInForm = () => {
  const { t } = useWords();
  const form = useSignInForm();
  return (
    <>
      <EmailField {...form.field('email')} />
      <PasswordField label={t('common.password')} onSubmitEditing={form.submit} {...form.field('password')} />
      <Submit form={form} label={t('welcome.signIn')} />
      <ForgotPasswordLink email={form.values.email} />
    </>
  );
};
