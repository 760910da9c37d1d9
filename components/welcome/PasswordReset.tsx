import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { CodeInput } from '@/components/ui/CodeInput';
import { EmailField, PasswordField, Submit } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { codeRules } from '@/domain/account';
import { useResetCode, useResetForm, useResetRequestForm } from '@/hooks/useAccountForms';
import { useWords } from '@/hooks/useWords';

type StepProps = { email: string; onDone: () => void };

const NewPassword = ({ email, onDone }: StepProps) => {
  const { t } = useWords();
  const form = useResetForm(email, onDone);
  const resend = useResetCode();
  return (
    <>
      <Text ink="muted">{t('welcome.resetSent', { email })}</Text>
      <CodeInput label={t('account.code')} length={codeRules.digits} {...form.field('code')} />
      <PasswordField fresh label={t('account.newPassword')} {...form.field('newPassword')} />
      <Submit form={form} label={t('account.changePassword')} />
      <Button look="plain" label={t('account.resendCode')} busy={resend.busy} onPress={() => resend.run({ email })} />
    </>
  );
};

export const PasswordReset = ({ email, onDone }: StepProps) => {
  const { t } = useWords();
  const [sentTo, setSentTo] = useState<string>();
  const form = useResetRequestForm(email, setSentTo);

  if (sentTo) return <NewPassword email={sentTo} onDone={onDone} />;
  return (
    <>
      <Text ink="muted">{t('welcome.resetIntro')}</Text>
      <EmailField {...form.field('email')} />
      <Submit form={form} label={t('account.sendCode')} />
    </>
  );
};
