import { Button } from '@/components/ui/Button';
import { CodeInput } from '@/components/ui/CodeInput';
import { Submit } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { codeRules } from '@/domain/account';
import { useConfirmationCode, useConfirmationForm } from '@/hooks/useAccountForms';
import { useProfile } from '@/hooks/useRuntime';
import { useWords } from '@/hooks/useWords';
import type { ScreenProps } from '@/types/routes';

export const ConfirmEmailScreen = ({ navigation }: ScreenProps<'ConfirmEmail'>) => {
  const { t } = useWords();
  const { email } = useProfile();
  const send = useConfirmationCode();
  const form = useConfirmationForm(navigation.goBack);
  return (
    <Screen
      layout="form"
      title={t('account.confirm')}
      footer={<Submit form={form} label={t('account.confirmButton')} />}
    >
      <Text ink="muted">{t('account.confirmIntro', { email })}</Text>
      <Button look="tinted" icon="email-outline" label={t('account.sendCode')} busy={send.busy} onPress={send.run} />
      <CodeInput label={t('account.code')} length={codeRules.digits} {...form.field('code')} />
    </Screen>
  );
};
